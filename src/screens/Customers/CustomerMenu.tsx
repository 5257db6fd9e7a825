import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, useDisclosure } from '../../components';
import { ConfirmWriteSheet } from '../../components/data';
import { useAppNavigation } from '../../navigation';
import { useDeleteCustomerMutation, type Customer } from '../../services/api/generated';

interface CustomerMenuProps {
  customer: Customer;
  isVisible: boolean;
  onClose: () => void;
}

export function CustomerMenu({ customer, ...sheetProps }: CustomerMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmation = useDisclosure();
  const [deleteCustomer] = useDeleteCustomerMutation();

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={customer.name}

        actions={[
          {
            icon: 'calendar-outline',
            label: t('appointments.book'),
            onPress: () => navigation.navigate('AppointmentForm', { customerId: customer.id }),
          },
          {
            icon: 'trash-outline',
            label: t('customers.deletion.action'),
            description: customer.has_orders ? t('customers.deletion.blocked') : undefined,
            isDestructive: true,
            isDisabled: customer.has_orders,
            onPress: confirmation.open,
          },
        ]}
      />
      <ConfirmWriteSheet
        {...confirmation.sheetProps}
        title={t('customers.deletion.title', { name: customer.name })}
        message={t('customers.deletion.message')}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        successMessage={t('customers.deletion.done')}
        onConfirm={async () => {
          await deleteCustomer({ id: customer.id }).unwrap();
          navigation.goBack();
        }}
      />
    </>
  );
}
