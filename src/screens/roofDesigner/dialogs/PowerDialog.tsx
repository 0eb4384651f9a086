import { useTranslation } from 'react-i18next';

import { Banner, FormDialog, NumberField, PillGroup, Text } from '@/components';
import { numberRule } from '@/domain/input';
import { INPUT_RANGES } from '@/domain/roof/inputRanges';
import { evaluateRoof } from '@/domain/roof/roofModel';
import { computeTotals, countPanelsForPower, distributePanels } from '@/domain/roof/roofYield';
import type { Roof } from '@/domain/roof/types';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/i18n';

import type { DesignerProps } from '../hooks/useDesigner';

const RULES = { targetKWp: numberRule(INPUT_RANGES.targetKWp) };
const USUAL_POWERS_KWP = [3, 6, 9];

export function PowerDialog({ designer, onClose }: DesignerProps & { onClose(): void }) {
  const { t } = useTranslation(['roofDesigner', 'common']);
  const format = useFormat();
  const { editor, models, settings } = designer;
  const { panelWp } = settings;
  const current = computeTotals(models, settings);
  const maximumKWp = (current.capacity * panelWp) / 1000;
  const formatPower = (kWp: number) => format.quantity(kWp, t('units.kWp'), 2);
  const fillRoof = (roof: Roof, targetKWp: number) =>
    distributePanels(
      evaluateRoof(roof, panelWp),
      countPanelsForPower(targetKWp, panelWp),
      settings,
    );

  const form = useForm({
    rules: RULES,
    initialValues: { targetKWp: current.kWp || USUAL_POWERS_KWP[0] },
    onSubmit({ targetKWp }) {
      designer.select(null);
      editor.editRoof((roof) => fillRoof(roof, targetKWp));
      onClose();
    },
  });
  const { targetKWp = 0 } = form.parsed;
  const result = computeTotals(evaluateRoof(fillRoof(editor.roof, targetKWp), panelWp), settings);
  const figures = [t('panels.summary', { count: result.panelCount }), formatPower(result.kWp)];
  if (result.annualKWh !== null)
    figures.push(format.quantity(result.annualKWh, t('units.kWhPerYear')));
  const isLimited = countPanelsForPower(targetKWp, panelWp) > current.capacity;

  return (
    <FormDialog
      form={form}
      title={t('power.title')}
      submitLabel={t('common:actions.apply')}
      onClose={onClose}
    >
      <Text tone="secondary">{t('power.message')}</Text>
      <PillGroup
        label={t('power.usual')}
        isLabelHidden
        options={[
          ...USUAL_POWERS_KWP.filter((kWp) => kWp !== maximumKWp).map((kWp) => ({
            value: kWp,
            label: formatPower(kWp),
          })),
          { value: maximumKWp, label: t('power.maximum') },
        ]}
        value={form.parsed.targetKWp ?? null}
        onChange={(kWp) => form.setValue('targetKWp', kWp)}
      />
      <NumberField
        name="targetKWp"
        label={t('status.power')}
        unit={t('units.kWp')}
        selectTextOnFocus
      />
      <Banner
        testID="power-result"
        tone={isLimited ? 'warning' : 'success'}
        icon={isLimited ? undefined : 'solar-panel'}
        title={figures.join(' · ')}
        message={isLimited ? t('power.limited', { power: formatPower(maximumKWp) }) : undefined}
      />
    </FormDialog>
  );
}
