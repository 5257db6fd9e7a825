import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  EmptyState,
  List,
  ListRow,
  Screen,
  showToast,
  Stack,
  useDisclosure,
} from '../../components';
import { QueryScreen } from '../../components/data';
import { useFormatters } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useGetCustomerStatementQuery,
  useRecordCustomerPaymentMutation,
  type NewPayment,
  type StatementEntry,
} from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { PERIOD_PRESETS } from '../Reports/periods';
import { usePeriodFilter } from '../Reports/usePeriodFilter';
import { isPositive } from './amounts';
import { DOCUMENT_APPEARANCES } from './appearances';
import { describeStatementDocument } from './documents';
import { PaymentSheet } from './PaymentSheet';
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

function StatementEntryRow({ entry }: { entry: StatementEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount, formatDay } = useFormatters();
  const title = t(`invoices.kinds.${entry.kind}`);
  const subtitle = joinDetails(entry.number, formatDay(entry.occurred_at));
  const amount = formatAmount(entry.amount);
  return (
    <ListRow
      {...DOCUMENT_APPEARANCES[entry.kind]}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[title, subtitle, amount].join(', ')}
      hasChevron={false}
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: entry.invoice_id })}
      trailing={
        <Stack gap="none" align="flex-end">
          <AppText variant="bodyStrong">{amount}</AppText>
          <AppText variant="caption" tone="secondary">
            {t('invoices.statement.balanceAfter', { amount: formatAmount(entry.balance) })}
          </AppText>
        </Stack>
      }
    />
  );
}
