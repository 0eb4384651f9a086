import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { IconButton, Text, Touchable } from '@/components';
import { colors, durations, radii, spacing } from '@/theme';

import type { DesignerProps } from '../hooks/useDesigner';
import { Compass } from './Compass';
import { floatingStyle } from './floatingStyle';
import { YieldLegend } from './YieldLegend';

interface ViewControlsProps extends DesignerProps {
  heading: number;
  coveredHeight: number;
  isYieldShown: boolean;
  onToggleYield(): void;
  onTurnNorthUp(): void;
}

export function ViewControls({
  designer,
  heading,
  coveredHeight,
  isYieldShown,
  onToggleYield,
  onTurnNorthUp,
}: ViewControlsProps) {
  const { t } = useTranslation('roofDesigner');
  const { view, settings } = designer;
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-coveredHeight, { duration: durations.medium }) }],
  }));

  return (
    <Animated.View style={[styles.container, liftStyle]}>
      <View style={styles.column}>
        {isYieldShown && <YieldLegend settings={settings} />}
        <View style={styles.group}>
          {(['plan', 'perspective'] as const).map((mode) => (
            <Touchable
              key={mode}
              role="radio"
              accessibilityLabel={t(`view.${mode}`)}
              aria-checked={view.mode === mode}
              onPress={() => designer.fitView(mode)}
              style={[styles.mode, view.mode === mode && styles.selectedMode]}
            >
              <Text variant="label" tone={view.mode === mode ? 'primary' : 'muted'}>
                {t(`view.${mode}`)}
              </Text>
            </Touchable>
          ))}
          <IconButton
            icon="fit-to-screen-outline"
            label={t('view.fit')}
            onPress={designer.fitView}
          />
          {settings.site && (
            <IconButton
              icon="white-balance-sunny"
              label={t('view.yield')}
              isSelected={isYieldShown}
              onPress={onToggleYield}
            />
          )}
        </View>
      </View>
      <Compass heading={heading} onPress={onTurnNorthUp} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  group: { ...floatingStyle, flexDirection: 'row', padding: 1 },
  mode: {
    minWidth: 56,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedMode: { backgroundColor: colors.highlight },
});
