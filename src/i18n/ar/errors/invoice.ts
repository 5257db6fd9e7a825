import type { InvoiceErrorCode } from '../../../services/api/generated';

export const invoiceErrors = {
  tax_profile_incomplete: 'أضف البيانات الضريبية للورشة قبل إصدار الفاتورة.',
  buyer_address_incomplete:
    'لهذا العميل رقم ضريبي، فتحتاج الفاتورة إلى عنوانه كاملًا. أضفه من صفحة العميل.',
  order_cancelled: 'أمر العمل هذا ملغى، فلا يوجد ما تصدر به فاتورة.',
  already_invoiced: 'صدرت فاتورة لأمر العمل هذا من قبل.',
  nothing_to_invoice: 'لم يوافق العميل على أي عمل بعد.',
  estimate_awaiting_response: 'يوجد عرض سعر بانتظار رد العميل. سجّل رده أو اسحب العرض أولًا.',
  invoice_total_changed:
    'تغيّر أمر العمل وأصبح الإجمالي {{total_amount, money}}. راجعه ثم أصدر الفاتورة.',
  prepayments_exceed_total:
    'العربون {{prepaid_amount, money}} أكبر من الإجمالي {{total_amount, money}}. ألغِ عربونًا أولًا.',
  prepayment_exceeds_limit: 'أقصى عربون لأمر العمل هذا {{limit_amount, money}}.',
  prepayment_locked: 'لا يمكن تغيير العربون بعد إصدار الفاتورة. ألغِ الفاتورة أولًا.',
  invoice_not_voidable: 'هذه الفاتورة ملغاة من قبل.',
  invoice_not_payable: 'لم تعد هذه الفاتورة تقبل دفعات.',
  payment_exceeds_balance: 'المبلغ أكبر من المتبقي وهو {{balance, money}}.',
  payment_not_reversible: 'سبق إلغاء هذه الدفعة أو ردّها.',
} satisfies Record<InvoiceErrorCode, string>;
