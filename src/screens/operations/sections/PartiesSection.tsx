import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Grid, Row, Section, SelectField } from '@/components';
import { useNamedOptions } from '@/screens/batches/hooks/useFilterOptions';
import { ContractorDialog } from '@/screens/contractors/sections/ContractorDialog';
import { useRecord } from '@/sync';

interface PartiesSectionProps {
  contractorId: string | null;
  /** The name of the party of the operation's batch, which the operation cannot change. */
  batchPartyName: string | undefined;
  /** A filed operation keeps its party until the filing is withdrawn. */
  isFiled: boolean;
  isEditable: boolean;
  onContractorSaved(id: string): void;
}

export function PartiesSection(props: PartiesSectionProps) {
  const { contractorId, batchPartyName, isFiled, isEditable, onContractorSaved } = props;
  const { t } = useTranslation('operations');
  const contractorOptions = useNamedOptions('contractor');
  const partyOptions = useNamedOptions('obligatedParty');
  const contractor = useRecord('contractor', contractorId);
  const [dialog, setDialog] = useState<'add' | 'edit' | null>(null);
  const filingHint = isFiled ? t('fields.partyFromFiling') : undefined;

  return (
    <Section title={t('sections.parties')}>
      <Grid minColumnWidth={250} maxColumnCount={2} gap="xl">
        <SelectField
          name="contractorId"
          label={t('fields.contractorId')}
          options={contractorOptions}
          emptyLabel={t('fields.noContractor')}
        />
        <SelectField
          name="obligatedPartyId"
          label={t('fields.obligatedPartyId')}
          options={partyOptions}
          emptyLabel={batchPartyName ?? t('fields.noParty')}
          hint={batchPartyName ? t('fields.partyFromBatch') : filingHint}
          disabled={batchPartyName !== undefined || isFiled}
        />
      </Grid>
      {isEditable && (
        <Row gap="sm" wrap>
          {contractor && (
            <Button
              variant="secondary"
              icon="certificate-outline"
              label={t('fields.editContractor')}
              onPress={() => setDialog('edit')}
            />
          )}
          <Button
            variant="text"
            icon="plus"
            label={t('fields.addContractor')}
            onPress={() => setDialog('add')}
          />
        </Row>
      )}
      {dialog && (
        <ContractorDialog
          contractor={dialog === 'edit' ? contractor : undefined}
          onSaved={onContractorSaved}
          onClose={() => setDialog(null)}
        />
      )}
    </Section>
  );
}
