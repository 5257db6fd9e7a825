import { accountLoaded } from '../../src/redux/sessionSlice';
import { createAppRuntime } from '../../src/redux/store';
import type { Role } from '../../src/services/api/generated';
import { TokenStore } from '../../src/services/session/TokenStore';
import { startApp } from '../../src/services/startApp';
import { buildAccount, buildMembership, TEST_TOKENS } from './accounts';
import { createFakeDeviceServices, type FakeDeviceServices } from './fakeDeviceServices';
import { createFakeServer, type Routes } from './fakeServer';
import { FakeWebSocket } from './FakeWebSocket';

export interface TestAppOptions {
  routes?: Routes;
  roles?: Role[];
  /** Replaces the account that `roles` would give. Null starts signed out. */
  account?: object | null;
  /** Pass an earlier app's device to restart on its storage. */
  device?: FakeDeviceServices;
}

const stopFunctions: (() => void)[] = [];

// Timers of the cache, the toasts and the queue would otherwise outlive the test.
beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.install();
});
afterEach(() => {
  stopFunctions.splice(0).forEach(stop => stop());
  jest.clearAllTimers();
});

/** Starts the app's real store and services, without screens, on a fake device and server. */
export async function startTestApp({
  routes,
  roles = ['owner'],
  account = buildAccount({ memberships: [buildMembership(roles)] }),
  device = createFakeDeviceServices(),
}: TestAppOptions = {}) {
  const server = createFakeServer({ 'GET /me': account, ...routes });
  if (account) await new TokenStore(device.secureStorage).saveTokens(TEST_TOKENS);
  const runtime = createAppRuntime({
    deviceServices: device,
    apiBaseUrl: 'https://miftah.test',
    httpAdapter: server.adapter,
  });
  const start = startApp(runtime);
  await jest.advanceTimersByTimeAsync(50);
  const stop = await start;
  stopFunctions.push(stop);
  if (account) runtime.store.dispatch(accountLoaded(account as never));
  return { runtime, store: runtime.store, server, device, stop };
}
