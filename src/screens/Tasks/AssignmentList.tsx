import type { ReactElement } from 'react';
import { PagedList } from '../../components/data';
import { AssignmentCard } from './AssignmentCard';
import { useAssignments, type AssignmentFilter } from './useAssignments';
import { usePrefetchAssignments } from './usePrefetchAssignments';

interface AssignmentListProps {
  filter: AssignmentFilter;
  empty: ReactElement;
}

export function AssignmentList({ filter, empty }: AssignmentListProps): ReactElement {
  const query = useAssignments(filter);
  usePrefetchAssignments(query.items);
  return (
    <PagedList
      query={query}
      empty={empty}
      renderItem={assignment => <AssignmentCard assignment={assignment} />}
    />
  );
}
