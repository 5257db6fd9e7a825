import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterChips, Screen, type Action } from '../../components';
import { PagedList } from '../../components/data';
import { usePagedQuery, useSearchText } from '../../hooks';
import { useAppNavigation, useCanOpen, type RouteProps } from '../../navigation';
import { api } from '../../services/api/generated';
import { PartRow } from './PartRow';

const FILTERS = ['all', 'low_stock', 'archived'] as const;

export type PartListFilter = (typeof FILTERS)[number];

const EMPTY_APPEARANCES = {
  all: { icon: 'cube-outline' },
  low_stock: { icon: 'checkmark-circle-outline', tone: 'green' },
  archived: { icon: 'archive-outline', tone: 'gray' },
} as const;

export function PartsScreen({ route }: RouteProps<'Parts'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const search = useSearchText(route.params?.searchText);
  const [filter, setFilter] = useState<PartListFilter>(route.params?.filter ?? 'all');
  const parts = usePagedQuery(api.endpoints.listParts, {
    q: search.q,
    lowStock: filter === 'low_stock',
    archived: filter === 'archived',
  });

  const addAction: Action = {
    icon: 'add',
    label: t('parts.add'),
    onPress: () => navigation.navigate('PartForm'),
  };
  const orderAllAction: Action = {
    icon: 'cart-outline',
    label: t('parts.orderAll'),
    onPress: () => navigation.navigate('SupplierOrderForm', { fromLowStock: true }),
  };
  const importAction: Action = {
    label: t('parts.import'),
    onPress: () => navigation.navigate('Import', { kind: 'parts' }),
  };
  const floatingAction = { all: addAction, low_stock: orderAllAction, archived: undefined }[filter];
  const isEmpty = parts.items?.length === 0 && !search.q;

  return (
    <Screen
      title={t('parts.title')}
      actions={[
        {
          icon: 'file-tray-full-outline',
          label: t('parts.requests.title'),
          onPress: () => navigation.navigate('PartRequests'),
        },
      ]}
      search={{ ...search.field, placeholder: t('parts.searchPlaceholder') }}
      toolbar={
        <FilterChips
          value={filter}
          onChange={setFilter}
          options={FILTERS.map(value => ({
            value,
            label: t(`parts.filters.${value}`),
            count: value === filter ? parts.firstPage?.total_count || undefined : undefined,
          }))}
        />
      }
      floatingAction={isEmpty ? undefined : floatingAction}
      isScrollable={false}
    >
      <PagedList
        query={parts}
        variant="rows"
        searchText={search.q}
        renderItem={part => <PartRow part={part} />}
        empty={
          <EmptyState
            {...EMPTY_APPEARANCES[filter]}
            title={t(`parts.empty.${filter}.title`)}
            message={t(`parts.empty.${filter}.message`)}
            action={filter === 'all' ? addAction : undefined}
            secondaryAction={filter === 'all' && canOpen('Import') ? importAction : undefined}
          />
        }
      />
    </Screen>
  );
}
