import { useState, type ReactElement } from 'react';
import { Screen } from '../screen/Screen';
import { getDisplayedData, type QueryState } from './queryState';
import { QueryView } from './QueryView';

interface QueryScreenProps<Data> {
  /** The title while the record loads or fails to. */
  title: string;
  query: QueryState<Data> & { fulfilledTimeStamp?: number };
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
  const data = getDisplayedData(query);

  if (data !== undefined && !isOutdated) return children(data);
  return (
    <Screen title={title}>
      <QueryView query={{ ...query, currentData: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}
