import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, type Action } from '../../components';
import { PagedList } from '../../components/data';
import { useSearchText } from '../../hooks';
import { useAppNavigation, useCanOpen, type RouteProps } from '../../navigation';
import { CustomerRow } from './CustomerRow';
import { useCustomerSearch } from './useCustomerSearch';

export function CustomersScreen({ route }: RouteProps<'Customers'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const search = useSearchText(route.params?.searchText);
  const customers = useCustomerSearch(search.q);

  const addAction: Action | undefined = canOpen('CustomerForm')
    ? {
        icon: 'add',
        label: t('customers.add'),
        onPress: () =>
          navigation.navigate('CustomerForm', {
            searchText: customers.items?.length ? undefined : search.q,
          }),
      }
    : undefined;
  const importAction: Action | undefined = canOpen('Import')
    ? {
        label: t('customers.import'),
        onPress: () => navigation.navigate('Import', { kind: 'customers' }),
      }
    : undefined;
  const isEmpty = customers.items?.length === 0 && !search.q;

  return (
    <Screen
      title={t('customers.title')}
      search={{ ...search.field, placeholder: t('customers.searchPlaceholder') }}
      floatingAction={isEmpty ? undefined : addAction}
      isScrollable={false}
    >
      <PagedList
        query={customers}
        variant="rows"
        searchText={search.q}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('customers.emptyTitle')}
            message={t('customers.emptyMessage')}
            action={addAction}
            secondaryAction={importAction}
          />
        }
        renderItem={customer => (
          <CustomerRow
            customer={customer}
            searchText={search.q}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
      />
    </Screen>
  );
}
