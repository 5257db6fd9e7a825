import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { extendedApi, type Page } from '../services/api/extendedApi';
import { useQueryFreshness } from '../services/api/useQueryFreshness';

interface ListEndpoint<Args, Response> {
  name: string;
  Types: { QueryArg: Args; ResultType: Response };
}

export interface PagedQuery<Response extends Page<unknown>> {
  /** The rows of all loaded pages. Undefined until the first page for these arguments arrives. */
  items: Response['items'] | undefined;
  /** Holds the list's totals, if it has any. */
  firstPage: Response | undefined;
  error: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage(): void;
  refetch(): unknown;
}

/** Pages through a generated list endpoint: `usePagedQuery(api.endpoints.listCustomers, { q })`. */
export function usePagedQuery<Args extends object, Response extends Page<unknown>>(
  endpoint: ListEndpoint<Args, Response>,
  args: NoInfer<Omit<Args, 'cursor'>> | SkipToken,
): PagedQuery<Response> {
  const query = extendedApi.usePagesInfiniteQuery(
    args === skipToken ? skipToken : { endpointName: endpoint.name, args },
  );
  useQueryFreshness(query);
  const pages = query.currentData?.pages as Response[] | undefined;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  return {
    items,
    firstPage: pages?.[0],
    error: query.error,
    isFetching: query.isFetching,
    isFetchingNextPage: query.isFetchingNextPage,
    hasNextPage: query.hasNextPage,
    fetchNextPage: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    refetch: query.refetch,
  };
}
