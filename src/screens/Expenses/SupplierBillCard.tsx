import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, PressableScale, Row, StatusChip, Summary } from '../../components';
import { sizes } from '../../constants';
import { useFormatters, useSubmit } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import {
  usePaySupplierBillMutation,
  useReopenSupplierBillMutation,
  type SupplierBill,
} from '../../services/api/generated';
import { getDaysFromToday, joinDetails } from '../../utils';
import { formatOrderNumber } from '../Suppliers/supplierOrderState';

const DUE_SOON_DAY_COUNT = 7;
const STATUS_TONES = { unpaid: 'amber', overdue: 'red', paid: 'green' } as const;

function DueChip({ bill }: { bill: SupplierBill }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, timeZone } = useFormatters();
  const dayCount = getDaysFromToday(bill.due_date, timeZone);

  if (bill.paid_at) {
    return (
      <StatusChip
        tone="green"
        icon="checkmark"
        label={t('expenses.bills.paidOn', { date: formatShortDate(bill.paid_at) })}
      />
    );
  }
  if (bill.status === 'overdue') {
    return (
      <StatusChip
        tone="red"
        icon="alert-circle-outline"
        label={t('expenses.bills.overdue', { count: Math.max(-dayCount, 1) })}
      />
    );
  }
  return (
    <StatusChip
      tone={dayCount <= DUE_SOON_DAY_COUNT ? 'amber' : 'gray'}
      icon="calendar-outline"
      label={
        dayCount === 0
          ? t('expenses.bills.dueToday')
          : t('expenses.bills.dueOn', { date: formatShortDate(bill.due_date) })
      }
    />
  );
}

function PaymentButton({ bill: { id, paid_at: paidAt } }: { bill: SupplierBill }): ReactElement {
  const { t } = useTranslation();
  const [payBill] = usePaySupplierBillMutation();
  const [reopenBill] = useReopenSupplierBillMutation();
  const { submit, isSubmitting } = useSubmit(
    () => (paidAt ? reopenBill : payBill)({ id }).unwrap(),
    {
      successMessage: t(paidAt ? 'expenses.bills.reopened' : 'expenses.bills.markedPaid'),
    },
  );
  return (
    <Button
      isCompact
      variant={paidAt ? 'outline' : 'tinted'}
      icon={paidAt ? 'arrow-undo-outline' : 'checkmark'}
      label={t(paidAt ? 'expenses.bills.reopen' : 'expenses.bills.markPaid')}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}

/** A bill with its due state and payment button. An unpaid one opens its form. */
export function SupplierBillCard({ bill }: { bill: SupplierBill }): ReactElement {
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatters();
  const orderNumber = bill.supplier_order_number;
  const subtitle = joinDetails(bill.reference, orderNumber ? formatOrderNumber(orderNumber) : null);
  const amount = formatAmount(bill.amount);
  const summary = (
    <Summary
      icon="business-outline"
      tone={STATUS_TONES[bill.status]}
      title={bill.supplier_name}
      subtitle={subtitle}
      value={amount}
    />
  );

  return (
    <Card>
      {bill.paid_at ? (
        summary
      ) : (
        <PressableScale
          accessibilityLabel={[bill.supplier_name, subtitle, amount].join(', ')}
          onPress={() => navigation.navigate('SupplierBillForm', { supplierBillId: bill.id })}
          style={styles.target}
        >
          {summary}
        </PressableScale>
      )}
      <Row justify="space-between" wrap>
        <DueChip bill={bill} />
        <PaymentButton key={bill.id} bill={bill} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
