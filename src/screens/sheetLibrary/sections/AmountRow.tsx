import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LookupRow, LookupTableKind } from '@/api/generated/schema';
import { ActionMenu, Row, Text, type MenuAction } from '@/components';
import { AMOUNT_RULE, FACTOR_RULE } from '@/domain/sheetLibrary/rules';
import { colors, spacing } from '@/theme';

import { DecimalCell } from './DecimalCell';

const ZONES = ['H1', 'H2', 'H3'] as const;

interface AmountRowProps {
  label: string;
  kind: LookupTableKind;
  row: LookupRow;
  actions: readonly MenuAction[];
  onChange(row: LookupRow): void;
}

export function AmountRow({ label, kind, row, actions, onChange }: AmountRowProps) {
  const { t } = useTranslation('sheetLibrary');
  const rule = kind === 'amount' ? AMOUNT_RULE : FACTOR_RULE;
  const { value = '', valueByZone } = row;

  return (
    <Row gap="xs" style={styles.row}>
      <Row gap="sm" wrap fill>
        <Text variant="detail" tone="secondary" style={styles.label}>
          {label}
        </Text>
        {valueByZone ? (
          <Row gap="sm" wrap align="flex-start" style={styles.zones}>
            {ZONES.map((zone) => (
              <View key={zone} style={styles.zone}>
                <DecimalCell
                  label={zone}
                  accessibilityLabel={`${label}, ${zone}`}
                  isFactor={kind === 'factor'}
                  rule={rule}
                  value={valueByZone[zone]}
                  onChange={(next) =>
                    onChange({ ...row, valueByZone: { ...valueByZone, [zone]: next } })
                  }
                />
              </View>
            ))}
          </Row>
        ) : (
          <View style={styles.cell}>
            <DecimalCell
              label={label}
              isLabelHidden
              rule={rule}
              isFactor={kind === 'factor'}
              value={value}
              onChange={(next) => onChange({ ...row, value: next })}
            />
          </View>
        )}
      </Row>
      {actions.length > 0 && (
        <ActionMenu
          label={t('amounts.rowActions', { row: label })}
          title={label}
          actions={actions}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.borderSubtle },
  label: { flexGrow: 1000, flexBasis: 130 },
  cell: { flexGrow: 1, flexBasis: 116 },
  zones: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  zone: { flexGrow: 1, flexBasis: 84 },
});
