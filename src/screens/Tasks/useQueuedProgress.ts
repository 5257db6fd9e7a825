import { useEffect, useReducer } from 'react';
import { useQueuedWrites } from '../../hooks';
import { applyQueuedProgress, type Progress, type WithPending } from './taskState';

const RERENDER_INTERVAL_MS = 30_000;

/**
 * Returns a function that adds the queued writes to a task or assignment. The caller also renders
 * twice a minute, which keeps "Started 42 min ago" current.
 */
export function useQueuedProgress(): <Item extends Progress>(item: Item) => WithPending<Item> {
  const writes = [...useQueuedWrites('task'), ...useQueuedWrites('inspection')];
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, RERENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return item => applyQueuedProgress(item, writes);
}
