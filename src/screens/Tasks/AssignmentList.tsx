import type { ReactElement } from 'react';
import { PagedList } from '../../components/data';
import { usePagedQuery } from '../../hooks';
import { api, type ListAssignmentsApiArg } from '../../services/api/generated';
import { AssignmentCard } from './AssignmentCard';
import { usePrefetchAssignments } from './usePrefetchAssignments';
import { useQueuedProgress } from './useQueuedProgress';

interface AssignmentListProps {
  filter: Pick<ListAssignmentsApiArg, 'status' | 'kind'>;
  empty: ReactElement;
}

export function AssignmentList({ filter, empty }: AssignmentListProps): ReactElement {
  const query = usePagedQuery(api.endpoints.listAssignments, filter);
  const addQueuedProgress = useQueuedProgress();
  usePrefetchAssignments(query.items);
  return (
    <PagedList
      query={query}
      empty={empty}
      renderItem={assignment => <AssignmentCard assignment={addQueuedProgress(assignment)} />}
    />
  );
}
