import type { ClientErrorCode } from '../../../services/api/errors';

export const clientErrors = {
  connection_failed: 'Connection needed. Check your internet and try again.',
  request_timeout: 'That took too long. Check your connection and try again.',
  file_missing: 'The file is no longer on this phone.',
  unexpected_error: 'Something went wrong. Try again.',
} satisfies Record<ClientErrorCode, string>;
