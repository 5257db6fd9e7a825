import type { AccountErrorCode } from '../../../services/api/generated';

export const accountErrors = {
  invalid_credentials: 'البريد الإلكتروني أو كلمة المرور غير صحيحة.',
  email_taken: 'لهذا البريد حساب مسجّل. سجّل الدخول به.',
  wrong_password: 'هذه ليست كلمة مرورك الحالية.',
  invalid_email_code: 'الرمز غير صحيح أو انتهت صلاحيته. تحقق منه أو اطلب رمزًا جديدًا.',
  invalid_id_token: 'لم يكتمل تسجيل الدخول. ابدأ من جديد.',
  email_confirmation_required: 'أكّد بريدك الإلكتروني لإكمال تسجيل الدخول.',
  email_not_verified: 'أكّد بريدك الإلكتروني أولًا.',
  identity_taken: 'طريقة الدخول هذه مرتبطة بحساب آخر في مفتاح.',
} satisfies Record<AccountErrorCode, string>;
