import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { PROJECT_ROOT, findChromium, getPort } from '../../dev/scripts/environment';

/** Returns what the tests and the screenshots share: a built preview, and a phone-sized Chromium. */
export function createBaseConfig(suite: 'e2e' | 'screenshot'): PlaywrightTestConfig {
  const port = getPort(`${suite}Preview`);
  const viteArguments = `dev/preview --outDir ../../build/${suite}-preview --logLevel error`;
  return {
    outputDir: path.join(PROJECT_ROOT, 'test-results', suite),
    workers: Number(process.env.E2E_WORKERS ?? 2),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    // A test that passes only on its retry is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: `http://127.0.0.1:${port}`,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Asia/Riyadh',
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: ['--disable-gpu', '--disable-quic'],
      },
    },
    webServer: {
      command:
        `npx vite build ${viteArguments} --emptyOutDir && ` +
        `npx vite preview ${viteArguments} --host 127.0.0.1 --port ${port}`,
      cwd: PROJECT_ROOT,
      port,
      timeout: 300_000,
    },
  };
}
