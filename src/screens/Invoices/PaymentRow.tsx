import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import type { Formatters } from '../../hooks';
import type { Payment } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { getPaymentAppearance } from './appearances';

interface PaymentRowProps {
  payment: Pick<Payment, 'kind' | 'method' | 'amount' | 'receipt_no' | 'received_at' | 'undone_by'>;
  /** The title in a list of several customers' payments. */
  customerName?: string;
  formatters: Formatters;
  onPress(): void;
}

export function PaymentRow({
  payment,
  customerName,
  formatters,
  onPress,
}: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const { kind, method, undone_by: undoneBy } = payment;
  const description = joinDetails(
    kind !== 'payment' && t(`invoices.kinds.${kind}`),
    t(`common.paymentMethods.${method}`),
    undoneBy && undoneBy !== 'payment' && t(`invoices.payment.undone.${undoneBy}`),
  );
  return (
    <ListRow
      {...getPaymentAppearance(payment)}
      title={customerName ?? description}
      subtitle={joinDetails(
        customerName ? description : payment.receipt_no,
        formatters.formatDateTime(payment.received_at),
      )}
      value={formatters.formatAmount(payment.amount)}
      hasChevron={!customerName}
      onPress={onPress}
    />
  );
}
