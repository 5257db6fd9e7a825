import { useCallback, useRef, useState } from 'react';
import { useDeviceServices } from '../../device';
import { useQueuedWrites, useStoredDraft } from '../../hooks';
import { hasInput, type CheckInDraft, type StepProps } from './draft';

interface CheckInDraftState {
  draft: CheckInDraft | undefined;
  /** True while the draft is one that an earlier run of the app left unfinished. */
  isRestored: boolean;
  startDraft(draft: CheckInDraft | undefined): void;
  updateDraft: StepProps['updateDraft'];
  /** Forgets the stored copy of a draft that was saved. */
  clearStoredDraft(): void;
  /** Forgets the stored copy and deletes the draft's photos. */
  discardDraft(): void;
}

/** Holds the draft and stores every change, since Android may end the app behind the camera. */
export function useCheckInDraft(queuedWriteId: string | undefined): CheckInDraftState {
  const { files } = useDeviceServices();
  const storage = useStoredDraft<CheckInDraft>(
    queuedWriteId ? `checkIn/${queuedWriteId}` : 'checkIn',
  );
  const queuedWrite = useQueuedWrites('check_in').find(write => write.id === queuedWriteId);
  const [storedDraft] = useState(storage.readDraft);
  const [draft, setDraft] = useState(
    storedDraft ?? (queuedWrite?.summary.draft as CheckInDraft | undefined),
  );
  // Several updates can arrive before the next render.
  const latestDraft = useRef(draft);

  const startDraft = useCallback((nextDraft: CheckInDraft | undefined) => {
    latestDraft.current = nextDraft;
    setDraft(nextDraft);
  }, []);

  const updateDraft = useCallback(
    (changes: Partial<CheckInDraft>) => {
      if (!latestDraft.current) return;
      const nextDraft = { ...latestDraft.current, ...changes };
      startDraft(nextDraft);
      const photoFiles = nextDraft.photos.map(photo => photo.file);
      if (hasInput(nextDraft)) storage.saveDraft(nextDraft, photoFiles);
      else storage.clearDraft();
    },
    [startDraft, storage],
  );

  function discardDraft(): void {
    storage.clearDraft();
    void Promise.allSettled(draft?.photos.map(photo => files.deleteFile(photo.file)) ?? []);
  }

  return {
    draft,
    isRestored:
      !queuedWriteId && storedDraft !== undefined && storedDraft.workOrderId === draft?.workOrderId,
    startDraft,
    updateDraft,
    clearStoredDraft: storage.clearDraft,
    discardDraft,
  };
}
