import { useTranslation } from 'react-i18next';

import { Banner, FormDialog, Grid, NumberField, Text } from '@/components';
import { numberRule } from '@/domain/input';
import { SOLAR_VALUE_RANGES, validateSolarRowValues, type SolarTableRow } from '@/domain/solar';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/i18n';

import { useTableOverrides } from '../hooks/useTableOverrides';
import { useTableText } from '../hooks/useTableText';

export function SolarRowDialog({ row, onClose }: { row: SolarTableRow; onClose(): void }) {
  const { t } = useTranslation('sheetLibrary');
  const format = useFormat();
  const { tableName, rowKey } = row;
  const { saveRows } = useTableOverrides(tableName);
  const { getSolarRowLabel, getSolarColumnLabel, getSolarUnit } = useTableText();
  const { min, max } = SOLAR_VALUE_RANGES[tableName];
  const names = row.values.map((_, index) => `value${index}`);
  const rule = numberRule({ minimum: min, maximum: max });
  const listValues = (parsed: Record<string, number | undefined>) =>
    names.map((name) => parsed[name]);
  const isTotalWrong = (parsed: Record<string, number | undefined>) =>
    validateSolarRowValues(row, listValues(parsed)) === 'total_not_100';

  const form = useForm({
    rules: Object.fromEntries(names.map((name) => [name, rule])),
    initialValues: Object.fromEntries(names.map((name, index) => [name, row.values[index]])),
    validate: (parsed) => ({ value11: isTotalWrong(parsed) ? t('tables.totalNot100') : undefined }),
    async onSubmit(parsed, changes) {
      if (Object.keys(changes).length > 0)
        await saveRows({ rowKey, value: { values: listValues(parsed) } });
      onClose();
    },
  });
  const total = listValues(form.parsed).reduce<number>((sum, value = 0) => sum + value, 0);

  return (
    <FormDialog
      form={form}
      title={getSolarRowLabel(row)}
      width={tableName === 'yield' ? 'narrow' : 'wide'}
      onClose={onClose}
    >
      {tableName === 'orientation' && (
        <Text variant="detail" tone="muted">
          {t('tables.azimuthHint')}
        </Text>
      )}
      {tableName === 'monthly' && (
        <Banner
          tone={isTotalWrong(form.parsed) ? 'warning' : 'info'}
          message={t('tables.total', { total: format.percent(total, 2) })}
        />
      )}
      <Grid minColumnWidth={104} gap="md">
        {names.map((name, index) => (
          <NumberField
            key={name}
            name={name}
            label={getSolarColumnLabel(tableName, index)}
            unit={getSolarUnit(tableName)}
            selectTextOnFocus
          />
        ))}
      </Grid>
    </FormDialog>
  );
}
