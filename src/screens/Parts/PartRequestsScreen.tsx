import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterChips, Screen } from '../../components';
import { PagedList } from '../../components/data';
import { usePagedQuery } from '../../hooks';
import type { RouteProps } from '../../navigation';
import { api } from '../../services/api/generated';
import { PartRequestCard } from './PartRequestCard';

const FILTERS = ['requested', 'short', 'issued', 'rejected'] as const;

export type RequestListFilter = (typeof FILTERS)[number];

export function PartRequestsScreen({ route }: RouteProps<'PartRequests'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<RequestListFilter>(route.params?.filter ?? 'requested');
  const requests = usePagedQuery(
    api.endpoints.listPartRequests,
    filter === 'short' ? { short: true } : { status: filter },
  );
  const isQueue = filter === 'requested' || filter === 'short';

  return (
    <Screen
      title={t('parts.requests.title')}
      toolbar={
        <FilterChips
          value={filter}
          onChange={setFilter}
          options={FILTERS.map(value => ({
            value,
            label: t(`parts.requests.filters.${value}`),
            count: value === filter ? requests.firstPage?.total_count || undefined : undefined,
          }))}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={requests}
        renderItem={request => <PartRequestCard request={request} />}
        empty={
          <EmptyState
            icon={isQueue ? 'checkmark-circle-outline' : 'file-tray-outline'}
            tone={isQueue ? 'green' : 'gray'}
            title={t(`parts.requests.empty.${filter}.title`)}
            message={t(`parts.requests.empty.${filter}.message`)}
          />
        }
      />
    </Screen>
  );
}
