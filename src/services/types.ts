import type { DeviceServices } from '../device';
import type { ApiClient } from './api/ApiClient';
import type { TokenStore } from './session/TokenStore';

/** The extra argument of every thunk, listener and query. */
export interface AppServices {
  apiClient: ApiClient;
  deviceServices: DeviceServices;
  tokenStore: TokenStore;
  /** Resolves when the persisted slices are written to storage. */
  flushStorage(): Promise<void>;
}
