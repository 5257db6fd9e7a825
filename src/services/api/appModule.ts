import type { Module } from '@reduxjs/toolkit/query';
import type { ApiRequest } from './ApiClient';
import { useQueryFreshness, type RefetchableQuery } from './useQueryFreshness';

const appModuleName = Symbol('appModule');

declare module '@reduxjs/toolkit/query' {
  interface ApiModules<BaseQuery, Definitions, ReducerPath, TagTypes> {
    [appModuleName]: Record<never, [BaseQuery, Definitions, ReducerPath, TagTypes]>;
  }
}

type RequestBuilder = (args: unknown) => ApiRequest;
type QueryHook = (...args: unknown[]) => RefetchableQuery;

const requestBuilders = new Map<string, RequestBuilder>();

/** Returns the request that the endpoint named `endpointName` sends for `args`. */
export function buildEndpointRequest(endpointName: string, args: unknown): ApiRequest {
  const buildRequest = requestBuilders.get(endpointName);
  if (!buildRequest) throw new Error(`endpoint ${endpointName} has no query function`);
  return buildRequest(args);
}

function addFreshnessTracking(useQuery: QueryHook): QueryHook {
  return function useFreshQuery(...args) {
    const query = useQuery(...args);
    useQueryFreshness(query);
    return query;
  };
}

/**
 * An RTK Query module that extends every endpoint, so that the generated file needs no edits. Its
 * `use...Query` hook refetches stale data, and its request is available to paging and the queue.
 */
export function appModule(): Module<typeof appModuleName> {
  return {
    name: appModuleName,
    init: api => ({
      injectEndpoint(endpointName, definition) {
        if (definition.query) requestBuilders.set(endpointName, definition.query as RequestBuilder);
        const hooks = api as unknown as Record<string, QueryHook | undefined>;
        const hookName = `use${endpointName.charAt(0).toUpperCase()}${endpointName.slice(1)}Query`;
        const useQuery = hooks[hookName];
        if (useQuery) hooks[hookName] = addFreshnessTracking(useQuery);
      },
    }),
  };
}
