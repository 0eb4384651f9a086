import { useTranslation } from 'react-i18next';

import type { Batch } from '@/api/generated/schema';
import type { OperationSummary } from '@/api/records';
import { Banner, FormDialog, showToast, Text, TextField } from '@/components';
import { matchPastedReferences } from '@/domain/batch/rejection';
import { sumCumac } from '@/domain/batch/totals';
import { pickRules, required, valueRule } from '@/domain/input';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/i18n';
import { useRecord, useSubmitMutations } from '@/sync';

import { OperationHeading } from '../sections/OperationHeading';

const REASON_RULES = {
  rejectionReason: required(pickRules('operation', ['rejectionReason']).rejectionReason),
};
const PASTE_RULES = { references: valueRule<string>(), ...REASON_RULES };
const MAX_LISTED_REFERENCE_COUNT = 10;

function useRejectOperations(onDone: () => void) {
  const { t } = useTranslation('batches');
  const submitMutations = useSubmitMutations();
  return async (operations: readonly OperationSummary[], rejectionReason: string) => {
    const fields = { isRejected: true, rejectionReason };
    await submitMutations(
      operations.map(({ id }) => ({ action: 'update', entity: 'operation', id, fields })),
    );
    showToast(t('rejection.done', { count: operations.length }));
    onDone();
  };
}

function ReasonField({ batch }: { batch: Batch | undefined }) {
  const { t } = useTranslation('batches');
  const consequence = batch?.status === 'open' ? 'inOpenBatch' : 'inClosedBatch';
  return (
    <>
      <TextField name="rejectionReason" label={t('rejection.reason')} />
      <Text variant="detail" tone="muted">
        {t(`rejection.${batch ? consequence : 'unbatched'}`)}
      </Text>
    </>
  );
}

interface RejectOperationDialogProps {
  operation: OperationSummary;
  onClose(): void;
}

export function RejectOperationDialog({ operation, onClose }: RejectOperationDialogProps) {
  const { t } = useTranslation('batches');
  const batch = useRecord('batch', operation.batchId);
  const rejectOperations = useRejectOperations(onClose);
  const form = useForm({
    rules: REASON_RULES,
    onSubmit: ({ rejectionReason }) => rejectOperations([operation], rejectionReason),
  });

  return (
    <FormDialog
      form={form}
      title={t('rejection.action')}
      submitLabel={t('rejection.submit')}
      isDestructive
      onClose={onClose}
    >
      <OperationHeading operation={operation} />
      <ReasonField batch={batch} />
    </FormDialog>
  );
}

interface RejectByReferenceDialogProps {
  batch: Batch;
  operations: readonly OperationSummary[];
  onClose(): void;
}

export function RejectByReferenceDialog({
  batch,
  operations,
  onClose,
}: RejectByReferenceDialogProps) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const rejectOperations = useRejectOperations(onClose);

  function resolveReferences(pastedText = '') {
    const matches = matchPastedReferences(pastedText, operations);
    const targets = matches.operations.filter(({ isRejected }) => !isRejected);
    const listedReferences = matches.unknownReferences.slice(0, MAX_LISTED_REFERENCE_COUNT);
    if (listedReferences.length > 0) {
      return {
        targets,
        error: t('rejection.unknownReferences', { references: listedReferences.join(', ') }),
      };
    }
    return { targets, error: targets.length === 0 ? t('rejection.noneLeft') : undefined };
  }

  const form = useForm({
    rules: PASTE_RULES,
    initialValues: { references: '' },
    validate: ({ references }) => ({ references: resolveReferences(references).error }),
    onSubmit: ({ references, rejectionReason }) =>
      rejectOperations(resolveReferences(references).targets, rejectionReason),
  });
  const { targets } = resolveReferences(form.parsed.references);

  return (
    <FormDialog
      form={form}
      title={t('rejection.several')}
      submitLabel={t('rejection.submit')}
      isDestructive
      onClose={onClose}
    >
      <TextField
        name="references"
        label={t('rejection.references')}
        hint={t('rejection.referencesHint')}
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {targets.length > 0 && (
        <Banner
          message={t('rejection.matched', {
            count: targets.length,
            volume: format.kwhCumac(sumCumac(targets)),
          })}
        />
      )}
      <ReasonField batch={batch} />
    </FormDialog>
  );
}
