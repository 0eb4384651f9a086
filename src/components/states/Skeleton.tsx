import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, radii, spacing } from '@/theme';

import { Row, Stack } from '../layout/Stack';
import { Card } from '../surfaces/Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
}

export function Skeleton({ width = '100%', height = 16 }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return <Animated.View style={[styles.block, { width, height }, pulseStyle]} />;
}

/** Stands for a list of cards while it loads. */
export function SkeletonList({ rowCount = 6, hasPadding = true }) {
  const { t } = useTranslation();
  const { gutter } = useBreakpoint();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, hasPadding && { padding: gutter }]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="lg">
            <Skeleton width={56} height={56} />
            <Stack gap="md" fill>
              <Skeleton width="55%" />
              <Skeleton width="35%" height={12} />
            </Stack>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.panel, backgroundColor: colors.highlight },
  list: { flexShrink: 1, gap: spacing.md, overflow: 'hidden' },
});
