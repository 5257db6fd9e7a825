import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface RecordedRequest {
  /** For example `POST /customers`. */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

/** Maps a route such as `GET /customers` to a response body, or to a function that returns one. */
export type Routes = Record<string, unknown | ((request: RecordedRequest) => unknown)>;

class Failure {
  constructor(
    readonly axiosCode: string,
    readonly response?: { status: number; data: unknown },
  ) {}
}

/** Returns the response that refuses a request. `details` adds `params` or `field_errors`. */
export function buildRefusal(status: number, code: string, details = {}) {
  const data = { code, message: code, params: {}, field_errors: [], ...details };
  return new Failure(AxiosError.ERR_BAD_REQUEST, { status, data });
}

export const CONNECTION_FAILURE = new Failure(AxiosError.ERR_NETWORK);
export const TIMEOUT = new Failure(AxiosError.ECONNABORTED);

function recordRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
  };
}

/** Answers the app's real HTTP client from `routes`, which a test may change. Others get 404. */
export function createFakeServer(routes: Routes) {
  const requests: RecordedRequest[] = [];

  const adapter: AxiosAdapter = async config => {
    const request = recordRequest(config);
    requests.push(request);
    const handler =
      request.route in routes ? routes[request.route] : buildRefusal(404, 'not_found');
    const result = await (typeof handler === 'function' ? handler(request) : handler);
    const envelope = { statusText: '', headers: {}, config };
    if (result instanceof Failure) {
      const response = result.response && { ...envelope, ...result.response };
      throw new AxiosError(request.route, result.axiosCode, config, null, response);
    }
    return { ...envelope, status: 200, data: result };
  };

  const getRequests = (route: string) => requests.filter(request => request.route === route);
  return { adapter, routes, requests, getRequests };
}
