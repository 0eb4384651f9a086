import { useTranslation } from 'react-i18next';

import type { OperationSummary } from '@/api/records';
import { Banner, CheckboxField, DateField, FormDialog, SelectField, showToast } from '@/components';
import { listWarningCodes } from '@/domain/batch/filing';
import { getToday } from '@/domain/dates';
import { booleanRule, pickRules, required } from '@/domain/input';
import { useForm } from '@/hooks/useForm';
import { useSubmitMutations } from '@/sync';

import { useNamedOptions } from '../hooks/useFilterOptions';
import { useFutureDateError } from '../hooks/useFutureDateError';
import { BulletList } from '../sections/BulletList';
import { OperationHeading } from '../sections/OperationHeading';

interface FileOperationDialogProps {
  operation: OperationSummary;
  onClose(): void;
}

const RECORD_RULES = pickRules('operation', ['obligatedPartyId', 'filedAt']);
const RULES = {
  obligatedPartyId: required(RECORD_RULES.obligatedPartyId),
  filedAt: required(RECORD_RULES.filedAt),
  isAcknowledged: booleanRule(),
};

export function FileOperationDialog({ operation, onClose }: FileOperationDialogProps) {
  const { t } = useTranslation(['pipeline', 'batches', 'operations']);
  const submitMutations = useSubmitMutations();
  const getFutureDateError = useFutureDateError();
  const partyOptions = useNamedOptions('obligatedParty');
  const onlyPartyId = partyOptions.length === 1 ? partyOptions[0]?.value : null;
  const warningCodes = listWarningCodes(operation);

  const form = useForm({
    rules: RULES,
    initialValues: {
      obligatedPartyId: operation.obligatedPartyId ?? onlyPartyId,
      filedAt: getToday(),
      isAcknowledged: false,
    },
    validate: ({ filedAt, isAcknowledged }) => ({
      filedAt: getFutureDateError(filedAt),
      isAcknowledged:
        warningCodes.length > 0 && !isAcknowledged ? t('filing.acknowledgeError') : undefined,
    }),
    async onSubmit({ obligatedPartyId, filedAt }) {
      const fields = { obligatedPartyId, filedAt, acknowledgedWarnings: warningCodes };
      await submitMutations([{ action: 'update', entity: 'operation', id: operation.id, fields }]);
      showToast(t('filing.done'));
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('filing.action')}
      submitLabel={t('filing.submit')}
      onClose={onClose}
    >
      <OperationHeading operation={operation} />
      <SelectField
        name="obligatedPartyId"
        label={t('batches:party')}
        options={partyOptions}
        hint={partyOptions.length === 0 ? t('filing.noParty') : undefined}
      />
      <DateField name="filedAt" label={t('filing.date')} />
      {warningCodes.length > 0 && (
        <>
          <Banner tone="warning" title={t('filing.warnings')}>
            <BulletList items={warningCodes.map((code) => t(`operations:warnings.${code}`))} />
          </Banner>
          <CheckboxField name="isAcknowledged" label={t('filing.acknowledge')} />
        </>
      )}
    </FormDialog>
  );
}
