import { useMemo } from 'react';
import { useStore } from 'react-redux';
import type { StoredFile } from '../device';
import { draftCleared, draftSaved } from '../redux/draftsSlice';
import { selectWorkshopId } from '../redux/sessionSlice';
import type { RootState } from '../redux/store';

export interface StoredDraft<Draft> {
  readDraft(): Draft | undefined;
  /** `files` are the draft's photos, which sign-out deletes with it. */
  saveDraft(draft: Draft, files?: StoredFile[]): void;
  clearDraft(): void;
}

/** Keeps a form's JSON values per workshop, across restarts, until sign-out. It never re-renders. */
export function useStoredDraft<Draft>(name: string): StoredDraft<Draft> {
  const store = useStore<RootState>();
  return useMemo(() => {
    const key = `${selectWorkshopId(store.getState())}/${name}`;
    // The store freezes its values, and a form mutates its own.
    const copyDraft = (draft: unknown): Draft => draft && JSON.parse(JSON.stringify(draft));
    return {
      readDraft: () => copyDraft(store.getState().drafts[key]?.values),
      saveDraft: (draft, files = []) =>
        store.dispatch(draftSaved({ key, entry: { values: copyDraft(draft), files } })),
      clearDraft: () => store.dispatch(draftCleared(key)),
    };
  }, [store, name]);
}
