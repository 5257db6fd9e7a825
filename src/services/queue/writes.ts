import { selectIsOnline } from '../../redux/connectionSlice';
import {
  findCheckIn,
  listPhotoFiles,
  selectUnsentWrites,
  selectUserWrites,
  writeQueued,
  writesRemoved,
} from '../../redux/queueSlice';
import { selectUserId, selectWorkshopId } from '../../redux/sessionSlice';
import type { AppThunk, RootState } from '../../redux/store';
import type { ApiRequest } from '../api/ApiClient';
import { isRefusal } from '../api/errors';
import { refetchVisibleQueries, serverDataChanged } from '../api/freshness';
import type { QueuedWrite, Write, WriteStep, WriteSummary } from './types';

export type WriteOutcome = 'sent' | 'queued';

type WriteScope = Pick<QueuedWrite, 'userId' | 'workshopId'>;

function getWriteScope(state: RootState): WriteScope {
  const userId = selectUserId(state);
  const workshopId = selectWorkshopId(state);
  if (!userId || !workshopId) throw new Error('a write needs a signed-in workshop member');
  return { userId, workshopId };
}

/** A key belongs to one body, so a step's two requests get different keys. */
function assignIdempotencyKeys(steps: WriteStep[], generateKey: () => string): WriteStep[] {
  const addKey = (request: ApiRequest): ApiRequest => ({
    ...request,
    idempotencyKey: generateKey(),
  });
  return steps.map(({ request, replayRequest }) => ({
    request: addKey(request),
    replayRequest: replayRequest && addKey(replayRequest),
  }));
}

/** Returns the queued check-in that `summary` corrects. */
function findReplacedWrite(state: RootState, summary: WriteSummary): QueuedWrite | undefined {
  if (summary.kind !== 'check_in') return undefined;
  return findCheckIn(selectUserWrites(state), summary.workOrderId);
}

function storeWrite({ summary, steps }: Write, scope: WriteScope): AppThunk<Promise<void>> {
  return (dispatch, getState, { deviceServices, flushStorage }) => {
    dispatch(
      writeQueued({
        ...scope,
        id: findReplacedWrite(getState(), summary)?.id ?? deviceServices.crypto.generateUuid(),
        createdAt: Date.now(),
        summary,
        requests: steps.map(step => step.replayRequest ?? step.request),
        refusal: null,
      }),
    );
    return flushStorage();
  };
}

/** Stores `write` for sending in the background. Resolves once it would survive a restart. */
export function queueWrite(write: Write): AppThunk<Promise<void>> {
  return (dispatch, getState, { deviceServices }) => {
    const steps = assignIdempotencyKeys(write.steps, deviceServices.crypto.generateUuid);
    return dispatch(storeWrite({ ...write, steps }, getWriteScope(getState())));
  };
}

/** A direct request would overtake the writes that are queued for the same work order. */
function canSendDirectly(state: RootState, summary: WriteSummary): boolean {
  const hasEarlierWrite = selectUnsentWrites(state).some(
    earlier =>
      earlier.summary.workOrderId === summary.workOrderId &&
      earlier.summary.kind !== 'photo' &&
      !earlier.refusal,
  );
  return selectIsOnline(state) && !hasEarlierWrite;
}

/**
 * Sends `write` now, so that the user sees a refusal on the form: it then rejects and queues
 * nothing. Without a connection, it queues the steps that remain.
 */
export function sendOrQueueWrite(write: Write): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch, getState, { apiClient, deviceServices }) => {
    const scope = getWriteScope(getState());
    const steps = assignIdempotencyKeys(write.steps, deviceServices.crypto.generateUuid);
    try {
      while (steps[0] && canSendDirectly(getState(), write.summary)) {
        await apiClient.sendRequest(steps[0].request, scope.workshopId);
        steps.shift();
      }
    } catch (error) {
      if (isRefusal(error)) {
        // A refusal often means that the screen shows outdated data.
        dispatch(serverDataChanged());
        throw error;
      }
    }
    if (steps.length > 0) {
      await dispatch(storeWrite({ ...write, steps }, scope));
      return 'queued';
    }
    const replacedWrite = findReplacedWrite(getState(), write.summary);
    if (replacedWrite) dispatch(writesRemoved([replacedWrite.id]));
    await dispatch(refetchVisibleQueries());
    return 'sent';
  };
}

/** Removes `writes` from the queue and deletes their photos from the device. */
export function removeWrites(writes: QueuedWrite[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceServices, flushStorage }) => {
    dispatch(writesRemoved(writes.map(write => write.id)));
    await flushStorage();
    await Promise.allSettled(
      listPhotoFiles(writes).map(file => deviceServices.files.deleteFile(file)),
    );
  };
}

/** Discards `write`. A check-in takes the other writes of its work order with it. */
export function discardWrite(write: QueuedWrite): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const isDependent = ({ summary }: QueuedWrite): boolean =>
      summary.workOrderId === write.summary.workOrderId;
    const isCheckIn = write.summary.kind === 'check_in';
    const writes = isCheckIn ? selectUserWrites(getState()).filter(isDependent) : [write];
    return dispatch(removeWrites(writes));
  };
}
