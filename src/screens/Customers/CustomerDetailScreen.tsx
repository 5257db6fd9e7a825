import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Card,
  RowGroup,
  Screen,
  Section,
  useDisclosure,
  type HeaderAction,
} from '../../components';
import { QueryView } from '../../components/data';
import { useFormatters, useHasRole } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { useGetCustomerQuery, type Customer } from '../../services/api/generated';
import { CustomerAccountSection } from './CustomerAccountSection';
import { CustomerAppointments } from './CustomerActivity';
import { CustomerMenu } from './CustomerMenu';
import { CustomerProfileCard } from './CustomerProfileCard';
import { VehicleRow } from './VehicleRow';

export function CustomerDetailScreen({ route }: RouteProps<'CustomerDetail'>): ReactElement {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const navigation = useAppNavigation();
  const { formatMonth } = useFormatters();
  const hasRole = useHasRole();
  const menu = useDisclosure();
  const query = useGetCustomerQuery({ id: customerId });
  const loadedCustomer = query.currentData;
  const canEdit = hasRole('reception') && loadedCustomer !== undefined;

  const actions: HeaderAction[] = [
    {
      icon: 'create-outline',
      label: t('common.actions.edit'),
      onPress: () => navigation.navigate('CustomerForm', { customerId }),
    },
    { icon: 'ellipsis-horizontal', label: t('common.actions.more'), onPress: menu.open },
  ];

  return (
    <Screen
      title={t('customers.detailTitle')}
      subtitle={
        loadedCustomer && t('customers.since', { month: formatMonth(loadedCustomer.created_at) })
      }
      actions={canEdit ? actions : undefined}
      onRefresh={query.refetch}
      footer={
        canEdit && (
          <Button
            icon="log-in-outline"
            label={t('checkIn.start')}
            onPress={() => navigation.navigate('CheckIn', { customerId })}
          />
        )
      }
    >
      <QueryView query={query}>
        {customer => (
          <>
            <CustomerProfileCard customer={customer} />
            <CustomerVehicles customer={customer} canEdit={canEdit} />
            {canEdit && <CustomerAppointments customerId={customerId} />}
            {canEdit && <CustomerAccountSection customer={customer} />}
            <CustomerMenu {...menu.sheetProps} customer={customer} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function CustomerVehicles({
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
        <Card>
          <EmptyState icon="car-outline" title={t('customers.noVehicles')} isCompact />
        </Card>
      )}
    </Section>
  );
}
