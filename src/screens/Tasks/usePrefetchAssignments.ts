import { useEffect } from 'react';
import { api, type Assignment } from '../../services/api/generated';
import { isTaskOpen } from './taskState';

const PREFETCH_COUNT = 10;
const MAX_AGE_SECONDS = 300;

/** Caches the next jobs' orders and checklists, so that they open in a bay without Wi-Fi. */
export function usePrefetchAssignments(assignments: Assignment[] | undefined): void {
  const prefetchOrder = api.usePrefetch('getWorkOrder', { ifOlderThan: MAX_AGE_SECONDS });
  const prefetchInspection = api.usePrefetch('getInspection', { ifOlderThan: MAX_AGE_SECONDS });
  useEffect(() => {
    const nextAssignments = assignments?.filter(isTaskOpen).slice(0, PREFETCH_COUNT) ?? [];
    for (const { kind, work_order_id: id } of nextAssignments) {
      prefetchOrder({ id });
      if (kind === 'inspection') prefetchInspection({ id });
    }
  }, [assignments, prefetchOrder, prefetchInspection]);
}
