import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SolarRegion } from '@/api/generated/schema';
import {
  Card,
  EmptyState,
  FilterChips,
  IconButton,
  Row,
  SearchBar,
  Stack,
  Text,
  VirtualList,
} from '@/components';
import { matchesSearch } from '@/domain/input';
import { listSolarTableRows, type SolarTableName, type SolarTableRow } from '@/domain/solar';
import { useFormat } from '@/i18n';
import { useReferenceData } from '@/sync';
import { colors, spacing } from '@/theme';

import { useTableOverrides } from '../hooks/useTableOverrides';
import { useTableText } from '../hooks/useTableText';
import { OriginTag } from '../sections/OriginTag';
import { SolarRowDialog } from './SolarRowDialog';

const REGIONS = ['north', 'centre', 'south'] as const;
const PROFILE_HEIGHT = 28;

/** The shape of a row at a glance. */
function ValueProfile({ values }: { values: readonly number[] }) {
  const maximum = Math.max(...values) || 1;
  return (
    <View aria-hidden style={styles.profile}>
      {values.map((value, index) => (
        <View key={index} style={[styles.bar, { height: (PROFILE_HEIGHT * value) / maximum }]} />
      ))}
    </View>
  );
}

function SolarRowCard({ row, onEdit }: { row: SolarTableRow; onEdit(): void }) {
  const { t } = useTranslation('sheetLibrary');
  const format = useFormat();
  const { getSolarRowLabel, getSolarUnit } = useTableText();
  const label = getSolarRowLabel(row);
  const { origin, removalAction } = useTableOverrides(row.tableName).describeRow(row.rowKey, label);
  const { values } = row;
  const formatValue = (value: number) =>
    format.quantity(value, getSolarUnit(row.tableName), 3).trim();
  const [min, max] = [Math.min(...values), Math.max(...values)].map(formatValue);

  return (
    <Card style={styles.card} testID="table-row">
      <Stack gap="none" fill>
        <Text variant="label">{label}</Text>
        <Row gap="sm" wrap>
          <Text variant="detail" tone="secondary">
            {min === max ? min : t('tables.range', { min, max })}
          </Text>
          <OriginTag origin={origin} />
        </Row>
      </Stack>
      {values.length > 1 && <ValueProfile values={values} />}
      {removalAction && (
        <IconButton
          icon={removalAction.icon}
          tone="secondary"
          label={removalAction.label}
          onPress={removalAction.onPress}
        />
      )}
      <IconButton
        icon="pencil-outline"
        tone="secondary"
        label={t('tables.editRow', { row: label })}
        onPress={onEdit}
      />
    </Card>
  );
}

export function SolarTable({ tableName }: { tableName: SolarTableName }) {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const { solar } = useReferenceData();
  const { getSolarRowLabel } = useTableText();
  const [query, setQuery] = useState('');
  const [region, setRegion] = useState<SolarRegion | null>(null);
  const [editedKey, setEditedKey] = useState<string | null>(null);
  const allRows = listSolarTableRows(solar, tableName);
  const editedRow = allRows.find(({ rowKey }) => rowKey === editedKey);

  return (
    <>
      <VirtualList
        data={allRows.filter(
          (row) =>
            (!region || row.region === region) && matchesSearch(query, getSolarRowLabel(row)),
        )}
        getKey={({ rowKey }) => rowKey}
        renderItem={(row) => <SolarRowCard row={row} onEdit={() => setEditedKey(row.rowKey)} />}
        maxColumnCount={2}
        gap="sm"
        header={
          tableName === 'yield' ? (
            <SearchBar value={query} onChangeText={setQuery} placeholder={t('tables.search')} />
          ) : (
            <FilterChips
              label={t('tables.regionFilter')}
              allLabel={t('tables.allRegions')}
              options={REGIONS.map((value) => ({ value, label: t(`tables.regions.${value}`) }))}
              value={region}
              onChange={setRegion}
            />
          )
        }
        empty={<EmptyState illustration="search" title={t('common:noResults')} />}
      />
      {editedRow && <SolarRowDialog row={editedRow} onClose={() => setEditedKey(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  profile: {
    width: 72,
    height: PROFILE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 1,
  },
  bar: { flex: 1, borderRadius: 1, backgroundColor: colors.accent },
});
