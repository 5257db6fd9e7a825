import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterChips, Screen, type Action } from '../../components';
import { PagedList } from '../../components/data';
import { useFormatters, usePagedQuery, useSearchText } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { api } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { usePeriodFilter } from '../Reports/usePeriodFilter';
import { InvoiceRow } from './InvoiceRow';
import { ListTotalCard } from './ListTotalCard';
import type { InvoiceListFilter } from './routes';

const STATUS_FILTERS = ['unpaid', 'overdue', 'paid', 'void'] satisfies InvoiceListFilter[];

export function InvoicesScreen({ route }: RouteProps<'Invoices'>): ReactElement {
  const { filter, customerId, dueFrom, dueTo, from, to } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatShortDate } = useFormatters();
  const search = useSearchText(route.params?.searchText);
  const periodFilter = usePeriodFilter({ from, to });
  const [status, setStatus] = useState<InvoiceListFilter | 'all'>(filter ?? 'all');

  // A due date range narrows the status that it was opened with, and no other.
  const dueRange = status === filter ? { dueFrom, dueTo } : {};
  const invoices = usePagedQuery(api.endpoints.listInvoices, {
    ...periodFilter.period,
    ...dueRange,
    status: status === 'all' ? undefined : status,
    customerId,
    q: search.q,
  });
  const showsOpenInvoices = status === 'unpaid' || status === 'overdue';
  const { total_count: count, total_amount: amount } = invoices.firstPage ?? {};

  const addAction: Action = {
    icon: 'add',
    label: t('invoices.list.add'),
    onPress: () => navigation.navigate('WorkOrders', { view: 'ready_to_invoice' }),
  };

  function describeDueRange(): string | undefined {
    const firstDate = dueRange.dueFrom && formatShortDate(dueRange.dueFrom);
    const lastDate = dueRange.dueTo && formatShortDate(dueRange.dueTo);
    if (firstDate && lastDate)
      return t('invoices.list.dueBetween', { from: firstDate, to: lastDate });
    if (firstDate) return t('invoices.list.dueFrom', { from: firstDate });
    return lastDate && t('invoices.list.dueTo', { to: lastDate });
  }

  function renderEmptyState(): ReactElement {
    if (status === 'all' && !periodFilter.period) {
      return (
        <EmptyState
          icon="receipt-outline"
          title={t('invoices.list.emptyTitle')}
          message={t('invoices.list.emptyMessage')}
          action={addAction}
        />
      );
    }
    const variant = showsOpenInvoices ? 'settled' : 'noMatch';
    const showAll = (): void => {
      setStatus('all');
      periodFilter.clearPeriod();
    };
    return (
      <EmptyState
        icon={showsOpenInvoices ? 'checkmark-circle-outline' : 'receipt-outline'}
        tone={showsOpenInvoices ? 'green' : undefined}
        title={t(`invoices.list.${variant}Title`)}
        message={t(`invoices.list.${variant}Message`)}
        action={{ label: t('invoices.list.showAll'), onPress: showAll }}
      />
    );
  }

  const customerName = customerId && invoices.items?.[0]?.customer_name;
  return (
    <Screen
      title={t('invoices.list.title')}
      subtitle={joinDetails(customerName, periodFilter.label, describeDueRange())}
      actions={[periodFilter.headerAction]}
      search={{ ...search.field, placeholder: t('invoices.list.searchPlaceholder') }}
      toolbar={
        <FilterChips
          options={[
            { value: 'all' as const, label: t('common.labels.all') },
            ...STATUS_FILTERS.map(value => ({
              value,
              label: t(`common.invoiceStatuses.${value}`),
            })),
          ]}
          value={status}
          onChange={setStatus}
        />
      }
      floatingAction={invoices.items?.length ? addAction : undefined}
      isScrollable={false}
    >
      <PagedList
        query={invoices}
        variant="rows"
        searchText={search.q}
        header={
          count && amount ? (
            <ListTotalCard
              label={t(`invoices.list.${showsOpenInvoices ? 'outstanding' : 'billed'}`)}
              amount={amount}
              countText={t(`invoices.list.${showsOpenInvoices ? 'openCount' : 'count'}`, { count })}
            />
          ) : undefined
        }
        empty={renderEmptyState()}
        renderItem={invoice => <InvoiceRow invoice={invoice} hidesCustomer={Boolean(customerId)} />}
      />
      {periodFilter.periodSheets}
    </Screen>
  );
}
