import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, useDisclosure, useRecordDisclosure } from '../../components';
import { ConfirmWriteSheet } from '../../components/data';
import { useAppNavigation } from '../../navigation';
import {
  useDeleteVehicleMutation,
  useTransferVehicleMutation,
  type Vehicle,
} from '../../services/api/generated';
import { formatVehicleTitle } from '../../utils';
import { CustomerPicker, type PickedCustomer } from './CustomerPicker';

interface VehicleSheetProps {
  vehicle: Vehicle;
  isVisible: boolean;
  onClose: () => void;
}

export function VehicleMenu({ vehicle, ...sheetProps }: VehicleSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const transfer = useDisclosure();
  const deletion = useDisclosure();
  const [deleteVehicle] = useDeleteVehicleMutation();
  const hasOrders = Boolean(vehicle.last_visit_at);

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={formatVehicleTitle(vehicle)}

        actions={[
          {
            icon: 'calendar-outline',
            label: t('appointments.book'),
            onPress: () =>
              navigation.navigate('AppointmentForm', {
                customerId: vehicle.customer_id,
                vehicleId: vehicle.id,
              }),
          },
          {
            icon: 'swap-horizontal-outline',
            label: t('customers.transfer.action'),
            onPress: transfer.open,
          },
          {
            icon: 'trash-outline',
            label: t('customers.vehicle.deletion.action'),
            description: hasOrders ? t('customers.vehicle.deletion.blocked') : undefined,
            isDestructive: true,
            isDisabled: hasOrders,
            onPress: deletion.open,
          },
        ]}
      />
      <TransferSheets {...transfer.sheetProps} vehicle={vehicle} />
      <ConfirmWriteSheet
        {...deletion.sheetProps}
        title={t('customers.deletion.title', { name: formatVehicleTitle(vehicle) })}
        message={t('customers.vehicle.deletion.message')}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        successMessage={t('customers.vehicle.deletion.done')}
        onConfirm={async () => {
          await deleteVehicle({ id: vehicle.id }).unwrap();
          navigation.goBack();
        }}
      />
    </>
  );
}

/** Picks the new owner, then confirms. */
function TransferSheets({ vehicle, ...pickerProps }: VehicleSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useRecordDisclosure<PickedCustomer>();
  const [transferVehicle] = useTransferVehicleMutation();
  const newOwner = confirmation.record;

  return (
    <>
      <CustomerPicker
        {...pickerProps}
        title={t('customers.transfer.chooseOwner')}
        excludedId={vehicle.customer_id}
        onSelect={confirmation.open}
      />
      {newOwner && (
        <ConfirmWriteSheet
          {...confirmation.sheetProps}
          title={t('customers.transfer.title', { name: newOwner.name })}
          message={t('customers.transfer.message', {
            vehicle: formatVehicleTitle(vehicle),
            name: vehicle.customer_name,
          })}
          confirmLabel={t('customers.transfer.confirm')}
          successMessage={t('customers.transfer.done')}
          onConfirm={() =>
            transferVehicle({
              id: vehicle.id,
              vehicleTransfer: { customer_id: newOwner.id },
            }).unwrap()
          }
        />
      )}
    </>
  );
}
