import type { EntityName } from '@/api/generated/schema';
import type { CreateFields, UpdateFields } from '@/api/records';
import { createId, useSubmitMutations, type MutationInput } from '@/sync';

/**
 * Returns a function that creates a record from `values` when `id` is undefined, and otherwise
 * updates it with `changes`. It resolves to the record's id.
 */
export function useSaveRecord<Entity extends EntityName>(entity: Entity) {
  const submitMutations = useSubmitMutations();

  return async (
    id: string | undefined,
    values: CreateFields<Entity>,
    changes: UpdateFields<Entity>,
  ) => {
    if (id === undefined) {
      const newId = createId();
      await submitMutations([
        { action: 'create', entity, id: newId, fields: values } as MutationInput,
      ]);
      return newId;
    }
    if (Object.keys(changes).length > 0) {
      await submitMutations([{ action: 'update', entity, id, fields: changes } as MutationInput]);
    }
    return id;
  };
}
