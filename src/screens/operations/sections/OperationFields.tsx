import { useTranslation } from 'react-i18next';

import type { OperationSummary } from '@/api/records';
import type { ObligatedParty } from '@/api/generated/schema';
import { Section } from '@/components';
import { GrantCard } from '@/screens/grants/sections/GrantCard';

import type { OperationForm } from '../hooks/useOperationForm';
import { AmountsSection } from './AmountsSection';
import { DatesSection } from './DatesSection';
import { ParameterSections } from './ParameterSections';
import { PartiesSection } from './PartiesSection';
import { SheetSection } from './SheetSection';

interface OperationFieldsProps {
  editor: OperationForm;
  operation: OperationSummary | undefined;
  party: ObligatedParty | undefined;
  isEditable: boolean;
}

export function OperationFields({ editor, operation, party, isEditable }: OperationFieldsProps) {
  const { t } = useTranslation('grants');
  const { form, draft, parameterForm, evaluation, pickSheet } = editor;
  const version = evaluation?.calculation?.sheet;

  return (
    <>
      <SheetSection sheetCode={draft.sheetCode} version={version} onPick={pickSheet} />
      {parameterForm && <ParameterSections parameterForm={parameterForm} />}
      {evaluation && (
        <>
          <DatesSection
            details={parameterForm?.sheet.details}
            signedAt={draft.signedAt}
            hasVersion={version !== undefined}
          />
          <PartiesSection
            contractorId={draft.contractorId}
            batchPartyName={operation?.batchId ? party?.name : undefined}
            isFiled={!!operation?.filedAt}
            isEditable={isEditable}
            onContractorSaved={(id) => form.setValue('contractorId', id)}
          />
          <AmountsSection
            finalCumac={evaluation.result.finalCumac}
            incentiveAmount={draft.incentiveAmount}
            incentivePrice={isEditable ? (party?.incentivePricePerMWhc ?? null) : null}
            onUseProposal={(amount) => form.setValue('incentiveAmount', amount)}
          />
          <Section title={t('title')}>
            <GrantCard evaluation={evaluation} amounts={draft} operationId={operation?.id} />
          </Section>
        </>
      )}
    </>
  );
}
