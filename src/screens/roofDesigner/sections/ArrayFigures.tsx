import { useTranslation } from 'react-i18next';

import { KeyValueRow, Stack } from '@/components';
import { getPanelSize } from '@/domain/roof/panelSize';
import { computeTotals } from '@/domain/roof/roofYield';
import { useFormat } from '@/i18n';

import type { DesignerProps } from '../hooks/useDesigner';

/** The figures that the status bar has no room for. */
export function ArrayFigures({ designer: { models, settings } }: DesignerProps) {
  const { t } = useTranslation('roofDesigner');
  const format = useFormat();
  const { panelCount, capacity, kWp, annualKWh } = computeTotals(models, settings);
  const { width, height } = getPanelSize(settings.panelWp, 'portrait');
  const specificYield = annualKWh !== null && kWp > 0 ? annualKWh / kWp : null;
  return (
    <Stack gap="sm">
      <KeyValueRow
        label={t('figures.panel')}
        value={t('figures.panelModel', {
          power: settings.panelWp,
          length: format.number(height, 2),
          width: format.number(width, 2),
        })}
      />
      <KeyValueRow
        label={t('figures.area')}
        value={format.quantity(panelCount * width * height, 'm²', 1)}
      />
      <KeyValueRow
        label={t('figures.specificYield')}
        value={format.quantity(specificYield, t('units.kWhPerKWp'))}
      />
      <KeyValueRow
        label={t('figures.maximum')}
        value={format.quantity((capacity * settings.panelWp) / 1000, t('units.kWp'), 2)}
      />
    </Stack>
  );
}
