import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test, type Page } from '@playwright/test';

/** Playwright empties `outputDir` when a run starts. */
const getLogPath = () => path.join(test.info().project.outputDir, 'captured-routes.txt');

const toPascalCase = (name: string) =>
  name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

/**
 * Logs the route that `page` shows. A mode with one screen shows it in the `Main` route, so there
 * `captureName` identifies the screen: `pending-membership` stands for `PendingMembership`.
 */
export async function recordCapturedRoute(page: Page, captureName: string) {
  const routeName = await page.evaluate(() => window.miftahNavigation?.getCurrentRoute()?.name);
  if (!routeName) return;
  const screenName = routeName === 'Main' ? toPascalCase(captureName) : routeName;
  appendFileSync(getLogPath(), `${screenName.replace(/Tab$/, '')}\n`);
}

export function readCapturedRoutes() {
  return readFileSync(getLogPath(), 'utf8').split('\n');
}
