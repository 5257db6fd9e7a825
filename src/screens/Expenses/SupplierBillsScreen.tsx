import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterChips, Screen, type Action } from '../../components';
import { PagedList } from '../../components/data';
import { usePagedQuery } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { api, type SupplierBillStatus } from '../../services/api/generated';
import { ListTotalCard } from '../Invoices/ListTotalCard';
import { SupplierBillCard } from './SupplierBillCard';

const FILTERS = ['unpaid', 'overdue', 'paid'] as const;

export function SupplierBillsScreen({ route }: RouteProps<'SupplierBills'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const supplier = route.params?.supplier;
  const [status, setStatus] = useState<SupplierBillStatus>(route.params?.filter ?? 'unpaid');
  const bills = usePagedQuery(api.endpoints.listSupplierBills, {
    status,
    supplierId: supplier?.id,
  });
  const { total_count: count, total_amount: amount } = bills.firstPage ?? {};

  const addAction: Action = {
    icon: 'add',
    label: t('expenses.bills.add'),
    onPress: () => navigation.navigate('SupplierBillForm', { supplier }),
  };

  return (
    <Screen
      title={t('expenses.bills.title')}
      subtitle={supplier?.name}
      toolbar={
        <FilterChips
          value={status}
          onChange={setStatus}
          options={FILTERS.map(value => ({
            value,
            label: t(`expenses.bills.filters.${value}`),
            count: value === status ? count || undefined : undefined,
          }))}
        />
      }
      floatingAction={bills.items?.length === 0 ? undefined : addAction}
      isScrollable={false}
    >
      <PagedList
        query={bills}
        renderItem={bill => <SupplierBillCard bill={bill} />}
        header={
          count && amount ? (
            <ListTotalCard
              label={t(`expenses.bills.${status === 'overdue' ? 'overdueTotal' : 'unpaidTotal'}`)}
              amount={amount}
              tone={status === 'overdue' ? 'red' : undefined}
            />
          ) : null
        }
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t(`expenses.bills.empty.${status}`)}
            message={t('expenses.bills.emptyMessage')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
