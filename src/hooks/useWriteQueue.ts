import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectWorkshopWrites } from '../redux/queueSlice';
import type { QueuedWrite, Write, WriteKind } from '../services/queue/types';
import {
  discardWrite,
  queueWrite,
  sendOrQueueWrite,
  type WriteOutcome,
} from '../services/queue/writes';

export interface WriteQueue {
  /** Sends now and rejects with a refusal. Without a connection, it queues the write instead. */
  sendOrQueue(write: Write): Promise<WriteOutcome>;
  /** Sends in the background. A refusal appears on the Uploads screen. */
  queue(write: Write): Promise<void>;
  discard(write: QueuedWrite): Promise<void>;
}

export function useWriteQueue(): WriteQueue {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      sendOrQueue: write => dispatch(sendOrQueueWrite(write)),
      queue: write => dispatch(queueWrite(write)),
      discard: write => dispatch(discardWrite(write)),
    }),
    [dispatch],
  );
}

/** Returns this workshop's writes of `kind` that the shown data may lack, oldest first. */
export function useQueuedWrites<Kind extends WriteKind>(
  kind: Kind,
  workOrderId?: string,
): QueuedWrite<Kind>[] {
  const writes = useAppSelector(selectWorkshopWrites);
  return useMemo(
    () =>
      writes.filter(
        ({ summary }) =>
          summary.kind === kind && (!workOrderId || summary.workOrderId === workOrderId),
      ) as QueuedWrite<Kind>[],
    [writes, kind, workOrderId],
  );
}
