import { usePagedQuery, type PagedQuery } from '../../hooks';
import { api, type Assignment, type ListAssignmentsApiArg } from '../../services/api/generated';
import { useHomeQuery } from '../Home/useHomeQuery';
import type { WithPending } from './taskState';
import { useQueuedProgress } from './useQueuedProgress';

export type AssignmentFilter = Pick<ListAssignmentsApiArg, 'status' | 'kind'>;

function matchesFilter(assignment: Assignment, { status, kind }: AssignmentFilter): boolean {
  return (!status || assignment.status === status) && (!kind || assignment.kind === kind);
}

/**
 * Lists the assignments that match `filter` after this device's queued writes. The home holds the
 * first rows of every status, so it supplies a row that a queued write moves into this list.
 */
export function useAssignments(
  filter: AssignmentFilter,
): PagedQuery<{ items: WithPending<Assignment>[] }> {
  const home = useHomeQuery('technician');
  const list = usePagedQuery(api.endpoints.listAssignments, filter);
  const addQueuedProgress = useQueuedProgress();

  const loadedRows = [...(home.currentData?.assignments ?? []), ...(list.items ?? [])];
  const items = [...new Map(loadedRows.map(row => [row.id, row])).values()]
    .map(addQueuedProgress)
    .filter(assignment => matchesFilter(assignment, filter));
  return {
    ...list,
    items: home.currentData || list.items ? items : undefined,
    firstPage: undefined,
    refetch: () => Promise.all([home.refetch(), list.refetch()]),
  };
}
