import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, LicensePlate, ListRow, StatusChip } from '../../components';
import type { CustomerListItem } from '../../services/api/generated';
import { formatPhone, joinDetails } from '../../utils';
import { narrowVehicles } from './customerSearch';

interface CustomerRowProps {
  customer: CustomerListItem;
  /** Selects the plate to show when the customer has several vehicles. */
  searchText?: string;
  onPress: () => void;
}

export function CustomerRow({ customer, searchText, onPress }: CustomerRowProps): ReactElement {
  const { t } = useTranslation();
  const vehicles = narrowVehicles(customer.vehicles, searchText);
  const plate = vehicles.length === 1 ? vehicles[0]?.plate : undefined;
  const countChip = vehicles.length > 0 && (
    <StatusChip
      icon="car-outline"
      label={t('customers.vehicleCount', { count: vehicles.length })}
    />
  );
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={joinDetails(formatPhone(customer.phone) ?? customer.email)}
      trailing={plate ? <LicensePlate plate={plate} /> : countChip}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
