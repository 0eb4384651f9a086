import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useMemo, useRef, useSyncExternalStore } from 'react';

import type { ApiClient } from '@/api/ApiClient';
import type { EntityName, ReferenceData, Role } from '@/api/generated/schema';

import type { SyncStatus } from '../engine/syncStatus';
import type { FailedMutation, QueuedMutation } from '../queue/types';
import { getRole } from '../rules/permissions';
import type { ResolvedReferenceData } from '../rules/resolveReferenceData';
import { useSyncEngine } from '../SyncContext';
import type { MutationInput } from '../types';

/** Renders again only when `read` returns another value, by identity. */
function useEngineValue<Value>(read: () => Value): Value {
  const engine = useSyncEngine();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = [
        engine.stateChanges.subscribe(listener),
        engine.records.changes.subscribe(listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [engine],
  );
  return useSyncExternalStore(subscribe, read);
}

/** Renders again when any field changes. For one field, prefer `useSyncStatusField`. */
export function useSyncStatus(): SyncStatus {
  const engine = useSyncEngine();
  const previousStatus = useRef<SyncStatus>(undefined);
  return useEngineValue(() => {
    previousStatus.current = replaceEqualDeep(previousStatus.current, engine.getStatus());
    return previousStatus.current;
  });
}

export function useSyncStatusField<Field extends Exclude<keyof SyncStatus, 'downloadProgress'>>(
  field: Field,
): SyncStatus[Field] {
  const engine = useSyncEngine();
  return useEngineValue(() => engine.getStatus()[field]);
}

export function usePendingMutations(): readonly QueuedMutation[] {
  const engine = useSyncEngine();
  return useEngineValue(() => engine.getPendingMutations());
}

export function useFailedMutations(): readonly FailedMutation[] {
  const engine = useSyncEngine();
  return useEngineValue(() => engine.getFailedMutations());
}

/** Whether the record has an unsent edit. A project also counts those of its children. */
export function useIsPending(entity: EntityName, id: string): boolean {
  const engine = useSyncEngine();
  return useEngineValue(() =>
    engine
      .getPendingMutations()
      .some(
        ({ mutation, identity }) =>
          (mutation.entity === entity && mutation.entityId === id) ||
          (entity === 'project' && identity.projectId === id),
      ),
  );
}

/** The bundled sheets and tables, with the organisation's own laid over them. */
export function useReferenceData(): ResolvedReferenceData {
  const engine = useSyncEngine();
  return useEngineValue(() => engine.getReferenceData());
}

export function useBundledReferenceData(): ReferenceData {
  const engine = useSyncEngine();
  return useEngineValue(() => engine.getBundledReferenceData());
}

interface Permissions {
  role: Role;
  canEdit: boolean;
  isAdmin: boolean;
}

export function usePermissions(): Permissions {
  const { records, account } = useSyncEngine();
  const role = useEngineValue(() => getRole(records, account));
  return useMemo(() => ({ role, canEdit: role !== 'viewer', isAdmin: role === 'admin' }), [role]);
}

/** The returned function resolves once all the mutations are on disk, or rejects with none. */
export function useSubmitMutations(): (inputs: readonly MutationInput[]) => Promise<void> {
  const engine = useSyncEngine();
  return useCallback((inputs) => engine.submitMutations(inputs), [engine]);
}

type RunOnlineAction = <Result>(
  action: (apiClient: ApiClient) => Promise<Result>,
) => Promise<Result>;

/** The returned function rejects with the code `offline` when there is no connection. */
export function useOnlineAction(): RunOnlineAction {
  const engine = useSyncEngine();
  return useCallback((action) => engine.runOnlineAction(action), [engine]);
}
