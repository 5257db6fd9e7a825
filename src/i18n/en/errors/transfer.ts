import type { TransferErrorCode } from '../../../services/api/generated';

export const transferErrors = {
  unsupported_file: 'Choose a CSV or Excel file.',
} satisfies Record<TransferErrorCode, string>;
