import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { common } from '@/i18n/locales/en/common';
import { radii, spacing, statusColors, toneTints, type Tone } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';

type Statuses = typeof common.status;
type StatusKind = keyof Statuses;
type StatusChipProps = {
  [Kind in StatusKind]: { kind: Kind; status: keyof Statuses[Kind] };
}[StatusKind];
type StatusKey = {
  [Kind in StatusKind]: `status.${Kind}.${keyof Statuses[Kind] & string}`;
}[StatusKind];

export function getStatusColor(kind: StatusKind, status: StatusChipProps['status']): string {
  return statusColors[kind === 'batch' && status === 'closed' ? 'closedBatch' : status];
}

export function StatusChip({ kind, status }: StatusChipProps) {
  const { t } = useTranslation();
  return (
    <Chip
      backgroundColor={getStatusColor(kind, status)}
      tone="inverse"
      label={t(`status.${kind}.${status}` as StatusKey)}
    />
  );
}

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A quiet label for a property that is not a status. */
export function Tag({ tone = 'secondary', ...props }: TagProps) {
  return <Chip backgroundColor={toneTints[tone]} tone={tone} {...props} />;
}

function Chip({ label, tone, icon, backgroundColor }: TagProps & { backgroundColor: string }) {
  // The outer row stops the chip from stretching in a column, and lets a row centre it.
  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="badge" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
