import type { InvoiceErrorCode } from '../../../services/api/generated';

export const invoiceErrors = {
  tax_profile_incomplete: 'أضف البيانات الضريبية للورشة قبل إصدار الفاتورة.',
} satisfies Record<InvoiceErrorCode, string>;
