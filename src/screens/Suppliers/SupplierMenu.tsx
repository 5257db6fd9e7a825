import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, useDisclosure, type Disclosure } from '../../components';
import { ConfirmWriteSheet } from '../../components/data';
import { useDeviceServices } from '../../device';
import { useSubmit } from '../../hooks';
import { useAppNavigation, useCanOpen } from '../../navigation';
import {
  useArchiveSupplierMutation,
  useRestoreSupplierMutation,
  type Supplier,
} from '../../services/api/generated';
import { SupplierSheet } from './SupplierSheet';

/** What can be done with one supplier, with the sheets that those actions open. */
export function SupplierMenu({
  supplier,
  ...menuProps
}: Disclosure['sheetProps'] & { supplier: Supplier }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const { links } = useDeviceServices();
  const editSheet = useDisclosure();
  const archiveSheet = useDisclosure();
  const [archiveSupplier] = useArchiveSupplierMutation();
  const [restoreSupplier] = useRestoreSupplierMutation();
  const { id, name, phone, is_archived: isArchived } = supplier;
  const restoration = useSubmit(() => restoreSupplier({ id }).unwrap(), {
    successMessage: t('suppliers.restored'),
  });

  return (
    <>
      <ActionSheet
        {...menuProps}
        title={name}
        subtitle={phone ?? undefined}
        actions={[
          !isArchived && {
            icon: 'add',
            label: t('suppliers.orders.new'),
            onPress: () => navigation.navigate('SupplierOrderForm', { supplier: { id, name } }),
          },
          {
            icon: 'cart-outline',
            label: t('suppliers.seeOrders'),
            onPress: () => navigation.navigate('SupplierOrders', { supplier: { id, name } }),
          },
          canOpen('SupplierBills') && {
            icon: 'receipt-outline',
            label: t('suppliers.seeBills'),
            onPress: () => navigation.navigate('SupplierBills', { supplier: { id, name } }),
          },
          phone
            ? {
                icon: 'call-outline',
                label: t('common.actions.call'),
                onPress: () => links.dialPhoneNumber(phone),
              }
            : null,
          { icon: 'create-outline', label: t('suppliers.edit'), onPress: editSheet.open },
          isArchived
            ? {
                icon: 'refresh-outline',
                label: t('suppliers.restore'),
                onPress: restoration.submit,
              }
            : {
                icon: 'archive-outline',
                label: t('suppliers.archive'),
                isDestructive: true,
                onPress: archiveSheet.open,
              },
        ]}
      />
      <SupplierSheet {...editSheet.sheetProps} supplier={supplier} />
      <ConfirmWriteSheet
        {...archiveSheet.sheetProps}
        title={t('suppliers.archiveTitle', { name })}
        message={t('suppliers.archiveMessage')}
        confirmLabel={t('suppliers.archive')}
        isDestructive
        successMessage={t('suppliers.archived')}
        onConfirm={() => archiveSupplier({ id }).unwrap()}
      />
    </>
  );
}
