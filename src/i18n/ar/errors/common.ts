import type { CommonErrorCode } from '../../../services/api/generated';

export const commonErrors = {
  unauthorized: 'انتهت جلستك. سجّل الدخول من جديد.',
  forbidden: 'دورك لا يسمح بهذا الإجراء. راجع مالك الورشة.',
  membership_inactive: 'لم تعد عضوًا في هذه الورشة.',
  not_found: 'لم نجد هذا السجل. ربما حُذف.',
  validation_failed: 'بعض البيانات تحتاج إلى تصحيح. راجعها وحاول مجددًا.',
  payload_too_large: 'الحجم أكبر من المسموح. الحد الأقصى {{max_mib}} ميغابايت.',
  unsupported_media_type: 'نوع الملف غير مدعوم.',
  image_too_large: 'الصورة كبيرة جدًا. اختر صورة أصغر.',
  media_quota_exceeded: 'امتلأت مساحة صور الورشة.',
  idempotency_key_reused: 'أُرسل هذا الطلب سابقًا ببيانات أخرى. تحقق قبل إعادة إرساله.',
  rate_limited: 'محاولات كثيرة. انتظر قليلًا ثم حاول مجددًا.',
  service_unavailable: 'مفتاح غير متاح مؤقتًا. حاول بعد قليل.',
  internal_error: 'حدث خطأ من جهتنا. حاول مجددًا.',
} satisfies Record<CommonErrorCode, string>;
