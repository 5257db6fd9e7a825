import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, Section, useRecordDisclosure, type Disclosure } from '../../components';
import { useFormatters } from '../../hooks';
import {
  useRecordPaymentMutation,
  useReversePaymentMutation,
  type Invoice,
  type NewPayment,
  type Payment,
} from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { isPositive } from './amounts';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';
import { ReasonSheet } from './ReasonSheet';
import { ReceiptSheet, type Receipt } from './ReceiptSheet';

interface InvoicePaymentsProps {
  invoice: Invoice;
  paymentSheet: Disclosure;
}

/** An invoice's payments, and the sheets that record, show and reverse one. */
export function InvoicePayments({ invoice, paymentSheet }: InvoicePaymentsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const receiptSheet = useRecordDisclosure<Receipt>();
  const reversalSheet = useRecordDisclosure<Payment>();
  const [recordPayment] = useRecordPaymentMutation();
  const [reversePayment] = useReversePaymentMutation();
  const receipt = receiptSheet.record;
  const reversedPayment = reversalSheet.record;

  const isListed = (payment: Payment): boolean =>
    invoice.payments.some(({ id }) => id === payment.id);
  // Right after a payment the invoice may not be refetched yet, but its receipt knows the balance.
  const balance = (receipt && !isListed(receipt.payment) && receipt.remaining) || invoice.balance;

  async function savePayment(newPayment: NewPayment, change: string | null): Promise<void> {
    const payment = await recordPayment({ id: invoice.id, newPayment }).unwrap();
    // A retry after a timeout can return a payment that the balance already reflects.
    const deduction = isListed(payment) ? 0 : payment.amount;
    const remaining = new Big(balance).minus(deduction).toFixed(invoice.minor_units);
    receiptSheet.open({ payment, isNew: true, change, remaining });
  }

  function renderReceiptAction({ payment, isNew, remaining }: Receipt): ReactElement | false {
    const replaceSheet = (openNext: () => void) => () => {
      receiptSheet.close();
      openNext();
    };
    if (isNew) {
      return (
        isPositive(remaining ?? 0) && (
          <Button
            label={t('invoices.payment.recordRest')}
            onPress={replaceSheet(paymentSheet.open)}
          />
        )
      );
    }
    return (
      payment.kind === 'payment' &&
      !payment.undone_by && (
        <Button
          variant="text"
          icon="arrow-undo-outline"
          label={t('invoices.payment.reverse')}
          onPress={replaceSheet(() => reversalSheet.open(payment))}
        />
      )
    );
  }

  return (
    <>
      {invoice.payments.length > 0 && (
        <Section title={t('invoices.detail.payments')}>
          <RowGroup>
            {invoice.payments.map(payment => (
              <PaymentRow
                key={payment.id}
                payment={payment}
                formatters={formatters}
                onPress={() => receiptSheet.open({ payment })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <PaymentSheet
        {...paymentSheet.sheetProps}
        title={t('invoices.payment.record')}
        subtitle={joinDetails(invoice.number, invoice.customer_name)}
        amountHint={t('invoices.payment.splitHint')}
        submitLabel={t('invoices.payment.save')}
        defaultAmount={balance}
        limit={{
          amount: balance,
          message: t('errors.payment_exceeds_balance', {
            balance,
            formatMoney: formatters.formatMoney,
          }),
        }}
        onSubmit={savePayment}
      />
      {receipt && (
        <ReceiptSheet
          {...receiptSheet.sheetProps}
          receipt={receipt}
          extraAction={renderReceiptAction(receipt)}
        />
      )}
      {reversedPayment && (
        <ReasonSheet
          {...reversalSheet.sheetProps}
          title={t('invoices.payment.reverseTitle', { number: reversedPayment.receipt_no })}
          subtitle={t(
            invoice.kind === 'prepayment'
              ? 'invoices.payment.reverseDepositConsequence'
              : 'invoices.payment.reverseConsequence',
            { amount: formatters.formatMoney(reversedPayment.amount) },
          )}
          submitLabel={t('invoices.payment.reverse')}
          successMessage={t('invoices.payment.reversed')}
          onSubmit={paymentReversalRequest =>
            reversePayment({ id: reversedPayment.id, paymentReversalRequest }).unwrap()
          }
        />
      )}
    </>
  );
}
