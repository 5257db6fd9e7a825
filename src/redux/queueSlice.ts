import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredFile } from '../device';
import type { ApiError } from '../services/api/errors';
import type { QueuedWrite } from '../services/queue/types';
import { selectUserId, selectWorkshopId, type SessionState } from './sessionSlice';

interface QueueState {
  /** The writes of every user of this device, oldest first. */
  writes: QueuedWrite[];
}

const initialState: QueueState = { writes: [] };

function findWrite(state: QueueState, writeId: string): QueuedWrite | undefined {
  return state.writes.find(write => write.id === writeId);
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    /** A write with the id of a queued one takes that one's position. */
    writeQueued(state, { payload: write }: PayloadAction<QueuedWrite>) {
      const index = state.writes.findIndex(({ id }) => id === write.id);
      state.writes[index === -1 ? state.writes.length : index] = write;
    },
    requestConfirmed(state, { payload: writeId }: PayloadAction<string>) {
      findWrite(state, writeId)?.requests.shift();
    },
    writeRefused(state, { payload }: PayloadAction<{ writeId: string; refusal: ApiError }>) {
      const write = findWrite(state, payload.writeId);
      if (write) write.refusal = payload.refusal;
    },
    writeRetried(state, { payload: writeId }: PayloadAction<string>) {
      const write = findWrite(state, writeId);
      if (write) write.refusal = null;
    },
    writesRemoved(state, { payload: writeIds }: PayloadAction<string[]>) {
      state.writes = state.writes.filter(write => !writeIds.includes(write.id));
    },
  },
});

export const { writeQueued, requestConfirmed, writeRefused, writeRetried, writesRemoved } =
  queueSlice.actions;

type State = { queue: QueueState; session: SessionState };

/** Returns the signed-in user's writes in all workshops. Other users' writes stay untouched. */
export const selectUserWrites = createSelector(
  [(state: State) => state.queue.writes, selectUserId],
  (writes, userId) => writes.filter(write => write.userId === userId),
);

export const selectWorkshopWrites = createSelector(
  [selectUserWrites, selectWorkshopId],
  (writes, workshopId) => writes.filter(write => write.workshopId === workshopId),
);

/** Returns the writes of which the server still lacks a part. */
export const selectUnsentWrites = createSelector([selectUserWrites], writes =>
  writes.filter(write => write.requests.length > 0),
);

export function listPhotoFiles(writes: QueuedWrite[]): StoredFile[] {
  return writes.flatMap(({ summary }) => (summary.kind === 'photo' ? [summary.file] : []));
}

export function findCheckIn(writes: QueuedWrite[], workOrderId: string): QueuedWrite | undefined {
  return writes.find(
    ({ summary }) => summary.kind === 'check_in' && summary.workOrderId === workOrderId,
  );
}

/** Skips refused writes, and those whose work order awaits a refused check-in. */
export function selectNextWrite(state: State): QueuedWrite | undefined {
  const writes = selectUnsentWrites(state);
  return writes.find(
    write => !write.refusal && !findCheckIn(writes, write.summary.workOrderId)?.refusal,
  );
}
