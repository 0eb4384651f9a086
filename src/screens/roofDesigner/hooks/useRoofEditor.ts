import { useMemo, useState } from 'react';

import { rebaseDraft, type RoofDraft } from '@/domain/roof/draft';
import { applyEdit, createHistory, redoEdit, undoEdit, type RoofEdit } from '@/domain/roof/history';
import type { Roof } from '@/domain/roof/types';
import type { RoofError } from '@/domain/roof/validation';

import { listRoofMutations } from '../roofMutations';
import { useDraftWriter } from './useDraftStorage';

interface RoofEditorOptions {
  projectId: string;
  storedRoof: Roof;
  initialDraft: RoofDraft | null;
  canEdit: boolean;
}

/** The gesture or field that edited the roof last. */
interface ActiveInput {
  groupId: string;
  isValid: boolean;
  /** Why the typed text is not valid. */
  message?: string;
}

export type RoofEditor = ReturnType<typeof useRoofEditor>;

/** The roof as edited so far, over the stored roof, with its undo history and its copy on disk. */
export function useRoofEditor({ projectId, storedRoof, initialDraft, canEdit }: RoofEditorOptions) {
  const [history, setHistory] = useState(() => {
    const unedited = { base: storedRoof, roof: storedRoof };
    return initialDraft
      ? { ...createHistory(initialDraft), past: [unedited] }
      : createHistory(unedited);
  });
  const [activeInput, setActiveInput] = useState<ActiveInput | null>(null);
  const { present } = history;

  const roof = useMemo(() => rebaseDraft(present, storedRoof), [present, storedRoof]);
  const mutations = useMemo(
    () => listRoofMutations(projectId, storedRoof, roof),
    [projectId, storedRoof, roof],
  );
  const isDirty = mutations.length > 0;
  const draftWriter = useDraftWriter(projectId, isDirty ? present : null, canEdit);

  function editRoof(edit: RoofEdit, groupId: string | null = null) {
    setHistory((current) => applyEdit(current, storedRoof, edit, groupId));
    setActiveInput(groupId === null ? null : { groupId, isValid: true });
  }

  function travel(step: typeof undoEdit) {
    setHistory(step);
    setActiveInput(null);
  }

  return {
    ...draftWriter,
    roof,
    mutations,
    isDirty,
    isRestored: isDirty && present === initialDraft,
    error: history.error,
    activeInput,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    editRoof,
    undo: () => travel(undoEdit),
    redo: () => travel(redoEdit),
    /** Takes back what a field applied while its text was still valid: "27" on the way to "270". */
    rejectInput(groupId: string, message: string | undefined) {
      editRoof((unchanged) => unchanged, groupId);
      setActiveInput({ groupId, isValid: false, message });
    },
    setError(error: RoofError | null) {
      setHistory((current) => (current.error === error ? current : { ...current, error }));
      setActiveInput(null);
    },
  };
}
