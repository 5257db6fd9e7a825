import type { ReactNode } from 'react';
import { DetailSkeleton } from '../feedback/Skeleton';
import { QueryError } from './QueryError';
import { getDisplayedData, type QueryState } from './queryState';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** The smaller error state, for a section or a sheet. */
  isCompact?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a query's skeleton, its error with Retry, or its content. */
export function QueryView<Data>({
  query,
  skeleton = <DetailSkeleton />,
  isCompact,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { error, isFetching, refetch } = query;
  const data = getDisplayedData(query);
  if (data !== undefined) return children(data);
  if (!error || isFetching) return skeleton;
  return <QueryError error={error} onRetry={refetch} isCompact={isCompact} />;
}
