import type { EstimateErrorCode } from '../../../services/api/generated';

export const estimateErrors = {
  estimate_expired: 'انتهت صلاحية عرض السعر.',
  estimate_replaced: 'حلّ محلّ هذا العرض عرض سعر أو رابط أحدث.',
  estimate_withdrawn: 'سحبت الورشة عرض السعر هذا.',
  estimate_already_answered: 'تم الرد على عرض السعر هذا من قبل.',
  estimate_already_open: 'لهذا الأمر عرض سعر معلّق. أكمله أو اسحبه أولاً.',
  estimate_blocked_by_invoice: 'صدرت فاتورة لهذا الأمر. ألغِ الفاتورة لتعديل أعماله.',
  estimate_line_not_billable: 'هذا البند غير معتمد أو سبق سحبه.',
  correction_not_allowed: 'يُضاف البند المصحَّح إلى أمر مُسلَّم أُلغيت فاتورته فقط.',
  customer_email_missing: 'لا يوجد بريد إلكتروني لهذا العميل. شارك الرابط بدلاً من ذلك.',
} satisfies Record<EstimateErrorCode, string>;
