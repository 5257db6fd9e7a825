import type { InvoiceErrorCode } from '../../../services/api/generated';

export const invoiceErrors = {
  tax_profile_incomplete: "Add the workshop's tax details before invoicing.",
} satisfies Record<InvoiceErrorCode, string>;
