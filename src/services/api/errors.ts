import { isAxiosError } from 'axios';
import { DownloadError } from '../../device';
import type { ErrorCode, FieldError } from './generated';

/** Codes of failures that carry no error body from the server. */
export type ClientErrorCode =
  'connection_failed' | 'request_timeout' | 'file_missing' | 'unexpected_error';

/** The one shape in which queries and mutations fail. It is plain JSON, so that it can be stored. */
export interface ApiError {
  /** The HTTP status, or null if no response arrived. */
  status: number | null;
  code: ErrorCode | ClientErrorCode;
  params: Record<string, string>;
  fieldErrors: FieldError[];
}

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

export function createClientError(code: ClientErrorCode, status: number | null = null): ApiError {
  return { status, code, params: {}, fieldErrors: [] };
}

function isApiError(value: unknown): value is ApiError {
  return typeof value === 'object' && value !== null && 'fieldErrors' in value;
}

/** Normalizes anything that a request or `unwrap()` throws. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) return error;
  if (error instanceof DownloadError) {
    return createClientError(error.status ? 'unexpected_error' : 'connection_failed', error.status);
  }
  if (!isAxiosError(error)) return createClientError('unexpected_error');
  if (!error.response) {
    const isTimeout = TIMEOUT_CODES.includes(error.code ?? '');
    return createClientError(isTimeout ? 'request_timeout' : 'connection_failed');
  }
  const { status, data } = error.response;
  if (typeof data?.code !== 'string') return createClientError('unexpected_error', status);
  return {
    status,
    code: data.code,
    params: data.params ?? {},
    fieldErrors: data.field_errors ?? [],
  };
}

export function isConnectionError(error: ApiError): boolean {
  return error.code === 'connection_failed' || error.code === 'request_timeout';
}

/** True if `error` is set and sending the request again would not help. */
export function isRefusal(error: unknown): boolean {
  return Boolean(error) && !isRetryableError(toApiError(error));
}

/** True if the server did not decide on the request, so that sending it again may succeed. */
export function isRetryableError(error: ApiError): boolean {
  if (error.status === null) return isConnectionError(error);
  return error.status >= 500 || [401, 408, 429].includes(error.status);
}
