import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField, Grid, NumberField, Section } from '@/components';
import { DEFAULTS_RULES } from '@/domain/accounts';
import { getToday } from '@/domain/dates';
import { useFormat } from '@/i18n';
import { useOrganisation } from '@/sync';

import { useOrganisationForm } from './hooks/useOrganisationForm';
import { AdminFormScreen } from './sections/AdminFormScreen';
import { SummarySection } from './sections/SummarySection';

const PRICE_UNIT = '€/kWh';

export function DefaultsScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'defaults' });
  const form = useOrganisationForm(DEFAULTS_RULES);

  /** Proposals print a price with its date, so a new price must not keep the old one. */
  function dateNewPrice(dateField: 'buyPriceDate' | 'sellPriceDate') {
    if (!(dateField in form.formik.values)) form.setValue(dateField, getToday());
  }

  return (
    <AdminFormScreen title={t('title')} form={form} summary={<DefaultsSummary />}>
      <Section title={t('tariffs')} description={t('tariffsDescription')}>
        <Grid maxColumnCount={2}>
          <NumberField
            name="buyPrice"
            label={t('buyPrice')}
            unit={PRICE_UNIT}
            onChange={() => dateNewPrice('buyPriceDate')}
          />
          <DateField name="buyPriceDate" label={t('buyPriceDate')} />
          <NumberField
            name="sellPrice"
            label={t('sellPrice')}
            unit={PRICE_UNIT}
            onChange={() => dateNewPrice('sellPriceDate')}
          />
          <DateField name="sellPriceDate" label={t('sellPriceDate')} />
        </Grid>
      </Section>
      <Section title={t('panel')} description={t('panelDescription')}>
        <Grid minColumnWidth={160}>
          <NumberField name="panelWp" label={t('panelWp')} unit={t('wattPeak')} isInteger />
          <NumberField name="systemLossPct" label={t('systemLoss')} unit="%" />
        </Grid>
      </Section>
      <Section title={t('proposals')}>
        <View style={styles.shortField}>
          <NumberField
            name="proposalValidityDays"
            label={t('validity')}
            unit={t('days')}
            isInteger
          />
        </View>
      </Section>
    </AdminFormScreen>
  );
}

function DefaultsSummary() {
  const { t } = useTranslation('settings', { keyPrefix: 'defaults' });
  const format = useFormat();
  const organisation = useOrganisation();

  return (
    <>
      <SummarySection
        title={t('tariffs')}
        rows={[
          [t('buyPrice'), format.quantity(organisation.buyPrice, PRICE_UNIT, 4)],
          [t('buyPriceDate'), format.date(organisation.buyPriceDate)],
          [t('sellPrice'), format.quantity(organisation.sellPrice, PRICE_UNIT, 4)],
          [t('sellPriceDate'), format.date(organisation.sellPriceDate)],
        ]}
      />
      <SummarySection
        title={t('panel')}
        rows={[
          [t('panelWp'), format.quantity(organisation.panelWp, t('wattPeak'))],
          [t('systemLoss'), format.percent(organisation.systemLossPct, 2)],
        ]}
      />
      <SummarySection
        title={t('proposals')}
        rows={[[t('validity'), format.quantity(organisation.proposalValidityDays, t('days'))]]}
      />
    </>
  );
}

const styles = StyleSheet.create({ shortField: { maxWidth: 240 } });
