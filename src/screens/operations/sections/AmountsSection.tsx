import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Button, Grid, NumberField, Section, Stack } from '@/components';
import { getVolumeValue, roundAmount } from '@/domain/batch/amounts';
import { useFormat } from '@/i18n';

interface AmountsSectionProps {
  finalCumac: string | null;
  incentiveAmount: string | null;
  /** The party's price for the household's premium. Null when there is nothing to propose. */
  incentivePrice: string | null;
  onUseProposal(amount: string): void;
}

export function AmountsSection(props: AmountsSectionProps) {
  const { finalCumac, incentiveAmount, incentivePrice, onUseProposal } = props;
  const { t } = useTranslation('operations');
  const format = useFormat();
  const proposal =
    finalCumac && incentivePrice && roundAmount(getVolumeValue(finalCumac, incentivePrice));
  const isProposalUsed =
    !!proposal && incentiveAmount !== null && Big(proposal).eq(incentiveAmount);

  return (
    <Section title={t('sections.amounts')}>
      <Grid minColumnWidth={250} maxColumnCount={2} gap="xl">
        <NumberField name="costAmount" label={t('fields.costAmount')} unit="€" />
        <Stack gap="sm">
          <NumberField
            name="incentiveAmount"
            label={t('fields.incentiveAmount')}
            unit="€"
            hint={
              proposal
                ? t('fields.proposalHint', {
                    amount: format.money(proposal),
                    price: format.price(incentivePrice),
                  })
                : undefined
            }
          />
          {!!proposal && !isProposalUsed && (
            <Stack align="flex-start">
              <Button
                variant="secondary"
                label={t('fields.useProposal', { amount: format.money(proposal) })}
                onPress={() => onUseProposal(proposal)}
              />
            </Stack>
          )}
        </Stack>
      </Grid>
    </Section>
  );
}
