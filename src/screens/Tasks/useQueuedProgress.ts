import { useQueuedWrites } from '../../hooks';
import { applyQueuedProgress, type Progress, type WithPending } from './taskState';

/** Returns a function that applies this device's queued writes to a task or assignment. */
export function useQueuedProgress(): <Item extends Progress>(item: Item) => WithPending<Item> {
  const writes = [...useQueuedWrites('task'), ...useQueuedWrites('inspection')];
  return item => applyQueuedProgress(item, writes);
}
