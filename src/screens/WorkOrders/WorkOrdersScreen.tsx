import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterChips, Screen, Stack, type Action } from '../../components';
import { PagedList } from '../../components/data';
import { usePagedQuery, useQueuedWrites, useSearchText } from '../../hooks';
import { useAppNavigation, useCanOpen, type RouteProps } from '../../navigation';
import { api, useGetStageCountsQuery } from '../../services/api/generated';
import { buildFilterOptions, buildListArgs, type OrderFilter } from './listFilters';
import { QueuedCheckInCard } from './QueuedCheckInCard';
import { WorkOrderCard } from './WorkOrderCard';

export function WorkOrdersScreen({ route }: RouteProps<'WorkOrders'>): ReactElement {
  const { stage, view, customerId } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const search = useSearchText(route.params?.searchText);
  const [filter, setFilter] = useState<OrderFilter>(view ?? stage ?? 'open');

  // The orders of one customer are listed whole, without stage filters.
  const isHistory = customerId !== undefined;
  const counts = useGetStageCountsQuery(isHistory ? skipToken : undefined);
  const orders = usePagedQuery(
    api.endpoints.listWorkOrders,
    isHistory ? { customerId, q: search.q } : buildListArgs(filter, search.q),
  );
  const showsCheckIns = !isHistory && !search.q && (filter === 'open' || filter === 'checked_in');
  const checkInWrites = useQueuedWrites('check_in');
  const queuedCheckIns = checkInWrites.filter(
    ({ summary }) => showsCheckIns && !orders.items?.some(({ id }) => id === summary.workOrderId),
  );

  const viewCount = filter === view ? (orders.firstPage?.total_count ?? undefined) : undefined;
  // The stage counts ignore the search text, so they would disagree with its results.
  const storedCounts = search.q ? undefined : counts.currentData;
  const unsentCount = checkInWrites.filter(write => write.requests.length > 0).length;
  const stageCounts = storedCounts && {
    ...storedCounts,
    checked_in: storedCounts.checked_in + unsentCount,
  };
  const options = buildFilterOptions(stageCounts, { value: view, count: viewCount });
  const checkInAction: Action | undefined =
    canOpen('CheckIn') && !isHistory
      ? { icon: 'add', label: t('checkIn.start'), onPress: () => navigation.navigate('CheckIn') }
      : undefined;
  const isEmpty = orders.items?.length === 0 && queuedCheckIns.length === 0 && !search.q;
  const emptyText = filter === 'open' && !isHistory ? 'empty' : 'emptyFilter';

  return (
    <Screen
      title={t(isHistory ? 'workOrders.historyTitle' : 'workOrders.title')}
      search={{ ...search.field, placeholder: t('workOrders.searchPlaceholder') }}
      toolbar={!isHistory && <FilterChips options={options} value={filter} onChange={setFilter} />}
      floatingAction={isEmpty ? undefined : checkInAction}
      isScrollable={false}
    >
      <PagedList
        query={orders}
        searchText={search.q}
        header={
          queuedCheckIns.length > 0 ? (
            <Stack>
              {queuedCheckIns.map(write => (
                <QueuedCheckInCard key={write.id} write={write} />
              ))}
            </Stack>
          ) : null
        }
        empty={
          isEmpty ? (
            <EmptyState
              icon="car-sport-outline"
              title={t(`workOrders.${emptyText}.title`)}
              message={t(`workOrders.${emptyText}.message`)}
              action={checkInAction}
            />
          ) : (
            <Stack />
          )
        }
        renderItem={order => <WorkOrderCard order={order} />}
      />
    </Screen>
  );
}
