import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';
import { persistStore } from 'redux-persist';
import type { DeviceServices } from '../device';
import { ApiClient } from '../services/api/ApiClient';
import { baseApi } from '../services/api/baseApi';
import { endSession } from '../services/session/session';
import { TokenStore } from '../services/session/TokenStore';
import type { AppServices } from '../services/types';
import type { StartListening } from './listeners';
import { createRootReducer, type RootState } from './rootReducer';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;

export interface AppEnvironment {
  deviceServices: DeviceServices;
  apiBaseUrl: string;
  /** The HTTP transport. Defaults to the platform's. */
  httpAdapter?: AxiosAdapter;
}

export interface AppRuntime {
  store: Store<RootState> & { dispatch: AppDispatch };
  services: AppServices;
  /** Resolves when the persisted slices are in the store. */
  rehydration: Promise<void>;
  startListening: StartListening;
  clearListeners(): void;
}

export function createAppRuntime(environment: AppEnvironment): AppRuntime {
  const { deviceServices, apiBaseUrl, httpAdapter } = environment;
  const tokenStore = new TokenStore(deviceServices.secureStorage);
  const services: AppServices = {
    deviceServices,
    tokenStore,
    apiClient: new ApiClient({
      baseUrl: apiBaseUrl,
      deviceServices,
      tokenStore,
      adapter: httpAdapter,
      onSessionExpired: () => void store.dispatch(endSession()),
    }),
    flushStorage: () => persistor.flush(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, AppServices>({
    extra: services,
  });
  const store: AppRuntime['store'] = configureStore({
    reducer: createRootReducer(deviceServices.storage),
    // The two development checks walk the whole query cache on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  const persistor = persistStore(store);
  const rehydration = new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  const { startListening, clearListeners } = listeners;
  return { store, services, rehydration, startListening, clearListeners };
}
