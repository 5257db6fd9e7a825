import type { ApiRequest } from './ApiClient';
import { buildEndpointRequest } from './appModule';
import { api } from './generated';

export interface Page<Item> {
  items: Item[];
  next_cursor?: string | null;
}

interface PagesArgs {
  endpointName: string;
  args: object;
}

/** The endpoints that the generator cannot produce. */
export const extendedApi = api.injectEndpoints({
  endpoints: build => ({
    /** Pages through any generated list endpoint. Screens call `usePagedQuery`. */
    pages: build.infiniteQuery<Page<unknown>, PagesArgs, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.next_cursor,
      },
      query: ({ queryArg, pageParam }) =>
        buildEndpointRequest(queryArg.endpointName, {
          ...queryArg.args,
          cursor: pageParam ?? undefined,
        }),
    }),
    /** Sends a multipart request. Screens call `useUploadFile`. */
    sendFile: build.mutation<unknown, Omit<ApiRequest, 'method'>>({
      query: request => ({ ...request, method: 'POST' }),
    }),
  }),
});
