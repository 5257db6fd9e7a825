import { useState, type ReactElement } from 'react';
import { isRetryableError, toApiError } from '../../services/api/errors';
import { Screen } from '../screen/Screen';
import { QueryView } from './QueryView';

interface QueryScreenProps<Data> {
  /** The title while the record loads or fails to. */
  title: string;
  /** The result of a generated `use...Query` hook. */
  query: {
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    fulfilledTimeStamp?: number;
    refetch(): unknown;
  };
  /** Skips the cached record, which would become a form's outdated default values. */
  requiresFreshData?: boolean;
  /** Renders the whole `Screen`. */
  children(data: Data): ReactElement;
}

/** A `QueryView` for a screen whose header or footer depends on the record too. */
export function QueryScreen<Data>({
  title,
  query,
  requiresFreshData,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const [cachedAt] = useState(query.fulfilledTimeStamp);
  const isOutdated = requiresFreshData && query.fulfilledTimeStamp === cachedAt;
  const isRefused = Boolean(query.error) && !isRetryableError(toApiError(query.error));

  if (query.currentData !== undefined && !isOutdated && !isRefused)
    return children(query.currentData);
  return (
    <Screen title={title}>
      <QueryView query={{ ...query, currentData: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}
