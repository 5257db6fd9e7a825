import type { TransferErrorCode } from '../../../services/api/generated';

export const transferErrors = {
  unsupported_file: 'اختر ملف CSV أو Excel.',
} satisfies Record<TransferErrorCode, string>;
