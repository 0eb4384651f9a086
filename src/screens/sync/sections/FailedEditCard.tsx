import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Row } from '@/components';
import { useFailureMessage } from '@/components/sync/useFailureMessage';
import type { FailedMutation } from '@/sync';
import { textColors } from '@/theme';

import type { ChangeDescriber } from '../../audit/hooks/useChangeDescriber';
import { FieldChangeList } from '../../audit/sections/FieldChangeList';
import { useEditDescription } from '../hooks/useEditDescription';
import { useFailedEditActions } from '../hooks/useFailedEditActions';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { EditHeading } from './EditHeading';

interface FailedEditCardProps {
  failed: FailedMutation;
  describer: ChangeDescriber;
}

export function FailedEditCard({ failed, describer }: FailedEditCardProps) {
  const { t } = useTranslation(['sync', 'common']);
  const describeFailure = useFailureMessage();
  const { title, subject, name, changes } = useEditDescription(failed, describer);
  const { canRetry, retryEdits, discardEdits } = useFailedEditActions();
  const openRecord = useOpenRecord(failed);
  const { action, editedAt } = failed.mutation;

  // The key of a change is its field, then a dot and the part of the field.
  const invalidLabels = changes
    .filter(({ key }) =>
      failed.failure.fieldErrors.some(({ field }) => `${key}.`.startsWith(`${field}.`)),
    )
    .map(({ label }) => label);
  const fieldHint = t('invalidFields', { fields: invalidLabels.join(', ') });
  const reason = describeFailure(failed);

  return (
    <Card testID="failed-edit" stripColor={textColors.error}>
      <EditHeading title={title} subject={subject} editedAt={editedAt} />
      <Banner
        tone="error"
        message={invalidLabels.length > 0 ? `${reason}\n${fieldHint}` : reason}
      />
      {changes.length > 0 && <FieldChangeList changes={changes} isSnapshot={action === 'create'} />}
      <Row justify="flex-end" gap="xs" wrap>
        <Button
          variant="text"
          label={t('failed.discard')}
          accessibilityLabel={t('failed.discardLabel', { name })}
          onPress={() => void discardEdits([failed])}
        />
        {openRecord && (
          <Button
            variant={canRetry(failed) ? 'text' : 'secondary'}
            label={t('failed.open')}
            accessibilityLabel={t('failed.openLabel', { name })}
            onPress={openRecord}
          />
        )}
        {canRetry(failed) && (
          <Button
            variant="secondary"
            label={t('common:actions.retry')}
            accessibilityLabel={t('failed.retryLabel', { name })}
            onPress={() => retryEdits([failed])}
          />
        )}
      </Row>
    </Card>
  );
}
