import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, EmptyState, ListRow, RowGroup, Section } from '../../components';
import { PagedList } from '../../components/data';
import { useDeviceServices } from '../../device';
import { useSearchText } from '../../hooks';
import { formatPhone } from '../../utils';
import type { PickedCustomer } from '../Customers/CustomerPicker';
import { narrowVehicles, parseSearchText } from '../Customers/customerSearch';
import { useCustomerSearch } from '../Customers/useCustomerSearch';
import { VehicleRow } from '../Customers/VehicleRow';
import type { StepProps } from './draft';
import { StepScreen } from './StepScreen';

/** Moves the customers whose vehicles are all in the workshop already to the end. */
function sortByAvailability(customers: PickedCustomer[]): PickedCustomer[] {
  const isInWorkshop = ({ vehicles }: PickedCustomer): boolean =>
    vehicles.length > 0 && vehicles.every(vehicle => vehicle.open_work_order);
  return [
    ...customers.filter(customer => !isInWorkshop(customer)),
    ...customers.filter(isInWorkshop),
  ];
}

/** Finds a returning vehicle by one search, or starts the registration of a new one. */
export function SearchStep({ draft, updateDraft, notice }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { crypto } = useDeviceServices();
  const search = useSearchText();
  const customers = useCustomerSearch(search.q);
  const chosenCustomer = search.q ? null : draft.customer;

  function startRegistration(customer: PickedCustomer | null): void {
    const { contact, plate } = parseSearchText(customer ? '' : search.field.value);
    const { registration } = draft;
    updateDraft({
      step: 'registration',
      customer,
      vehicle: null,
      newCustomerId: crypto.generateUuid(),
      newVehicleId: crypto.generateUuid(),
      registration: {
        ...registration,
        ...(Object.values(contact).some(Boolean) && contact),
        vehicle: { ...registration.vehicle, plate: plate || registration.vehicle.plate },
      },
    });
  }

  const renderCustomer = (customer: PickedCustomer): ReactElement => (
    <RowGroup>
      <ListRow
        leading={<Avatar name={customer.name} />}
        title={customer.name}
        subtitle={formatPhone(customer.phone)}
        action={
          <Button
            variant="text"
            isCompact
            icon="add"
            label={t('checkIn.search.newVehicle')}
            accessibilityLabel={t('checkIn.search.newVehicleFor', { name: customer.name })}
            onPress={() => startRegistration(customer)}
          />
        }
      />
      {narrowVehicles(customer.vehicles, search.q).map(vehicle => (
        <VehicleRow
          key={vehicle.id}
          vehicle={vehicle}
          onPress={() => updateDraft({ step: 'details', vehicle })}
        />
      ))}
    </RowGroup>
  );
  const otherCustomers = customers.items?.filter(customer => customer.id !== chosenCustomer?.id);
  const items = search.q ? otherCustomers : otherCustomers && sortByAvailability(otherCustomers);

  return (
    <StepScreen
      name="vehicle"
      search={{ ...search.field, placeholder: t('checkIn.search.placeholder') }}
      isScrollable={false}
      footer={
        <Button
          icon="person-add-outline"
          label={t('customers.newTitle')}
          onPress={() => startRegistration(null)}
        />
      }
    >
      <PagedList<PickedCustomer>
        query={{ ...customers, items: chosenCustomer ? [chosenCustomer, ...(items ?? [])] : items }}
        searchText={search.q}
        header={
          <>
            {notice}
            {!search.q && Boolean(items?.length) && (
              <Section title={t('checkIn.search.recent')} detail={t('checkIn.search.hint')} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="car-outline"
            title={t('checkIn.search.emptyTitle')}
            message={t('checkIn.search.emptyMessage')}
          />
        }
        renderItem={renderCustomer}
      />
    </StepScreen>
  );
}
