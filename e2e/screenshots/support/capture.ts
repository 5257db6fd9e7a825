import path from 'node:path';
import { expect, test, type Page, type Request } from '@playwright/test';
import { PROJECT_ROOT } from '../../../dev/scripts/environment';
import { recordCapturedRoute } from './capturedRoutes';
import { findInaccessibleControls, findOverflowingElements } from './pageChecks';
import { scaleText } from './scaleText';

/** Long enough for a sheet to open, and for a debounced request to start. */
const SETTLE_DELAY_MS = 450;
const MIN_TARGET_SIZE = 44;

const pendingRequests = new WeakMap<Page, Set<Request>>();

export function trackRequests(page: Page) {
  const requests = new Set<Request>();
  pendingRequests.set(page, requests);
  page.on('request', request => {
    if (['xhr', 'image'].includes(request.resourceType())) requests.add(request);
  });
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
}

async function waitUntilIdle(page: Page) {
  const countRequests = () => pendingRequests.get(page)?.size ?? 0;
  do {
    await expect.poll(countRequests, { message: 'pending requests' }).toBe(0);
    await page.waitForTimeout(SETTLE_DELAY_MS);
  } while (countRequests() > 0);
  await page.evaluate(() => document.fonts.ready);
}

/**
 * Saves the page as `build/screenshots/<project>/<name>.png` once its requests have finished.
 * Pass `isLoading` to capture a state in which a request is held back.
 */
export async function capture(page: Page, name: string, { isLoading = false } = {}) {
  await (isLoading ? page.waitForTimeout(SETTLE_DELAY_MS) : waitUntilIdle(page));
  const { name: projectName, metadata } = test.info().project;
  const isResized = await page.evaluate(scaleText, metadata.fontScale ?? 1);
  if (isResized) await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: path.join(PROJECT_ROOT, 'build/screenshots', projectName, `${name}.png`),
    style: '#device-output { display: none }',
  });
  expect.soft(await page.evaluate(findOverflowingElements), `overflow in ${name}`).toEqual([]);
  const inaccessibleControls = await page.evaluate(findInaccessibleControls, MIN_TARGET_SIZE);
  expect.soft(inaccessibleControls, `inaccessible controls in ${name}`).toEqual([]);
  const text = await page.locator('body').innerText();
  expect.soft(text, `unfilled value in ${name}`).not.toMatch(/\{\{|undefined|NaN|Invalid date/);
  await recordCapturedRoute(page, name);
}
