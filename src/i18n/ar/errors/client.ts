import type { ClientErrorCode } from '../../../services/api/errors';

export const clientErrors = {
  connection_failed: 'يلزم اتصال بالإنترنت. تحقق من الاتصال وحاول مجددًا.',
  request_timeout: 'استغرق الطلب وقتًا طويلًا. تحقق من الاتصال وحاول مجددًا.',
  file_missing: 'الملف لم يعد موجودًا على هذا الجوال.',
  unexpected_error: 'حدث خطأ. حاول مجددًا.',
} satisfies Record<ClientErrorCode, string>;
