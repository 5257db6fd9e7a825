import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterChips, Screen, type Action } from '../../components';
import { PagedList } from '../../components/data';
import { usePagedQuery } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { api } from '../../services/api/generated';
import { SupplierOrderRow } from './SupplierOrderRow';

const FILTERS = ['all', 'draft', 'ordered', 'received', 'cancelled'] as const;

export function SupplierOrdersScreen({ route }: RouteProps<'SupplierOrders'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const supplier = route.params?.supplier;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(route.params?.status ?? 'all');
  const orders = usePagedQuery(api.endpoints.listSupplierOrders, {
    status: filter === 'all' ? undefined : filter,
    supplierId: supplier?.id,
  });

  const newOrderAction: Action = {
    icon: 'add',
    label: t('suppliers.orders.new'),
    onPress: () => navigation.navigate('SupplierOrderForm', { supplier }),
  };

  return (
    <Screen
      title={t('suppliers.orders.title')}
      subtitle={supplier?.name}
      toolbar={
        <FilterChips
          value={filter}
          onChange={setFilter}
          options={FILTERS.map(value => ({
            value,
            label: t(value === 'all' ? 'common.labels.all' : `suppliers.orders.states.${value}`),
            count: value === filter ? orders.firstPage?.total_count || undefined : undefined,
          }))}
        />
      }
      floatingAction={orders.items?.length === 0 ? undefined : newOrderAction}
      isScrollable={false}
    >
      <PagedList
        query={orders}
        variant="rows"
        renderItem={order => <SupplierOrderRow order={order} />}
        empty={
          <EmptyState
            icon="cart-outline"
            title={t(
              filter === 'all'
                ? 'suppliers.orders.emptyTitle'
                : 'suppliers.orders.emptyFilterTitle',
            )}
            message={t('suppliers.orders.emptyMessage')}
            action={newOrderAction}
            secondaryAction={{
              label: t('suppliers.orders.orderLowStock'),
              onPress: () => navigation.navigate('SupplierOrderForm', { fromLowStock: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
