import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Notice,
  RowGroup,
  Screen,
  Section,
  Summary,
  VehicleOutline,
  type Action,
} from '../../components';
import { QueryView } from '../../components/data';
import { useFormatters } from '../../hooks';
import { RoleHomeHeader, useAppNavigation } from '../../navigation';
import {
  useGetPortalHomeQuery,
  type PortalHome,
  type PortalVehicle,
} from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { VehicleCard } from '../Customers/VehicleCard';
import { PendingEstimateCard } from './PendingEstimateCard';
import { PortalInvoiceRow } from './PortalInvoiceRow';
import { PortalOrderCard } from './PortalOrderCard';
import { WorkshopRow } from './WorkshopRow';

function OwnedVehicleCard({ vehicle, workshop, last_visit_at }: PortalVehicle): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters(workshop);
  return (
    <VehicleCard
      vehicle={vehicle}
      subtitle={
        last_visit_at
          ? t('portal.home.lastVisit', { date: formatDate(last_visit_at) })
          : t('portal.home.noVisits')
      }
      onPress={() => navigation.navigate('CustomerOrders', { vehicleId: vehicle.id })}
    />
  );
}

function HomeContent({ home }: { home: PortalHome }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const vehicleCount = home.open_orders.length + home.vehicles.length;
  const enterCode: Action = {
    label: t('portal.home.enterCode'),
    onPress: () => navigation.navigate('JoinWorkshop'),
  };

  return (
    <>
      {home.pending_estimates.map(estimate => (
        <PendingEstimateCard
          key={estimate.token}
          estimate={estimate}
          hasVehicleName={home.open_orders.length > 1}
        />
      ))}
      {home.open_orders.map(order => (
        <PortalOrderCard
          hasOutline
          key={order.id}
          order={order}
          detail={home.workshops.length > 1 ? order.workshop.name : undefined}
          onPress={() => navigation.navigate('CustomerOrderDetail', { workOrderId: order.id })}
        />
      ))}
      {home.vehicles.map(item => (
        <OwnedVehicleCard key={item.vehicle.id} {...item} />
      ))}
      {vehicleCount === 0 && (
        <Card>
          <VehicleOutline isCropped view="left" accessibilityLabel={t('portal.home.emptyTitle')} />
          <Summary title={t('portal.home.emptyTitle')} subtitle={t('portal.home.emptyMessage')} />
        </Card>
      )}
      {home.has_unconfirmed_link && (
        <Notice
          tone="blue"
          icon="lock-closed-outline"
          title={t('portal.home.unconfirmedTitle')}
          message={t('portal.home.unconfirmedMessage')}
          action={enterCode}
        />
      )}
      {home.recent_invoices.length > 0 && (
        <Section
          title={t('portal.invoices.title')}
          onSeeAll={() => navigation.navigate('CustomerInvoices')}
        >
          <RowGroup>
            {home.recent_invoices.map(invoice => (
              <PortalInvoiceRow key={invoice.id} invoice={invoice} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section
        title={t('portal.home.workshops')}
        action={{ ...enterCode, label: t('portal.home.addWorkshop') }}
      >
        <RowGroup>
          {home.workshops.map(workshop => (
            <WorkshopRow key={workshop.id} workshop={workshop} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function CustomerHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetPortalHomeQuery();
  const workshopNames = query.currentData?.workshops.map(({ name }) => name) ?? [];
  return (
    <Screen
      header={
        <RoleHomeHeader
          title={t('portal.home.title')}
          subtitle={joinDetails(...workshopNames) || t('common.roles.customer')}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{home => <HomeContent home={home} />}</QueryView>
    </Screen>
  );
}
