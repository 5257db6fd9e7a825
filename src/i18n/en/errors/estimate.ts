import type { EstimateErrorCode } from '../../../services/api/generated';

export const estimateErrors = {
  estimate_expired: 'This estimate has expired.',
  estimate_replaced: 'A newer estimate or link has replaced this one.',
  estimate_withdrawn: 'The workshop has withdrawn this estimate.',
  estimate_already_answered: 'This estimate has already been answered.',
  estimate_already_open: 'This order has an estimate waiting. Finish or withdraw it first.',
  estimate_blocked_by_invoice: 'This order is invoiced. Void the invoice to change its work.',
  estimate_line_not_billable: "That line isn't approved, or it was already withdrawn.",
  correction_not_allowed: 'A corrected line needs a delivered order whose invoice is void.',
  customer_email_missing: 'This customer has no email address. Share the link instead.',
} satisfies Record<EstimateErrorCode, string>;
