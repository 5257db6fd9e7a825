import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, useDisclosure, type HeaderAction } from '../../components';
import { QueryView } from '../../components/data';
import { useFormatters, useHasRole } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { useGetCustomerQuery } from '../../services/api/generated';
import { CustomerAccountSection } from './CustomerAccountSection';
import {
  CustomerAppointments,
  CustomerInvoices,
  CustomerOrders,
  CustomerVehicles,
} from './customerSections';
import { CustomerMenu } from './CustomerMenu';
import { CustomerProfileCard } from './CustomerProfileCard';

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
            <CustomerOrders customerId={customerId} />
            {hasRole('accountant') && <CustomerInvoices customerId={customerId} />}
            {canEdit && <CustomerAccountSection customer={customer} />}
            <CustomerMenu {...menu.sheetProps} customer={customer} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
