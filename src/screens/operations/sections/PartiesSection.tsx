import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Grid, Row, Section, SelectField } from '@/components';
import { ContractorDialog } from '@/screens/contractors/sections/ContractorDialog';
import { useRecord, useRecords } from '@/sync';

interface PartiesSectionProps {
  contractorId: string | null;
  /** The name of the party of the operation's batch, which the operation cannot change. */
  batchPartyName: string | undefined;
  isEditable: boolean;
  onContractorSaved(id: string): void;
}

function toOptions(records: readonly { id: string; name: string }[]) {
  return records
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

export function PartiesSection(props: PartiesSectionProps) {
  const { contractorId, batchPartyName, isEditable, onContractorSaved } = props;
  const { t } = useTranslation('operations');
  const contractors = useRecords('contractor');
  const parties = useRecords('obligatedParty');
  const contractor = useRecord('contractor', contractorId);
  const [dialog, setDialog] = useState<'add' | 'edit' | null>(null);

  return (
    <Section title={t('sections.parties')}>
      <Grid minColumnWidth={250} maxColumnCount={2} gap="xl">
        <SelectField
          name="contractorId"
          label={t('fields.contractorId')}
          options={toOptions(contractors)}
          emptyLabel={t('fields.noContractor')}
        />
        <SelectField
          name="obligatedPartyId"
          label={t('fields.obligatedPartyId')}
          options={toOptions(parties)}
          emptyLabel={batchPartyName ?? t('fields.noParty')}
          hint={batchPartyName && t('fields.partyFromBatch')}
          disabled={batchPartyName !== undefined}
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
