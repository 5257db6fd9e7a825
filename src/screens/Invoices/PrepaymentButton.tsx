import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useDisclosure, useRecordDisclosure } from '../../components';
import { useFormatters } from '../../hooks';
import { useRecordPrepaymentMutation, type NewPayment } from '../../services/api/generated';
import { isPositive } from './amounts';
import { PaymentSheet } from './PaymentSheet';
import { ReceiptSheet, type Receipt } from './ReceiptSheet';
import { useTaxProfilePrompt } from './useTaxProfilePrompt';

interface PrepaymentButtonProps {
  workOrderId: string;
  /** The largest prepayment. At zero the button is hidden, and an open receipt stays. */
  limit: string;
}

export function PrepaymentButton({ workOrderId, limit }: PrepaymentButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const paymentSheet = useDisclosure();
  const receiptSheet = useRecordDisclosure<Receipt>();
  const { runWithTaxProfile, isRetrying, taxProfileSheet } = useTaxProfilePrompt();
  const [recordPrepayment] = useRecordPrepaymentMutation();

  async function savePrepayment(newPayment: NewPayment, change: string | null): Promise<void> {
    const { payments } = await recordPrepayment({ id: workOrderId, newPayment }).unwrap();
    const [payment] = payments;
    if (payment) receiptSheet.open({ payment, isNew: true, change });
  }

  return (
    <>
      {isPositive(limit) && (
        <Button
          flex
          isCompact
          variant="outline"
          label={t('invoices.billing.takeDeposit')}
          isLoading={isRetrying}
          onPress={paymentSheet.open}
        />
      )}
      <PaymentSheet
        {...paymentSheet.sheetProps}
        title={t('invoices.billing.takeDeposit')}
        amountHint={t('invoices.billing.depositLimit', { amount: formatMoney(limit) })}
        submitLabel={t('invoices.billing.saveDeposit')}
        defaultAmount=""
        limit={{
          amount: limit,
          message: t('errors.prepayment_exceeds_limit', { limit_amount: limit, formatMoney }),
        }}
        onSubmit={(payment, change) => runWithTaxProfile(() => savePrepayment(payment, change))}
      />
      {receiptSheet.record && (
        <ReceiptSheet {...receiptSheet.sheetProps} receipt={receiptSheet.record} />
      )}
      {taxProfileSheet}
    </>
  );
}
