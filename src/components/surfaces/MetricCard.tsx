import { StyleSheet } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { spacing, type Tone } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Row } from '../layout/Stack';
import { Card } from './Card';

interface MetricCardProps {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  testID?: string;
}

/** Beyond this length, a figure would not fit half a phone's width at the large size. */
const MAX_LARGE_VALUE_LENGTH = 9;

export function MetricCard({ label, value, unit, caption, icon, tone, testID }: MetricCardProps) {
  const { isPhone } = useBreakpoint();
  const isLong = value.length > MAX_LARGE_VALUE_LENGTH;
  const [longVariant, shortVariant] = isPhone
    ? (['title', 'headline'] as const)
    : (['headline', 'figure'] as const);

  return (
    <Card style={styles.card} testID={testID}>
      <Row gap="sm" align="flex-start">
        {icon && <Icon name={icon} size={20} tone="accent" />}
        <Text variant="detail" tone="secondary">
          {label}
        </Text>
      </Row>
      <Text variant={isLong ? longVariant : shortVariant} tone={tone}>
        {value}
        {!!unit && <Text variant="detail" tone="muted">{` ${unit}`}</Text>}
      </Text>
      {!!caption && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
});
