import type { ReactElement } from 'react';
import type { PagedQuery } from '../../hooks';
import type { Page } from '../../services/api/extendedApi';
import { NoResultsState } from '../feedback/EmptyState';
import { ListSkeleton } from '../feedback/Skeleton';
import { List, type ListProps } from '../screen/List';
import { QueryError } from './QueryError';

interface PagedListProps<Item> extends Pick<
  ListProps<Item>,
  'renderItem' | 'variant' | 'header' | 'footer'
> {
  query: PagedQuery<Page<Item>>;
  /** Shown when the list has no rows and no search is active. */
  empty: ReactElement;
  /** The active search text, which the no-results state names. */
  searchText?: string;
  skeleton?: ReactElement;
}

/** A list with its loading, error, empty and no-results states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  searchText,
  skeleton,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  function renderPlaceholder(): ReactElement {
    if (query.items) return searchText ? <NoResultsState query={searchText} /> : empty;
    if (query.error && !query.isFetching) {
      return <QueryError error={query.error} onRetry={query.refetch} />;
    }
    return skeleton ?? <ListSkeleton variant={listProps.variant} />;
  }

  return (
    <List
      items={query.items ?? []}
      keyExtractor={item => item.id}
      empty={renderPlaceholder()}
      onRefresh={query.refetch}
      onEndReached={query.fetchNextPage}
      isLoadingMore={query.isFetchingNextPage}
      {...listProps}
    />
  );
}
