import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { SERVER_URL_KEY, TOKENS_KEY } from '../../dev/preview/storageKeys';
import type { TestUser } from './api';

/** Chromium logs every refusal and dropped connection, which the app handles. A 5xx stays an error. */
const EXPECTED_NETWORK_LOG = /status of 4\d\d|net::ERR_|WebSocket connection to/;

export interface OpenAppOptions {
  language?: 'en' | 'ar';
  /** The link that launches the app, for example `/approvals/<token>`. */
  path?: string;
  /** Replaces the server's address, for example with a proxy's. */
  apiUrl?: string;
  /** Runs before the app loads, for example to intercept requests. */
  prepare?(page: Page): Promise<unknown>;
}

interface AppFixtures {
  /** Opens the app on a new device, signed in as `user`, or signed out for null. */
  openApp(user: TestUser | null, options?: OpenAppOptions): Promise<Page>;
}

function collectErrors(page: Page, errors: string[]) {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !EXPECTED_NETWORK_LOG.test(message.text())) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}

/** The base of both suites. A test fails if any of its pages logs an error. */
export const appTest = base.extend<AppFixtures, { serverUrl: string }>({
  serverUrl: ['', { scope: 'worker' }],

  openApp: async ({ browser, baseURL, locale, serverUrl }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async (user, { language, path = '/', apiUrl = serverUrl, prepare } = {}) => {
      const localStorage = [{ name: SERVER_URL_KEY, value: apiUrl }];
      if (user) localStorage.push({ name: TOKENS_KEY, value: JSON.stringify(await user.signIn()) });
      const context = await browser.newContext({
        locale: language ?? locale,
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: baseURL!, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      collectErrors(page, errors);
      await prepare?.(page);
      await page.goto(path);
      await page.waitForFunction(() => window.miftahNavigation?.isReady() || undefined, null, {
        timeout: 60_000,
      });
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});
