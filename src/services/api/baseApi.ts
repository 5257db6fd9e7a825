import type { UnknownAction } from '@reduxjs/toolkit';
import {
  buildCreateApi,
  coreModule,
  reactHooksModule,
  type BaseQueryFn,
  type CombinedState,
} from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import { selectIsOnline, type ConnectionState } from '../../redux/connectionSlice';
import { selectWorkshopId, type SessionState } from '../../redux/sessionSlice';
import type { AppServices } from '../types';
import type { ApiRequest } from './ApiClient';
import { appModule } from './appModule';
import { createClientError, toApiError, type ApiError } from './errors';

export const CACHE_STORAGE_KEY = 'cache';
const CACHE_LIFETIME_SECONDS = 7 * 24 * 60 * 60;

const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, queryApi) => {
  const state = queryApi.getState() as { session: SessionState; connection: ConnectionState };
  const { apiClient, deviceServices } = queryApi.extra as AppServices;
  if (!selectIsOnline(state)) {
    void deviceServices.network.refreshReachability();
    return { error: createClientError('connection_failed') };
  }
  try {
    return { data: await apiClient.sendRequest(request, selectWorkshopId(state)) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

type CacheState = CombinedState<Record<never, never>, never, 'api'>;

function extractStoredCache(action: UnknownAction): CacheState | undefined {
  if (action.type !== REHYDRATE || action.key !== CACHE_STORAGE_KEY) return undefined;
  const { queries = {} } = (action.payload ?? {}) as Partial<CacheState>;
  return { queries, mutations: {}, provided: { tags: {}, keys: {} } } as CacheState;
}

const createApi = buildCreateApi(coreModule(), reactHooksModule(), appModule());

/** `generated.ts` injects the server's operations into this API. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: extractStoredCache,
  endpoints: () => ({}),
});
