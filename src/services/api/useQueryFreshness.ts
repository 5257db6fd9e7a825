import { NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
import { selectIsOnline } from '../../redux/connectionSlice';
import { selectIsRequestStale } from '../../redux/freshnessSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { offlineQueryRegistered, offlineQueryUnregistered } from '../../redux/offlineQueriesSlice';

export interface RefetchableQuery {
  requestId?: string;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

/** Refetches `query` if its data predates the last change, as soon as its screen is shown. */
function useRefetchWhenStale(query: RefetchableQuery): void {
  const { requestId, isFetching, isUninitialized, refetch } = query;
  const isFocused = useIsFocused();
  const isStale = useAppSelector(state => selectIsRequestStale(state, requestId));
  const shouldRefetch = isFocused && isStale && !isFetching && !isUninitialized;

  useEffect(() => {
    if (shouldRefetch) refetch();
  }, [shouldRefetch, requestId, refetch]);
}

/** While offline, tells the banner of the query's screen when the shown data was fetched. */
function useRegisterFetchTime({ fulfilledTimeStamp: fetchedAt }: RefetchableQuery): void {
  const dispatch = useAppDispatch();
  const hookId = useId();
  const routeKey = useContext(NavigationRouteContext)?.key;
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    if (isOnline || !routeKey || !fetchedAt) return undefined;
    dispatch(offlineQueryRegistered({ hookId, routeKey, fetchedAt }));
    return () => void dispatch(offlineQueryUnregistered(hookId));
  }, [dispatch, hookId, routeKey, fetchedAt, isOnline]);
}

/** Runs with every query hook. */
export function useQueryFreshness(query: RefetchableQuery): void {
  useRefetchWhenStale(query);
  useRegisterFetchTime(query);
}
