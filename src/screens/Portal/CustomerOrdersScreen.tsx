import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { PagedList } from '../../components/data';
import { usePagedQuery } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { api } from '../../services/api/generated';
import { PortalOrderCard } from './PortalOrderCard';

export function CustomerOrdersScreen({ route }: RouteProps<'CustomerOrders'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const vehicleId = route.params?.vehicleId;
  const orders = usePagedQuery(api.endpoints.listPortalOrders, { vehicleId });
  return (
    <Screen
      title={t(vehicleId ? 'portal.orders.history' : 'portal.orders.title')}
      isScrollable={false}
    >
      <PagedList
        query={orders}
        empty={
          <EmptyState
            icon="construct-outline"
            title={t('portal.orders.emptyTitle')}
            message={t('portal.orders.emptyMessage')}
          />
        }
        renderItem={order => (
          <PortalOrderCard
            order={order}
            detail={order.complaint}
            onPress={() => navigation.navigate('CustomerOrderDetail', { workOrderId: order.id })}
          />
        )}
      />
    </Screen>
  );
}
