import type { auth as english } from '../en/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof english> = {
  tagline: 'ورشتك، من استلام السيارة حتى السداد.',
  approvalPrompt: 'سجّل الدخول أو أنشئ حسابًا لمراجعة عرض السعر.',
  yourName: 'اسمك',
  password: 'كلمة المرور',
  newPassword: 'كلمة المرور الجديدة',
  passwordHint: '8 أحرف على الأقل.',
  passwordChanged: 'تم حفظ كلمة المرور',
  forgotPassword: 'نسيت كلمة المرور؟',
  signIn: 'تسجيل الدخول',
  or: 'أو',
  newHere: 'ليس لديك حساب؟',
  startFree: 'ابدأ مجانًا',
  privacyPolicy: 'سياسة الخصوصية',
  providers: {
    google: 'Google',
    apple: 'Apple',
  },
  continueWith: {
    google: 'المتابعة باستخدام Google',
    apple: 'المتابعة باستخدام Apple',
  },
  register: {
    subtitle: 'حساب واحد للمالك والموظف والعميل.',
    submit: 'إنشاء الحساب',
    hasAccount: 'لديك حساب؟',
  },
  code: {
    label: 'الرمز',
    send: 'إرسال الرمز',
    resend: 'إرسال رمز جديد',
    resent: 'أرسلنا رمزًا جديدًا.',
    invalidLength: 'أدخل الأرقام الثمانية الواردة في الرسالة.',
    emailTitle: 'سنرسل إليك رمزًا بالبريد',
    checkTitle: 'تحقق من بريدك',
    sentTo: 'أرسلنا رمزًا من 8 أرقام إلى {{email, isolate}}، وهو صالح لمدة 15 دقيقة.',
  },
  reset: {
    title: 'إعادة تعيين كلمة المرور',
    emailMessage: 'أدخل البريد الذي تسجّل الدخول به.',
    codeMessage:
      'إن كان للبريد {{email, isolate}} حساب فقد أرسلنا إليه رمزًا من 8 أرقام، صالحًا لمدة 15 دقيقة.',
    submit: 'حفظ كلمة المرور',
  },
  confirm: {
    title: 'تأكيد بريدك',
    existingAccount: 'لهذا البريد حساب في مفتاح. أكّد أنه بريدك لتدخل إليه.',
    noEmail: 'لم يتضمن تسجيل دخولك بريدًا إلكترونيًا. أدخل البريد الذي تريد استخدامه في مفتاح.',
  },
};
