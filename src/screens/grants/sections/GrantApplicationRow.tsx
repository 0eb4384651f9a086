import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GrantApplication } from '@/api/generated/schema';
import { Button, IconButton, Row, Stack, StatusChip, Text } from '@/components';
import { useFormat } from '@/i18n';
import { usePermissions, useRecords } from '@/sync';

import { GrantApplicationDialog } from './GrantApplicationDialog';

interface GrantApplicationRowProps {
  operationId: string;
  estimatedAmount: string | undefined;
}

/** The application and its status. It stays editable after the operation's batch is closed. */
export function GrantApplicationRow({ operationId, estimatedAmount }: GrantApplicationRowProps) {
  const { t } = useTranslation('grants');
  const { canEdit } = usePermissions();
  const [application] = useRecords('grantApplication', { operationId });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = () => setIsDialogOpen(true);
  if (!application && !canEdit) return null;

  return (
    <Row testID="grant-application">
      {application ? (
        <>
          <ApplicationDetails application={application} />
          {canEdit && (
            <IconButton icon="pencil-outline" label={t('application.edit')} onPress={openDialog} />
          )}
        </>
      ) : (
        <Button variant="secondary" icon="plus" label={t('application.add')} onPress={openDialog} />
      )}
      {isDialogOpen && (
        <GrantApplicationDialog
          {...{ operationId, application, estimatedAmount }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Row>
  );
}

function ApplicationDetails({ application }: { application: GrantApplication }) {
  const { t } = useTranslation('grants');
  const format = useFormat();
  const { applicationNumber: number, status, submittedAt, paidAt, amount } = application;
  const facts = [
    amount !== null && format.money(amount),
    submittedAt && t('application.submittedOn', { date: format.date(submittedAt) }),
    paidAt && t('application.paidOn', { date: format.date(paidAt) }),
  ].filter(Boolean);

  return (
    <Stack gap="xs" fill>
      <Row gap="sm" wrap>
        <Text variant="label">
          {number ? t('application.numbered', { number }) : t('application.unnumbered')}
        </Text>
        <StatusChip kind="grant" status={status} />
      </Row>
      {facts.length > 0 && (
        <Text variant="detail" tone="muted">
          {facts.join(' · ')}
        </Text>
      )}
    </Stack>
  );
}
