import type { auth as english } from '../en/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof english> = {
  tagline: 'ورشتك، من استلام السيارة حتى السداد.',
  password: 'كلمة المرور',
  forgotPassword: 'نسيت كلمة المرور؟',
  signIn: 'تسجيل الدخول',
  startFree: 'جديد هنا؟ ابدأ مجانًا',
};
