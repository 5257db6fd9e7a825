import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, ListRow, Screen, type Action } from '../../components';
import { PagedList } from '../../components/data';
import { usePagedQuery, useSearchText } from '../../hooks';
import { useAppNavigation, useCanOpen } from '../../navigation';
import { api } from '../../services/api/generated';
import { joinDetails } from '../../utils';

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const search = useSearchText();
  const customers = usePagedQuery(api.endpoints.listCustomers, { q: search.q });

  const addAction: Action | undefined = canOpen('CustomerForm')
    ? { icon: 'add', label: t('customers.add'), onPress: () => navigation.navigate('CustomerForm') }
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
          />
        }
        renderItem={({ id: customerId, name, phone, email }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(phone ?? email)}
            onPress={
              canOpen('CustomerDetail')
                ? () => navigation.navigate('CustomerDetail', { customerId })
                : undefined
            }
          />
        )}
      />
    </Screen>
  );
}
