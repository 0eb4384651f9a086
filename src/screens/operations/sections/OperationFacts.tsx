import { useTranslation } from 'react-i18next';

import type { OperationSummary } from '@/api/records';
import { Grid, Stack, Text } from '@/components';
import { useFormat } from '@/i18n';
import { useRecord } from '@/sync';

import { useOperationPrices } from '../hooks/useOperationPrices';

/** The dates and the parties of an operation, on its card. */
export function OperationFacts({ operation }: { operation: OperationSummary }) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const contractor = useRecord('contractor', operation.contractorId);
  const batch = useRecord('batch', operation.batchId);
  const { party } = useOperationPrices(operation);
  const facts = {
    signedAt: operation.signedAt && format.date(operation.signedAt),
    completedAt: operation.completedAt && format.date(operation.completedAt),
    contractorId: contractor?.name,
    obligatedPartyId: [party?.name, batch?.reference].filter(Boolean).join(' · '),
  };

  return (
    <Grid minColumnWidth={140} gap="md">
      {(Object.keys(facts) as (keyof typeof facts)[]).map((name) => (
        <Stack key={name} gap="none">
          <Text variant="caption" tone="muted">
            {t(`fields.${name}`)}
          </Text>
          <Text variant="detail" tone={facts[name] ? 'primary' : 'muted'} numberOfLines={2}>
            {facts[name] || '—'}
          </Text>
        </Stack>
      ))}
    </Grid>
  );
}
