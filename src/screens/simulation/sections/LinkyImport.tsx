import { useTranslation } from 'react-i18next';

import type { LoadCurveSummary } from '@/api/generated/schema';
import { Banner, Button, showToast, Stack, Text } from '@/components';
import { usePermissions } from '@/sync';

import { useLoadCurveImport } from '../hooks/useLoadCurveImport';
import type { SimulationForm } from '../hooks/useSimulationForm';
import { LoadCurveCard } from './LoadCurveCard';

export function LinkyImport({ form }: { form: SimulationForm }) {
  const { t } = useTranslation('simulation');
  const { canEdit } = usePermissions();
  const { loadCurve, consumptionKWh } = form.parsed;
  const { isOnline, isImporting, failure, pickAndImport } = useLoadCurveImport(applyLoadCurve);

  function applyLoadCurve(summary: LoadCurveSummary) {
    form.setValue('loadCurve', summary);
    form.setValue('manualSharePct', null);
    // A figure from the client's bills is more reliable than a year scaled up from a part of it.
    if (!consumptionKWh || summary.filledMonths.length === 0) {
      form.setValue('consumptionKWh', summary.annualKWh);
    }
    showToast(t('linky.imported'));
  }

  if (!canEdit) return loadCurve ? <LoadCurveCard summary={loadCurve} /> : null;

  return (
    <Stack gap="sm">
      {loadCurve && (
        <LoadCurveCard summary={loadCurve} onRemove={() => form.setValue('loadCurve', null)} />
      )}
      {loadCurve && loadCurve.annualKWh !== consumptionKWh && (
        <Button
          variant="text"
          icon="restore"
          label={t('linky.useAnnualEnergy')}
          onPress={() => form.setValue('consumptionKWh', loadCurve.annualKWh)}
        />
      )}
      {failure && <Banner tone="error" {...failure} />}
      <Button
        variant="secondary"
        icon="meter-electric-outline"
        label={t(loadCurve ? 'linky.replace' : 'linky.import')}
        onPress={pickAndImport}
        isLoading={isImporting}
        disabled={!isOnline}
      />
      <Text variant="caption" tone="muted">
        {t(isOnline ? 'linky.hint' : 'linky.offline')}
      </Text>
    </Stack>
  );
}
