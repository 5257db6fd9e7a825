import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../../src/i18n';
import type { Role } from '../../../src/services/api/generated';
import { callServer, createWorkshop, registerUser, TestUser } from '../../support/api';
import type { TestWorkshop } from '../../support/api';
import { appTest } from '../../support/appFixture';
import { trackRequests } from './capture';

export { expect } from '@playwright/test';
export * from '../../support/app';
export { capture } from './capture';

const SAFE_AREA_INSETS = { top: 44, bottom: 16 };

interface Fixtures {
  /** Translates a key into the project's language, for locators. */
  t: TFunction;
  /** Returns the seeded workshop's login for `role`. All screenshots share that workshop. */
  getSeededUser(role: Role | 'customer'): Promise<TestUser>;
  /** A new workshop, for empty states and for flows that change data. */
  workshop: TestWorkshop;
  registerUser(displayName?: string): Promise<TestUser>;
}

async function preparePhone(page: Page) {
  trackRequests(page);
  await page.clock.setSystemTime(Date.now() + Number(process.env.SCREENSHOT_CLOCK_OFFSET_MS));
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

export const test = appTest.extend<Fixtures>({
  serverUrl: [({}, use) => use(process.env.SCREENSHOT_SERVER_URL!), { scope: 'worker' }],

  openApp: ({ openApp }, use) =>
    use((user, options) =>
      openApp(user, {
        ...options,
        prepare: page => preparePhone(page).then(() => options?.prepare?.(page)),
      }),
    ),

  t: ({ locale }, use) => use(i18n.getFixedT(locale === 'ar' ? 'ar' : 'en')),

  getSeededUser: ({ serverUrl }, use) =>
    use(async role => {
      const accounts = await callServer(`${serverUrl}/dev/accounts`);
      const { email, password } = accounts.find(account => account.role === role);
      return new TestUser(serverUrl, email, password).loadAccount();
    }),

  workshop: async ({ serverUrl }, use) => use(await createWorkshop(serverUrl)),

  registerUser: ({ serverUrl }, use) =>
    use((displayName = 'Faisal Al Harbi') => registerUser(serverUrl, displayName)),
});
