import path from 'node:path';
import { expect, test, type Page, type Request } from '@playwright/test';
import { PROJECT_ROOT } from '../../../dev/scripts/environment';

/** Long enough for a sheet to open, and for a debounced request to start. */
const SETTLE_DELAY_MS = 450;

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

/** Runs in the page. Returns the texts and controls that cross a side of the window. */
function findOverflowingElements() {
  const isInHorizontalScroller = (element: Element | null): boolean =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('body [dir="auto"], input, textarea, [role="button"]')]
    .filter(element => {
      const { left, right, width } = element.getBoundingClientRect();
      const isOutside = left < -1 || right > window.innerWidth + 1;
      return width > 0 && isOutside && !isInHorizontalScroller(element.parentElement);
    })
    .map(element => element.textContent || element.getAttribute('aria-label'));
}

/**
 * Saves the page as `build/screenshots/<project>/<name>.png` once its requests have finished.
 * Pass `isLoading` to capture a state in which a request is held back.
 */
export async function capture(page: Page, name: string, { isLoading = false } = {}) {
  await (isLoading ? page.waitForTimeout(SETTLE_DELAY_MS) : waitUntilIdle(page));
  await page.screenshot({
    path: path.join(PROJECT_ROOT, 'build/screenshots', test.info().project.name, `${name}.png`),
    style: '#device-output { display: none }',
  });
  expect.soft(await page.evaluate(findOverflowingElements), `overflow in ${name}`).toEqual([]);
  const text = await page.locator('body').innerText();
  expect.soft(text, `unfilled value in ${name}`).not.toMatch(/\{\{|undefined|NaN|Invalid date/);
}
