import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../types';

export const onboarding: Translation<typeof english> = {
  welcome: {
    title: 'أهلًا بك في مفتاح',
    subtitle: 'كيف تحب أن تبدأ؟',
    createDescription: 'لديك ورشة؟ أنشئها مجانًا في دقيقة.',
    joinDescription: 'تعمل في ورشة، أو سيارتك لدى إحداها.',
  },
  create: {
    title: 'إنشاء ورشة',
    subtitle: 'يمكنك تعديلها لاحقًا من الإعدادات',
    submit: 'إنشاء الورشة',
    logoFailed: 'تعذّر رفع الشعار. أضفه من بيانات الورشة.',
  },
  created: {
    title: 'ورشتك جاهزة',
    message: 'ادعُ فريقك الآن، أو لاحقًا من صفحة الفريق.',
    open: 'الدخول إلى ورشتي',
  },
  join: {
    title: 'الانضمام برمز',
    heading: 'أدخل الرمز',
    message: 'تحصل عليه من الورشة.',
    code: 'الرمز',
    invalidLength: 'يتكون الرمز من 8 خانات للموظفين أو 6 للعملاء.',
    submit: 'انضمام',
    staffTitle: 'للموظفين: 8 خانات',
    staffDescription: 'يوافق المالك على طلبك ويحدد دورك.',
    customerTitle: 'للعملاء: 6 خانات',
    customerDescription: 'تابع سياراتك وعروض الأسعار والفواتير.',
    success: {
      staff: 'أُرسل طلبك إلى {{name, isolate}}',
      customer: 'تم ربط حسابك مع {{name, isolate}}',
    },
  },
  pending: {
    title: 'بقيت خطوة',
    subtitle: 'وصل طلبك إلى مالك الورشة.',
    status: 'بانتظار الموافقة',
    explanation: 'تُفتح شاشتك الرئيسية تلقائيًا فور أن يحدد المالك دورك.',
    withdraw: 'سحب الطلب',
    withdrawTitle: 'سحب طلب الانضمام إلى {{name, isolate}}؟',
    withdrawMessage: 'يمكنك الطلب مجددًا برمز الورشة.',
    confirmWithdrawal: 'سحب',
  },
};
