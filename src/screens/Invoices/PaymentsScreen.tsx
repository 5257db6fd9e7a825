import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterChips, Screen } from '../../components';
import { PagedList } from '../../components/data';
import { useFormatters, usePagedQuery } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { api, type PaymentMethod } from '../../services/api/generated';
import { usePeriodFilter } from '../Reports/usePeriodFilter';
import { ListTotalCard } from './ListTotalCard';
import { listPaymentMethodOptions } from './paymentMethods';
import { PaymentRow } from './PaymentRow';

export function PaymentsScreen({ route }: RouteProps<'Payments'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const periodFilter = usePeriodFilter(route.params);
  const [method, setMethod] = useState<PaymentMethod | 'all'>(route.params?.method ?? 'all');
  const payments = usePagedQuery(api.endpoints.listPayments, {
    ...periodFilter.period,
    method: method === 'all' ? undefined : method,
  });
  const { total_count: count, total_amount: amount } = payments.firstPage ?? {};

  return (
    <Screen
      title={t('invoices.payments.title')}
      subtitle={periodFilter.label ?? t('reports.presets.all')}
      actions={[periodFilter.headerAction]}
      toolbar={
        <FilterChips
          options={[
            { value: 'all' as const, label: t('common.labels.all') },
            ...listPaymentMethodOptions(),
          ]}
          value={method}
          onChange={setMethod}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={payments}
        variant="rows"
        header={
          count && amount ? (
            <ListTotalCard
              label={t('invoices.payments.collected')}
              amount={amount}
              countText={t('invoices.payments.count', { count })}
            />
          ) : undefined
        }
        empty={
          <EmptyState
            icon="cash-outline"
            title={t('invoices.payments.emptyTitle')}
            message={t('invoices.payments.emptyMessage')}
            action={{
              label: t('invoices.payments.openUnpaid'),
              onPress: () => navigation.navigate('Invoices', { filter: 'unpaid' }),
            }}
          />
        }
        renderItem={payment => (
          <PaymentRow
            payment={payment}
            customerName={payment.customer_name}
            formatters={formatters}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: payment.invoice_id })}
          />
        )}
      />
      {periodFilter.periodSheets}
    </Screen>
  );
}
