import type { AccountErrorCode } from '../../../services/api/generated';

export const accountErrors = {
  invalid_credentials: 'البريد الإلكتروني أو كلمة المرور غير صحيحة.',
  email_taken: 'لهذا البريد حساب مسجّل. سجّل الدخول به.',
} satisfies Record<AccountErrorCode, string>;
