import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Logo, Text, Touchable } from '@/components';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, CONTROL_HEIGHT, HEADER_HEIGHT, radii, spacing } from '@/theme';

import { RailFooter } from './RailFooter';
import { SECTION_ICONS, SECTION_NAMES, type SectionName } from './sections';

interface RailItemProps {
  section: SectionName;
  isActive: boolean;
  isCompact: boolean;
  onPress(): void;
}

function RailItem({ section, isActive, isCompact, onPress }: RailItemProps) {
  const { t } = useTranslation();
  const label = t(`sections.${section}`);
  return (
    <Touchable
      role="link"
      accessibilityLabel={label}
      aria-selected={isActive}
      onPress={onPress}
      style={isCompact ? styles.compactItem : [styles.item, isActive && styles.active]}
    >
      <View style={isCompact && [styles.compactIcon, isActive && styles.active]}>
        <Icon name={SECTION_ICONS[section]} size={24} tone={isActive ? 'accent' : 'muted'} />
      </View>
      <Text
        variant={isCompact ? 'badge' : 'strong'}
        tone={isActive ? 'primary' : 'muted'}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface RailProps {
  activeSection: SectionName;
  onOpenSection(section: SectionName): void;
  onOpenSync(): void;
}

/** The content of the side rail on a tablet, and of the drawer on a phone. */
export function Rail({ activeSection, onOpenSection, onOpenSync }: RailProps) {
  const { isRailCompact: isCompact } = useBreakpoint();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      role="navigation"
      contentContainerStyle={[
        styles.rail,
        isCompact && styles.compactRail,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom + spacing.md,
          marginLeft: insets.left,
        },
      ]}
    >
      <View style={[styles.brand, isCompact && styles.compactBrand]}>
        <Logo hasWordmark={!isCompact} />
      </View>
      <View style={styles.items}>
        {SECTION_NAMES.map((section) => (
          <RailItem
            key={section}
            section={section}
            isActive={section === activeSection}
            isCompact={isCompact}
            onPress={() => onOpenSection(section)}
          />
        ))}
      </View>
      <RailFooter isCompact={isCompact} onOpenSync={onOpenSync} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md },
  compactRail: { paddingHorizontal: spacing.xs },
  brand: { minHeight: HEADER_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.sm },
  compactBrand: { alignItems: 'center' },
  items: { flexGrow: 1, gap: spacing.xs },
  item: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  compactItem: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  compactIcon: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  active: { backgroundColor: colors.elevated },
});
