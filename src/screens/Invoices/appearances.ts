import {
  INVOICE_STATUS_APPEARANCES,
  PAYMENT_METHOD_APPEARANCES,
  type Appearance,
} from '../../components';
import { i18n } from '../../i18n';
import type {
  InvoiceKind,
  InvoiceListItem,
  Payment,
  PaymentKind,
} from '../../services/api/generated';

export const DOCUMENT_APPEARANCES = {
  final: { icon: 'receipt-outline', tone: 'blue' },
  prepayment: { icon: 'wallet-outline', tone: 'teal' },
  credit_note: { icon: 'return-down-back-outline', tone: 'violet' },
  payment: { icon: 'cash-outline', tone: 'green' },
  reversal: { icon: 'arrow-undo-outline', tone: 'red' },
  refund: { icon: 'arrow-undo-outline', tone: 'red' },
} satisfies Record<InvoiceKind | PaymentKind, Appearance>;

export function getPaymentAppearance({
  kind,
  method,
}: Pick<Payment, 'kind' | 'method'>): Appearance {
  return kind === 'payment' ? PAYMENT_METHOD_APPEARANCES[method] : DOCUMENT_APPEARANCES[kind];
}

/** Names the status of a final or void invoice, and the kind of any other document. */
export function getDocumentChipProps(
  invoice: Pick<InvoiceListItem, 'kind' | 'status' | 'is_overdue'>,
): Appearance & { label: string } {
  const { kind } = invoice;
  const status = invoice.is_overdue ? 'overdue' : invoice.status;
  return kind === 'final' || status === 'void'
    ? { ...INVOICE_STATUS_APPEARANCES[status], label: i18n.t(`common.invoiceStatuses.${status}`) }
    : { ...DOCUMENT_APPEARANCES[kind], label: i18n.t(`invoices.kinds.${kind}`) };
}
