import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { RoofDraft } from '@/domain/roof/draft';
import { useSyncEngine } from '@/sync';

/** A drag changes the draft at every frame, so it is written once the changes pause. */
const WRITE_DELAY_MS = 250;

const getDraftKey = (projectId: string) => `roof/${projectId}`;

/** Reads the unsaved work of an earlier session. An unreadable draft counts as none. */
export function useStoredDraft(projectId: string) {
  const { drafts } = useSyncEngine();
  const [result, setResult] = useState<{ projectId: string; draft: RoofDraft | null }>();
  useEffect(() => {
    void drafts
      .readDraft<RoofDraft>(getDraftKey(projectId))
      .catch(() => null)
      .then((draft) => setResult({ projectId, draft }));
  }, [drafts, projectId]);
  return { isLoading: result?.projectId !== projectId, draft: result?.draft ?? null };
}

/** Keeps `draft` on disk, or none when it is null. */
export function useDraftWriter(projectId: string, draft: RoofDraft | null, isEnabled: boolean) {
  const { drafts } = useSyncEngine();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const key = getDraftKey(projectId);

  useEffect(() => {
    if (!isEnabled) return;
    const write = () =>
      (draft ? drafts.writeDraft(key, draft) : drafts.removeDraft(key)).then(
        () => setHasWriteFailed(false),
        () => setHasWriteFailed(draft !== null),
      );
    const timer = setTimeout(write, WRITE_DELAY_MS);
    // Timers stop in the background, where the system may also end the app.
    const subscription = AppState.addEventListener('change', write);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [drafts, key, draft, isEnabled]);

  // A draft that outlives a save holds no change from the saved roof, so a failure is harmless.
  const removeDraft = () => void drafts.removeDraft(key).catch(() => undefined);
  return { hasWriteFailed, removeDraft };
}
