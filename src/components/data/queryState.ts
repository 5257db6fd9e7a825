import { isRefusal } from '../../services/api/errors';

/** The part of a generated `use...Query` hook's result that selects what to render. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/**
 * Returns the data to show. Cached data outlasts a failed refetch, unless the server refused it:
 * the record was deleted, or access to it ended.
 */
export function getDisplayedData<Data>({ currentData, error }: QueryState<Data>): Data | undefined {
  return isRefusal(error) ? undefined : currentData;
}
