import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Operation, OperationSnapshot } from '@/api/generated/schema';
import type { OperationSummary } from '@/api/records';
import {
  Banner,
  BottomSheet,
  Button,
  Card,
  KeyValueRow,
  Skeleton,
  Stack,
  Text,
} from '@/components';
import { getOperationValue } from '@/domain/batch/amounts';
import { getClientFullName, getProjectLocality } from '@/domain/projects';
import { useErrorMessage, useFormat } from '@/i18n';
import { useOperationPrices } from '@/screens/operations/hooks/useOperationPrices';
import { useSheetText } from '@/screens/operations/hooks/useSheetText';
import { useFullRecord, useReferenceData } from '@/sync';

type Fact = [label: string, value: string | null | undefined];

function FactCard({ title, facts }: { title: string; facts: Fact[] }) {
  return (
    <Card>
      <Text variant="overline" tone="accent" role="heading">
        {title}
      </Text>
      <Stack gap="sm">
        {facts.map(
          ([label, value]) => !!value && <KeyValueRow key={label} label={label} value={value} />,
        )}
      </Stack>
    </Card>
  );
}

function ParameterFacts({ operation: { sheetId, params } }: { operation: Operation }) {
  const { t } = useTranslation('batches');
  const sheet = useReferenceData().sheets.find(({ id }) => id === sheetId);
  const { getFieldLabel, formatValue } = useSheetText(sheet);
  // The sheet gives the order. It can have lost a parameter since the closure.
  const sheetNames = sheet?.params.fields.map(({ name }) => name) ?? [];
  const facts = [...new Set([...sheetNames, ...Object.keys(params)])].map((name): Fact => {
    const value = params[name] ?? null;
    return [getFieldLabel(name), value === null ? null : formatValue(name, value)];
  });
  return <FactCard title={t('snapshot.parameters')} facts={facts} />;
}

function SnapshotFacts({
  operation,
  snapshot,
}: {
  operation: Operation;
  snapshot: OperationSnapshot;
}) {
  const { t } = useTranslation(['batches', 'common']);
  const format = useFormat();
  const { prices } = useOperationPrices(operation);
  const bracket = t(`common:incomeBracket.${snapshot.incomeBracket}`);
  const contractorNumber = snapshot.contractorSiret ?? snapshot.contractorSiren;
  const formatAmount = (amount: string | null | undefined) => amount && format.money(amount);

  return (
    <>
      <FactCard
        title={t('snapshot.beneficiary')}
        facts={[
          [t('snapshot.name'), getClientFullName(snapshot)],
          [t('snapshot.address'), `${snapshot.address}, ${getProjectLocality(snapshot)}`],
          [t('columns.phone'), snapshot.phone],
          [t('columns.email'), snapshot.email],
          [
            t('snapshot.household'),
            t('snapshot.householdValue', { bracket, count: snapshot.householdSize }),
          ],
          [
            t('snapshot.dwelling'),
            `${t(`common:housingType.${snapshot.housingType}`)} · ${snapshot.climateZone}`,
          ],
        ]}
      />
      <FactCard
        title={t('snapshot.works')}
        facts={[
          [`${operation.sheetCode} ${operation.sheetVersion}`, snapshot.sheetTitle],
          [t('snapshot.signedAt'), format.date(operation.signedAt)],
          [t('snapshot.completedAt'), format.date(operation.completedAt)],
          [t('columns.contractor'), snapshot.contractorName],
          [
            snapshot.contractorSiret ? 'SIRET' : 'SIREN',
            contractorNumber && format.siren(contractorNumber),
          ],
          [t('snapshot.rge'), snapshot.rgeNumbers?.join(', ')],
          [t('columns.costAmount'), formatAmount(operation.costAmount)],
          [t('columns.incentiveAmount'), formatAmount(operation.incentiveAmount)],
        ]}
      />
      <ParameterFacts operation={operation} />
      <FactCard
        title={t('snapshot.certificates')}
        facts={[
          [t('snapshot.baseVolume'), format.kwhCumac(operation.baseCumac)],
          [t('snapshot.factor'), `× ${format.number(operation.precarityFactor, 4)}`],
          [t(`operation.${operation.certificateClass}`), format.kwhCumac(operation.finalCumac)],
          [t('snapshot.value'), formatAmount(prices && getOperationValue(operation, prices))],
        ]}
      />
    </>
  );
}

interface SnapshotDialogProps {
  operation: OperationSummary;
  onClose(): void;
}

/** An operation of a closed batch, as it was filed. */
export function SnapshotDialog({ operation, onClose }: SnapshotDialogProps) {
  const { t } = useTranslation(['batches', 'common']);
  const navigation = useNavigation();
  const describeError = useErrorMessage();
  const { record, isLoading, error } = useFullRecord('operation', operation.id);

  function openOperation() {
    onClose();
    navigation.navigate('OperationEditor', {
      projectId: operation.projectId,
      operationId: operation.id,
    });
  }

  return (
    <BottomSheet
      title={operation.reference ?? operation.sheetCode}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={t('operation.open')} onPress={openOperation} />
          <Button label={t('common:actions.done')} onPress={onClose} />
        </>
      }
    >
      <Text variant="detail" tone="muted">
        {t('snapshot.notice')}
      </Text>
      {operation.isRejected && (
        <Banner
          tone="error"
          title={t('common:status.operation.rejected')}
          message={operation.rejectionReason ?? undefined}
        />
      )}
      {isLoading && <Skeleton width="100%" height={240} />}
      {error && <Banner tone="error" message={describeError(error)} />}
      {record?.snapshot && <SnapshotFacts operation={record} snapshot={record.snapshot} />}
    </BottomSheet>
  );
}
