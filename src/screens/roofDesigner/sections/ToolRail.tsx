import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components';
import { colors, radii, spacing } from '@/theme';

import type { DesignerProps, Tool } from '../hooks/useDesigner';

interface ToolButton {
  name: Tool | 'building' | 'power' | 'snap';
  icon: IconName;
  onPress(): void;
  isActive?: boolean;
  disabled?: boolean;
}

export function ToolRail({ designer, isHorizontal }: DesignerProps & { isHorizontal: boolean }) {
  const { t } = useTranslation('roofDesigner');
  const { tool, isSnapping } = designer;
  const isEmpty = designer.models.length === 0;
  const bindTool = (name: Tool) => ({
    name,
    isActive: tool === name,
    onPress: () => designer.chooseTool(name),
  });
  const buttons: ToolButton[] = [
    { ...bindTool('select'), icon: 'cursor-default-outline' },
    {
      name: 'building',
      icon: 'home-plus-outline',
      onPress: () => designer.setDialog({ kind: 'preset', shape: 'gable' }),
    },
    { ...bindTool('face'), icon: 'vector-polygon' },
    { ...bindTool('zone'), icon: 'tree-outline', disabled: isEmpty },
    {
      name: 'power',
      icon: 'solar-power-variant-outline',
      disabled: isEmpty,
      onPress: () => designer.setDialog({ kind: 'power' }),
    },
    {
      name: 'snap',
      icon: isSnapping ? 'magnet-on' : 'magnet',
      isActive: isSnapping,
      onPress: () => designer.setIsSnapping(!isSnapping),
    },
  ];

  return (
    <ScrollView
      role="toolbar"
      aria-label={t('tools.label')}
      horizontal={isHorizontal}
      showsHorizontalScrollIndicator={false}
      style={[styles.rail, isHorizontal ? styles.horizontalRail : styles.verticalRail]}
      contentContainerStyle={isHorizontal ? styles.row : styles.column}
    >
      {buttons.map(({ name, icon, isActive, ...props }) => {
        const isSwitch = name === 'snap';
        return (
          <Touchable
            key={name}
            {...props}
            {...(isSwitch
              ? { role: 'switch', 'aria-checked': isActive }
              : { 'aria-selected': isActive })}
            accessibilityLabel={t(`tools.${name}`)}
            style={[
              styles.button,
              isHorizontal ? styles.rowButton : styles.columnButton,
              isActive && !isSwitch && styles.active,
            ]}
          >
            <Icon name={icon} size={24} tone={isActive ? 'accent' : 'secondary'} />
            <Text variant="caption" tone={isActive && !isSwitch ? 'accent' : 'secondary'}>
              {t(`tools.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.panel,
    borderColor: colors.borderSubtle,
  },
  horizontalRail: { borderBottomWidth: 1 },
  verticalRail: { borderRightWidth: 1 },
  row: { flexGrow: 1, padding: spacing.xs },
  column: { gap: spacing.xs, padding: spacing.sm, paddingVertical: spacing.md },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.panel,
  },
  rowButton: { flexGrow: 1, paddingVertical: spacing.xs },
  columnButton: { minWidth: 72, paddingVertical: spacing.md },
  active: { backgroundColor: colors.accentTint },
});
