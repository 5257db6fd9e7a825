import type { ReactNode } from 'react';
import { isRetryableError, toApiError } from '../../services/api/errors';
import { DetailSkeleton } from '../feedback/Skeleton';
import { QueryError } from './QueryError';

interface QueryViewProps<Data> {
  /** The result of a generated `use...Query` hook. */
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch(): unknown };
  skeleton?: ReactNode;
  /** The smaller error state, for a section or a sheet. */
  isCompact?: boolean;
  children(data: Data): ReactNode;
}

/**
 * Renders a query's skeleton, its error with Retry, or its content. Cached content outlasts a
 * failed refetch, unless the server refused it: the record was deleted, or access to it ended.
 */
export function QueryView<Data>({
  query,
  skeleton = <DetailSkeleton />,
  isCompact,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { currentData, error, isFetching, refetch } = query;
  const isRefused = Boolean(error) && !isRetryableError(toApiError(error));
  if (currentData !== undefined && !isRefused) return children(currentData);
  if (!error || isFetching) return skeleton;
  return <QueryError error={error} onRetry={refetch} isCompact={isCompact} />;
}
