import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, List, Screen, showToast, useDisclosure } from '../../components';
import { QueryScreen } from '../../components/data';
import { useFormatters } from '../../hooks';
import type { RouteProps } from '../../navigation';
import {
  useGetCustomerStatementQuery,
  useRecordCustomerPaymentMutation,
  type NewPayment,
} from '../../services/api/generated';
import { PERIOD_PRESETS } from '../Reports/periods';
import { usePeriodFilter } from '../Reports/usePeriodFilter';
import { isPositive } from './amounts';
import { describeStatementDocument } from './documents';
import { PaymentSheet } from './PaymentSheet';
import { StatementEntryRow } from './StatementEntryRow';
import { StatementSummary } from './StatementSummary';
import { useServerDocument } from './useServerDocument';

export function CustomerStatementScreen({ route }: RouteProps<'CustomerStatement'>): ReactElement {
  const { customerId: id } = route.params;
  const { t } = useTranslation();
  const { formatMoney, getToday } = useFormatters();
  const defaultPeriod = PERIOD_PRESETS.last30Days(getToday());
  const {
    period = defaultPeriod,
    headerAction,
    periodSheets,
  } = usePeriodFilter(defaultPeriod, { isRequired: true });
  const query = useGetCustomerStatementQuery({ id, ...period });
  const [recordCustomerPayment] = useRecordCustomerPaymentMutation();
  const { shareDocument, isPreparing } = useServerDocument();
  const paymentSheet = useDisclosure();

  async function savePayment(newPayment: NewPayment): Promise<void> {
    const { items } = await recordCustomerPayment({ id, newPayment }).unwrap();
    showToast(t('invoices.statement.spread', { count: items.length }));
  }

  return (
    <>
      <QueryScreen title={t('invoices.statement.title')} query={query}>
        {statement => {
          const balance = statement.current_balance;
          const shareAction = {
            icon: 'share-outline' as const,
            label: t('invoices.statement.share'),
            onPress: () => shareDocument(describeStatementDocument(id, statement)),
          };
          const isOwing = isPositive(balance);
          return (
            <Screen
              title={t('invoices.statement.title')}
              subtitle={statement.customer_name}
              actions={
                isOwing
                  ? [headerAction, { ...shareAction, isDisabled: isPreparing }]
                  : [headerAction]
              }
              isScrollable={false}
              footer={
                isOwing ? (
                  <Button
                    icon="card-outline"
                    label={t('invoices.payment.record')}
                    onPress={paymentSheet.open}
                  />
                ) : (
                  <Button {...shareAction} isLoading={isPreparing} />
                )
              }
            >
              <List
                variant="rows"
                items={[...statement.entries].reverse()}
                keyExtractor={entry => entry.number}
                header={<StatementSummary statement={statement} />}
                empty={
                  <EmptyState
                    isCompact
                    icon="calendar-outline"
                    title={t('invoices.statement.emptyTitle')}
                    message={t('invoices.statement.emptyMessage')}
                  />
                }
                renderItem={entry => <StatementEntryRow entry={entry} />}
                onRefresh={query.refetch}
              />
              <PaymentSheet
                {...paymentSheet.sheetProps}
                title={t('invoices.payment.record')}
                subtitle={statement.customer_name}
                amountHint={t('invoices.statement.spreadHint')}
                submitLabel={t('invoices.payment.save')}
                defaultAmount={balance}
                limit={{
                  amount: balance,
                  message: t('errors.payment_exceeds_balance', { balance, formatMoney }),
                }}
                onSubmit={savePayment}
              />
            </Screen>
          );
        }}
      </QueryScreen>
      {periodSheets}
    </>
  );
}
