import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSkeleton, RowGroup, Section, type IconName } from '../../components';
import { QueryView } from '../../components/data';
import { useAppNavigation } from '../../navigation';
import {
  useListAppointmentsQuery,
  useListInvoicesQuery,
  useListWorkOrdersQuery,
  type Customer,
} from '../../services/api/generated';
import { AppointmentRow } from '../Appointments/AppointmentRow';
import { InvoiceRow } from '../Invoices/InvoiceRow';
import { WorkOrderCard } from '../WorkOrders/WorkOrderCard';
import { VehicleRow } from './VehicleRow';

interface CustomerSectionProps {
  customerId: string;
}

const SHOWN_ROW_COUNT = 3;

export function CustomerVehicles({
  customer,
  canEdit,
}: {
  customer: Customer;
  canEdit: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addAction = {
    label: t('customers.vehicle.add'),
    onPress: () => navigation.navigate('VehicleForm', { customerId: customer.id }),
  };

  return (
    <Section title={t('customers.vehicles')} action={canEdit ? addAction : undefined}>
      {customer.vehicles.length > 0 ? (
        <RowGroup>
          {customer.vehicles.map(vehicle => (
            <VehicleRow
              key={vehicle.id}
              vehicle={vehicle}
              onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyRow icon="car-outline" title={t('customers.noVehicles')} />
      )}
    </Section>
  );
}

export function CustomerAppointments({ customerId }: CustomerSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useListAppointmentsQuery({ customerId, status: 'booked', limit: SHOWN_ROW_COUNT });
  if (!query.currentData?.items.length) return null;
  return (
    <Section title={t('customers.bookings')}>
      <RowGroup>
        {query.currentData.items.map(appointment => (
          <AppointmentRow key={appointment.id} appointment={appointment} hasDate />
        ))}
      </RowGroup>
    </Section>
  );
}

export function CustomerOrders({ customerId }: CustomerSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListWorkOrdersQuery({ customerId, limit: SHOWN_ROW_COUNT });
  const openList = (): void => navigation.navigate('WorkOrders', { customerId });
  return (
    <Section
      title={t('customers.orders')}
      onSeeAll={query.currentData?.next_cursor ? openList : undefined}
    >
      <QueryView query={query} skeleton={<ListSkeleton count={1} />} isCompact>
        {({ items }) =>
          items.length > 0 ? (
            items.map(order => <WorkOrderCard key={order.id} order={order} />)
          ) : (
            <EmptyRow icon="construct-outline" title={t('customers.noOrders')} />
          )
        }
      </QueryView>
    </Section>
  );
}

export function CustomerInvoices({ customerId }: CustomerSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListInvoicesQuery({ customerId, limit: SHOWN_ROW_COUNT });
  const openList = (): void => navigation.navigate('Invoices', { customerId });
  return (
    <Section
      title={t('customers.invoices')}
      onSeeAll={query.currentData?.next_cursor ? openList : undefined}
    >
      <QueryView query={query} skeleton={<ListSkeleton variant="rows" count={1} />} isCompact>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>
              {items.map(invoice => (
                <InvoiceRow key={invoice.id} invoice={invoice} hidesCustomer />
              ))}
              <ListRow
                icon="document-text-outline"
                tone="blue"
                title={t('customers.statement')}
                onPress={() => navigation.navigate('CustomerStatement', { customerId })}
              />
            </RowGroup>
          ) : (
            <EmptyRow icon="receipt-outline" title={t('customers.noInvoices')} />
          )
        }
      </QueryView>
    </Section>
  );
}

function EmptyRow({ icon, title }: { icon: IconName; title: string }): ReactElement {
  return (
    <RowGroup>
      <ListRow icon={icon} tone="gray" title={title} titleTone="secondary" />
    </RowGroup>
  );
}
