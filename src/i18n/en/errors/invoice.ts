import type { InvoiceErrorCode } from '../../../services/api/generated';

export const invoiceErrors = {
  tax_profile_incomplete: "Add the workshop's tax details before invoicing.",
  buyer_address_incomplete:
    "This customer has a VAT number, so the invoice needs their full address. Add it on the customer's page.",
  order_cancelled: 'This order was cancelled, so there is nothing to bill.',
  already_invoiced: 'This order already has an invoice.',
  nothing_to_invoice: "The customer hasn't approved any work yet.",
  estimate_awaiting_response:
    "An estimate is waiting for the customer's answer. Record the answer or withdraw the estimate first.",
  invoice_total_changed:
    'The order changed, and the total is now {{total_amount, money}}. Check it and issue again.',
  prepayments_exceed_total:
    'The deposits of {{prepaid_amount, money}} are more than the total of {{total_amount, money}}. Void a deposit first.',
  prepayment_exceeds_limit: 'A deposit on this order can be {{limit_amount, money}} at most.',
  prepayment_locked: "Deposits can't change once the order is invoiced. Void the invoice first.",
  invoice_not_voidable: 'This invoice is already void.',
  invoice_not_payable: 'This invoice no longer takes payments.',
  payment_exceeds_balance: 'That is more than the balance of {{balance, money}}.',
  payment_not_reversible: 'This payment was already reversed or refunded.',
} satisfies Record<InvoiceErrorCode, string>;
