import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, PickerSheet, useDisclosure } from '../../components';
import { QueryError } from '../../components/data';
import { useSearchText } from '../../hooks';
import type { CustomerListItem } from '../../services/api/generated';
import { formatPhone, joinDetails } from '../../utils';
import { NewCustomerSheet } from './NewCustomerSheet';
import { useCustomerSearch } from './useCustomerSearch';

export type PickedCustomer = Pick<CustomerListItem, 'id' | 'name' | 'phone' | 'vehicles'>;

interface CustomerPickerProps {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (customer: PickedCustomer) => void;
  title?: string;
  /** The id of a customer who cannot be chosen. */
  excludedId?: string;
}

/** Searches customers in a sheet, and adds one who is not found. */
export function CustomerPicker({
  onSelect,
  title,
  excludedId,
  ...sheetProps
}: CustomerPickerProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearchText();
  const query = useCustomerSearch(search.q);
  const newCustomerSheet = useDisclosure();
  const customers = query.items?.filter(customer => customer.id !== excludedId) ?? [];
  const hasFailed = !query.items && Boolean(query.error) && !query.isFetching;

  const openNewCustomerSheet = (): void => {
    sheetProps.onClose();
    newCustomerSheet.open();
  };

  return (
    <>
      <PickerSheet
        {...sheetProps}
        title={title ?? t('customers.choose')}
        search={{ ...search.field, placeholder: t('customers.searchPlaceholder') }}
        options={customers.map(({ id, name, phone, vehicles }) => ({
          value: id,
          label: name,
          description: joinDetails(formatPhone(phone), vehicles[0]?.plate),
          leading: <Avatar name={name} />,
        }))}
        isLoading={!query.items && !hasFailed}
        empty={
          hasFailed ? (
            <QueryError error={query.error} onRetry={query.refetch} isCompact />
          ) : undefined
        }
        onEndReached={query.fetchNextPage}
        isLoadingMore={query.isFetchingNextPage}
        action={{ icon: 'add', label: t('customers.add'), onPress: openNewCustomerSheet }}
        onSelect={id => customers.filter(customer => customer.id === id).forEach(onSelect)}
      />
      <NewCustomerSheet
        {...newCustomerSheet.sheetProps}
        searchText={search.field.value}
        onSelect={onSelect}
      />
    </>
  );
}
