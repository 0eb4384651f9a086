import { useTranslation } from 'react-i18next';

import { Form, Grid, NumberField, Section } from '@/components';
import type { ReadyStudy } from '@/domain/solar';
import { useFormat } from '@/i18n';
import { useOrganisation, usePermissions } from '@/sync';

import type { SimulationForm } from '../hooks/useSimulationForm';
import { DaytimeShareField } from './DaytimeShareField';
import { LinkyImport } from './LinkyImport';

interface SimulationInputsFormProps {
  form: SimulationForm;
  study: ReadyStudy;
}

export function SimulationInputsForm({ form, study }: SimulationInputsFormProps) {
  const { t } = useTranslation('simulation');
  const format = useFormat();
  const { canEdit } = usePermissions();
  const organisation = useOrganisation();

  function describeTariff(name: 'buyPrice' | 'sellPrice') {
    const date = format.numericDate(organisation[`${name}Date`]);
    return Number(form.parsed[name]) === Number(organisation[name])
      ? t('inputs.tariffDate', { date })
      : t('inputs.defaultTariff', { date, price: format.price(organisation[name]) });
  }

  return (
    <Form form={form} disabled={!canEdit}>
      <Section title={t('inputs.consumptionTitle')}>
        <NumberField
          name="consumptionKWh"
          label={t('inputs.consumption')}
          unit="kWh"
          hint={t('inputs.consumptionHint')}
          isOptional={false}
        />
        <DaytimeShareField form={form} study={study} />
        <LinkyImport form={form} />
      </Section>
      <Section title={t('inputs.financeTitle')}>
        <NumberField
          name="systemCost"
          hasNextInput
          label={t('inputs.cost')}
          unit="€"
          isOptional={false}
        />
        <Grid minColumnWidth={145} gap="md">
          <NumberField
            name="buyPrice"
            hasNextInput
            label={t('inputs.buyPrice')}
            unit="€/kWh"
            hint={describeTariff('buyPrice')}
          />
          <NumberField
            name="sellPrice"
            hasNextInput
            label={t('inputs.sellPrice')}
            unit="€/kWh"
            hint={describeTariff('sellPrice')}
          />
        </Grid>
      </Section>
      <Section title={t('inputs.systemTitle')}>
        <Grid minColumnWidth={145} gap="md">
          <NumberField
            name="panelWp"
            hasNextInput
            label={t('inputs.panelWp')}
            unit={t('units.wp')}
            isInteger
          />
          <NumberField name="systemLossPct" label={t('inputs.systemLoss')} unit="%" />
        </Grid>
      </Section>
    </Form>
  );
}
