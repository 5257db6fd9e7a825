import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import type { DeviceServices, StoredFile } from '../../device';
import type { Tokens, TokenStore } from '../session/TokenStore';
import { createClientError, isConnectionError, isRetryableError, toApiError } from './errors';
import { IdempotencyKeys } from './idempotencyKeys';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string | undefined>;
  /** Makes the request multipart: this file as `file`, and the entries of `body` as text fields. */
  file?: StoredFile;
  /** Replaces the automatic key of a POST. */
  idempotencyKey?: string;
}

export interface FileDownload extends Pick<ApiRequest, 'url' | 'params'> {
  name: string;
  mimeType: string;
}

export interface ApiClientOptions {
  baseUrl: string;
  deviceServices: DeviceServices;
  tokenStore: TokenStore;
  onSessionExpired: () => void;
  /** The transport. Defaults to the platform's. */
  adapter?: AxiosAdapter;
}

function isUnauthorized(error: unknown): boolean {
  return toApiError(error).status === 401;
}

/** Sends authenticated requests. Every method rejects with an `ApiError`. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly idempotencyKeys: IdempotencyKeys;
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly options: ApiClientOptions) {
    this.http = axios.create({
      baseURL: options.baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      adapter: options.adapter,
      paramsSerializer: { indexes: null },
    });
    this.idempotencyKeys = new IdempotencyKeys(() => options.deviceServices.crypto.generateUuid());
  }

  /** Resolves a path from a response, such as a photo's, against the server's address. */
  resolveUrl(path: string): string {
    return this.http.getUri({ url: path });
  }

  private getAuthHeaders(workshopId: string | null): Record<string, string> {
    const tokens = this.options.tokenStore.getTokens();
    return {
      ...(tokens && { Authorization: `Bearer ${tokens.access_token}` }),
      ...(workshopId && { 'X-Workshop-Id': workshopId }),
    };
  }

  async sendRequest(request: ApiRequest, workshopId: string | null): Promise<unknown> {
    const fingerprint = JSON.stringify([workshopId, request]);
    const needsKey = request.method === 'POST' && !request.file;
    const idempotencyKey = needsKey
      ? (request.idempotencyKey ?? this.idempotencyKeys.acquireKey(fingerprint))
      : undefined;
    try {
      const data = await this.retryAfterRefresh(() =>
        this.sendOnce({ ...request, idempotencyKey }, workshopId),
      );
      this.idempotencyKeys.releaseKey(fingerprint);
      return data;
    } catch (cause) {
      const error = toApiError(cause);
      if (!isRetryableError(error)) this.idempotencyKeys.releaseKey(fingerprint);
      if (isConnectionError(error)) void this.options.deviceServices.network.refreshReachability();
      throw error;
    }
  }

  async downloadFile(download: FileDownload, workshopId: string | null): Promise<StoredFile> {
    const { url, params, name, mimeType } = download;
    try {
      return await this.retryAfterRefresh(() =>
        this.options.deviceServices.files.downloadFile({
          url: this.http.getUri({ url, params }),
          headers: this.getAuthHeaders(workshopId),
          name,
          mimeType,
        }),
      );
    } catch (error) {
      throw toApiError(error);
    }
  }

  /** Concurrent callers share one request. Only a 401 from that request ends the session. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.requestNewTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async requestNewTokens(): Promise<void> {
    const { tokenStore, onSessionExpired } = this.options;
    const tokens = tokenStore.getTokens();
    if (!tokens) return;
    // The user may sign out, and another may sign in, before the response arrives.
    const isSameSession = (): boolean => tokenStore.getTokens() === tokens;
    try {
      const body = { refresh_token: tokens.refresh_token };
      const response = await this.http.post<Tokens>('/auth/refresh', body);
      if (isSameSession()) await tokenStore.saveTokens(response.data);
    } catch (error) {
      if (isUnauthorized(error) && isSameSession()) onSessionExpired();
      throw toApiError(error);
    }
  }

  private async retryAfterRefresh<Result>(send: () => Promise<Result>): Promise<Result> {
    const { tokenStore } = this.options;
    const sentTokens = tokenStore.getTokens();
    const sessionId = tokenStore.getSessionId();
    try {
      return await send();
    } catch (error) {
      if (!sentTokens || !isUnauthorized(error)) throw error;
      if (tokenStore.getTokens() === sentTokens) await this.refreshTokens();
      if (tokenStore.getSessionId() !== sessionId) throw error;
      return send();
    }
  }

  private async sendOnce(request: ApiRequest, workshopId: string | null): Promise<unknown> {
    const response = await this.http.request({
      url: request.url,
      method: request.method,
      params: request.params,
      headers: {
        ...this.getAuthHeaders(workshopId),
        ...request.headers,
        'Idempotency-Key': request.idempotencyKey,
        ...(request.file && { 'Content-Type': 'multipart/form-data' }),
      },
      data: request.file ? await this.buildFormData(request.body, request.file) : request.body,
      timeout: request.file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    });
    return response.data;
  }

  private async buildFormData(fields: unknown, file: StoredFile): Promise<FormData> {
    const formData = new FormData();
    Object.entries(fields ?? {}).forEach(([name, value]) => formData.append(name, String(value)));
    try {
      await this.options.deviceServices.files.appendToFormData(formData, 'file', file);
    } catch {
      throw createClientError('file_missing');
    }
    return formData;
  }
}
