import { useNavigation } from '@react-navigation/native';

import { useRecord, type QueuedMutation } from '@/sync';

/**
 * Returns a function that opens the record of an edit, or else the screen that would list it.
 * Returns null when neither exists any more.
 */
export function useOpenRecord({ mutation, identity }: QueuedMutation): (() => void) | null {
  const navigation = useNavigation();
  const { entity, entityId } = mutation;
  const isPresent = useRecord(entity, entityId) !== undefined;
  const getId = (name: string) => (entity === name ? entityId : (identity[`${name}Id`] as string));
  const projectId = useRecord('project', getId('project'))?.id;
  const batchId = useRecord('batch', getId('batch'))?.id;

  switch (entity) {
    case 'organisation':
    case 'member':
    case 'invitation':
      return () => navigation.navigate('Settings');
    case 'obligatedParty':
      return () => navigation.navigate('ObligatedParties');
    case 'contractor':
      return () => navigation.navigate('Contractors');
    case 'sheet':
    case 'referenceOverride':
      return () => navigation.navigate('SheetLibrary');
    case 'batch':
    case 'settlement':
      return batchId ? () => navigation.navigate('BatchDetail', { batchId }) : null;
  }
  if (!projectId) return null;
  if (entity === 'operation' && isPresent) {
    return () => navigation.navigate('OperationEditor', { projectId, operationId: entityId });
  }
  const tab = entity === 'operation' || entity === 'grantApplication' ? 'operations' : 'solar';
  return () => navigation.navigate('ProjectDetail', { projectId, tab });
}
