import { useTranslation } from 'react-i18next';

import { mergeFields, type QueuedMutation } from '@/sync';

import type { ChangeDescriber } from '../../audit/hooks/useChangeDescriber';

/** Words an edit as the Audit Log will. */
export function useEditDescription(queued: QueuedMutation, describer: ChangeDescriber) {
  const { t } = useTranslation('auditRecords');
  const { mutation, identity, previousFields } = queued;
  const { entity, entityId, action, fields } = mutation;
  const title = t(`entities.${entity}.${action}`);
  const subject = describer.getSubject(entity, entityId, identity);
  const newFields = { ...fields, ...mergeFields(entity, previousFields, fields) };
  return {
    title,
    subject,
    name: subject || describer.getEntityLabel(entity),
    changes: describer.describeFields(entity, entityId, previousFields, newFields),
  };
}
