import type { CustomerStatement, Invoice, Payment } from '../../services/api/generated';
import type { ServerDocument } from './pdfCache';

export function describeInvoiceDocument(invoice: Invoice, pathPrefix = ''): ServerDocument {
  return {
    url: `${pathPrefix}/invoices/${invoice.id}/document`,
    name: `${invoice.number}.pdf`,
    cacheKey: `invoice-${invoice.id}-${invoice.payments.length}-${invoice.status}`,
  };
}

export function describeReceiptDocument(payment: Payment, pathPrefix = ''): ServerDocument {
  return {
    url: `${pathPrefix}/payments/${payment.id}/document`,
    name: `${payment.receipt_no}.pdf`,
    cacheKey: `receipt-${payment.id}-${payment.undone_by ?? payment.kind}`,
  };
}

export function describeStatementDocument(
  customerId: string,
  { from, to, entries }: CustomerStatement,
): ServerDocument {
  return {
    url: `/customers/${customerId}/statement/document?from=${from}&to=${to}`,
    name: `statement-${from}-${to}.pdf`,
    cacheKey: `statement-${customerId}-${from}-${to}-${entries.length}`,
  };
}
