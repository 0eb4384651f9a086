import { isDeepEqual } from '@/domain/isDeepEqual';

import type { Face, Roof } from './types';

/** An edited roof, and the stored roof that it started from. */
export interface RoofDraft {
  base: Roof;
  roof: Roof;
}

interface Identified {
  id: string;
}

export function findById<Item extends Identified>(items: readonly Item[], id: string) {
  return items.find((item) => item.id === id);
}

export function pickChangedFields<Item extends object>(before: Item, after: Item): Partial<Item> {
  const entries = Object.entries(after).filter(
    ([key, value]) => !isDeepEqual(value, Reflect.get(before, key)),
  );
  return Object.fromEntries(entries) as Partial<Item>;
}

function mergeFields<Item extends object>(base: Item, edited: Item, stored: Item): Item {
  return { ...stored, ...pickChangedFields(base, edited) };
}

/** A three-way merge by id. A deletion on either side wins, as it does on the server. */
function mergeLists<Item extends Identified>(
  base: readonly Item[],
  edited: readonly Item[],
  stored: readonly Item[],
  mergeItem: (base: Item, edited: Item, stored: Item) => Item,
): Item[] {
  const keptItems = stored.flatMap((storedItem) => {
    const baseItem = findById(base, storedItem.id);
    const editedItem = findById(edited, storedItem.id);
    if (!baseItem) return [editedItem ?? storedItem];
    return editedItem ? [mergeItem(baseItem, editedItem, storedItem)] : [];
  });
  const addedItems = edited.filter(({ id }) => !findById(base, id) && !findById(stored, id));
  return [...keptItems, ...addedItems];
}

function mergeFace(base: Face, edited: Face, stored: Face): Face {
  const zones = mergeLists(base.zones, edited.zones, stored.zones, mergeFields);
  return { ...mergeFields(base, edited, stored), zones };
}

/** Applies the changes of `draft` to `storedRoof`, which colleagues may have edited since. */
export function rebaseDraft(draft: RoofDraft, storedRoof: Roof): Roof {
  if (draft.base === storedRoof) return draft.roof;
  if (draft.base === draft.roof) return storedRoof;
  return mergeLists(draft.base, draft.roof, storedRoof, mergeFace);
}
