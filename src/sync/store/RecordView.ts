import { Emitter } from '@/api/Emitter';
import type { EntityName, Mutation } from '@/api/generated/schema';
import type { RecordSummary } from '@/api/records';
import { isDeepEqual } from '@/domain/isDeepEqual';

import { addToSetMap } from './collections';
import { RecordDraft } from './RecordDraft';
import type { RecordFilter, RecordIdsByEntity, RecordReader } from './types';

/** Returns the effects of `mutation` on `records`, or null if it no longer applies. */
type PredictEffects = (mutation: Mutation, records: RecordReader) => RecordDraft | null;

/** What the screens show: the server's records with the unconfirmed mutations applied. */
export class RecordView implements RecordReader {
  readonly changes = new Emitter<RecordIdsByEntity>();
  private overlay: RecordDraft;
  private appliedMutations: readonly Mutation[] = [];
  private isStale = false;

  constructor(
    private readonly serverRecords: RecordReader,
    private readonly predictEffects: PredictEffects,
  ) {
    this.overlay = new RecordDraft(serverRecords);
  }

  get<E extends EntityName>(entity: E, id: string): RecordSummary<E> | undefined {
    return this.overlay.get(entity, id);
  }

  list<E extends EntityName>(entity: E, filter?: RecordFilter<E>): RecordSummary<E>[] {
    return this.overlay.list(entity, filter);
  }

  /** Mutations that only extend the previous list are applied without replaying the others. */
  setMutations(mutations: readonly Mutation[]): void {
    const isExtension = this.appliedMutations.every(({ id }, i) => id === mutations[i]?.id);
    const newMutations = mutations.slice(this.appliedMutations.length);
    this.appliedMutations = mutations;
    if (isExtension) this.emitChanges(this.applyMutations(newMutations));
    else this.replayMutations();
  }

  /**
   * Shows the new server records `changedIds`, except those under the overlay, which wait for
   * `replayIfStale`. One mutation can re-evaluate thousands of operations, too many for each page.
   */
  markStale(changedIds: RecordIdsByEntity = new Map()): void {
    this.isStale = true;
    this.emitChanges(changedIds);
  }

  replayIfStale(): void {
    if (this.isStale) this.replayMutations();
  }

  private replayMutations(): void {
    this.isStale = false;
    const changedIds: RecordIdsByEntity = new Map();
    const previousOverlay = this.overlay;
    this.overlay = new RecordDraft(this.serverRecords);
    const overlaidIds = this.applyMutations(this.appliedMutations);
    addAllIds(overlaidIds, previousOverlay.changedIds);

    for (const [entity, ids] of overlaidIds) {
      for (const id of ids) {
        const previous = previousOverlay.get(entity, id);
        const isEqual = isDeepEqual(previous, this.overlay.get(entity, id));
        if (!isEqual) addToSetMap(changedIds, entity, id);
        // Keeping the previous object spares the components that show it a render.
        else if (previous && this.overlay.changedIds.get(entity)?.has(id)) {
          this.overlay.put(entity, previous);
        }
      }
    }
    this.emitChanges(changedIds);
  }

  private applyMutations(mutations: readonly Mutation[]): RecordIdsByEntity {
    const changedIds: RecordIdsByEntity = new Map();
    for (const mutation of mutations) {
      const effects = this.predictEffects(mutation, this.overlay);
      if (!effects) continue;
      this.overlay.merge(effects);
      addAllIds(changedIds, effects.changedIds);
    }
    return changedIds;
  }

  private emitChanges(changedIds: RecordIdsByEntity): void {
    if (changedIds.size > 0) this.changes.emit(changedIds);
  }
}

function addAllIds(target: RecordIdsByEntity, source: RecordIdsByEntity): void {
  for (const [entity, ids] of source) ids.forEach((id) => addToSetMap(target, entity, id));
}
