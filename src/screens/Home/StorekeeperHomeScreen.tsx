import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { QueryView } from '../../components/data';
import { RoleHomeHeader, useAppNavigation } from '../../navigation';
import { PartRequestCard } from '../Parts/PartRequestCard';
import { PartRow } from '../Parts/PartRow';
import { SupplierOrderRow } from '../Suppliers/SupplierOrderRow';
import { HomeSection } from './HomeSection';
import { HomeSkeleton } from './HomeSkeleton';
import { useHomeQuery } from './useHomeQuery';

export function StorekeeperHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useHomeQuery('storekeeper');
  const title = t('home.storekeeper.title');
  const openRequests = (): void => navigation.navigate('PartRequests', { filter: 'requested' });
  const openLowStock = (): void => navigation.navigate('Parts', { filter: 'low_stock' });
  const openOrders = (): void => navigation.navigate('SupplierOrders', { status: 'ordered' });
  const getCount = (list: 'requested' | 'low_stock' | 'on_order'): number | undefined =>
    query.currentData?.[list].total_count ?? undefined;

  const stats = [
    { label: t('home.storekeeper.requested'), value: getCount('requested'), onPress: openRequests },
    { label: t('home.storekeeper.lowStock'), value: getCount('low_stock'), onPress: openLowStock },
    { label: t('home.storekeeper.onOrder'), value: getCount('on_order'), onPress: openOrders },
  ];
  const orderAllAction = {
    label: t('home.storekeeper.orderAll'),
    onPress: () => navigation.navigate('SupplierOrderForm', { fromLowStock: true }),
  };

  return (
    <Screen
      title={title}
      header={<RoleHomeHeader title={title} query={query} stats={stats} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<HomeSkeleton shape="cards" />}>
        {home => (
          <>
            <HomeSection
              title={t('home.storekeeper.requestedParts')}
              onSeeAll={openRequests}
              empty={{
                icon: 'cube-outline',
                title: t('home.storekeeper.noRequestsTitle'),
                subtitle: t('home.storekeeper.noRequestsMessage'),
              }}
            >
              {home.requested.items.map(request => (
                <PartRequestCard key={request.id} request={request} />
              ))}
            </HomeSection>
            <HomeSection
              title={t('home.storekeeper.lowStock')}
              variant="rows"
              action={home.low_stock.items.length > 0 ? orderAllAction : undefined}
              empty={{
                icon: 'checkmark-done',
                tone: 'green',
                title: t('home.storekeeper.noLowStockTitle'),
              }}
            >
              {home.low_stock.items.map(part => (
                <PartRow key={part.id} part={part} />
              ))}
            </HomeSection>
            <HomeSection
              title={t('home.storekeeper.supplierOrders')}
              variant="rows"
              onSeeAll={openOrders}
              empty={{
                icon: 'cart-outline',
                title: t('home.storekeeper.noOrdersTitle'),
                action: {
                  label: t('home.storekeeper.newOrder'),
                  onPress: () => navigation.navigate('SupplierOrderForm'),
                },
              }}
            >
              {home.on_order.items.map(order => (
                <SupplierOrderRow key={order.id} order={order} />
              ))}
            </HomeSection>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
