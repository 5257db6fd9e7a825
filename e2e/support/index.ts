import { startDevServer } from '../../dev/scripts/dev-server';
import { getPort } from '../../dev/scripts/environment';
import { callServer, createWorkshop, registerUser, type TestUser, type TestWorkshop } from './api';
import { appTest } from './appFixture';

export { expect } from '@playwright/test';
export { createUniqueEmail, TEST_PASSWORD, type TestUser, type TestWorkshop } from './api';
export * from './app';

interface Fixtures {
  /** A new Saudi workshop with complete tax details and only its owner. */
  workshop: TestWorkshop;
  /** Creates a workshop whose `fields` override those of `workshop`. */
  createWorkshop(fields?: object): Promise<TestWorkshop>;
  /** Registers an account that belongs to no workshop. */
  registerUser(displayName?: string): Promise<TestUser>;
  /** Sets the server's clock ahead of real time until the test ends. */
  advanceClock(offsetSeconds: number): Promise<void>;
  /** Returns the messages that the server has mailed. */
  readMailbox(): Promise<Record<string, string>[]>;
}

export const test = appTest.extend<Fixtures>({
  // Each worker has its own server and database, so a test may move the clock.
  serverUrl: [
    async ({}, use, { parallelIndex }) => {
      const server = await startDevServer({
        port: getPort('e2eServer') + parallelIndex,
        databaseSuffix: `_e2e_${parallelIndex}`,
        flags: ['--reset', '--no-seed'],
      });
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  workshop: async ({ serverUrl }, use) => use(await createWorkshop(serverUrl)),

  createWorkshop: ({ serverUrl }, use) => use(fields => createWorkshop(serverUrl, fields)),

  registerUser: ({ serverUrl }, use) =>
    use((displayName = 'Faisal Al Harbi') => registerUser(serverUrl, displayName)),

  advanceClock: async ({ serverUrl }, use) => {
    const setOffset = async (offsetSeconds: number) => {
      await callServer(`${serverUrl}/dev/clock`, 'POST', { offset_seconds: offsetSeconds });
    };
    await use(setOffset);
    await setOffset(0);
  },

  readMailbox: ({ serverUrl }, use) => use(() => callServer(`${serverUrl}/dev/mailbox/messages`)),
});
