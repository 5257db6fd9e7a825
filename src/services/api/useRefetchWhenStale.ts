import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectIsRequestStale } from '../../redux/freshnessSlice';
import { useAppSelector } from '../../redux/hooks';

export interface RefetchableQuery {
  requestId?: string;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

/** Refetches `query` if its data predates the last change, as soon as its screen is shown. */
export function useRefetchWhenStale(query: RefetchableQuery): void {
  const { requestId, isFetching, isUninitialized, refetch } = query;
  const isFocused = useIsFocused();
  const isStale = useAppSelector(state => selectIsRequestStale(state, requestId));
  const shouldRefetch = isFocused && isStale && !isFetching && !isUninitialized;

  useEffect(() => {
    if (shouldRefetch) refetch();
  }, [shouldRefetch, requestId, refetch]);
}
