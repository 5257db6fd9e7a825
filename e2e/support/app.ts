import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { DeviceOutput } from '../../dev/preview/device/types';
import type {} from '../../dev/preview/renderApp';
import { i18n } from '../../src/i18n';
import type { AreaParamList } from '../../src/navigation/screens';

/** The default `t` of the helpers that the screenshots also call in Arabic. */
export const english = i18n.getFixedT('en');

/** Matches exact `text` on the shown screen. Screens below it stay in the DOM, hidden. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Matches the text input with this label on the shown screen. */
export function getField(scope: Page | Locator, label: string | RegExp) {
  return scope
    .getByLabel(label, { exact: true })
    .and(scope.locator('input, textarea'))
    .filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Opens a screen above the tabs without the taps that lead to it. */
export async function openScreen<Name extends keyof AreaParamList>(
  page: Page,
  name: Name,
  params?: AreaParamList[Name],
) {
  await page.waitForFunction(
    screenName =>
      window.miftahNavigation?.isReady() &&
      window.miftahNavigation.getRootState()?.routeNames.includes(screenName),
    name,
    { timeout: 30_000 },
  );
  await page.evaluate(route => window.miftahNavigation.navigate(route.name, route.params), {
    name,
    params,
  });
}

export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate(value => window.miftahDevice.setOnline(value), isOnline);
}

/** Waits for the latest share, print, copy or link. `content` is a file's text: a PDF's is HTML. */
export async function waitForOutput(page: Page, action: DeviceOutput['action']) {
  const findOutput = () =>
    page.evaluate(async expectedAction => {
      const output = window.miftahDevice.outputs.findLast(item => item.action === expectedAction);
      const content = output?.file && (await (await fetch(output.file.url)).text());
      return output && { text: output.text, fileName: output.file?.name, content };
    }, action);
  await expect.poll(findOutput, { message: `device output ${action}` }).toBeDefined();
  return (await findOutput())!;
}

/** Draws a gradient PNG. Each `seed` gives another colour. */
export function createPhoto(seed = 0) {
  const png = new PNG({ width: 160, height: 120 });
  for (let index = 0; index < png.width * png.height; index += 1) {
    const [x, y] = [index % png.width, Math.floor(index / png.width)];
    png.data.set([(70 + seed * 47) % 256, 90 + y, 80 + x, 255], index * 4);
  }
  return PNG.sync.write(png);
}

/** Taps `trigger`, and answers the picker that it opens with `files`. */
export async function pickFiles(trigger: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = trigger.page().waitForEvent('filechooser');
  await trigger.click();
  await (await chooser).setFiles(files);
}

export function pickPhotos(trigger: Locator, photoCount = 1) {
  const files = Array.from({ length: photoCount }, (_, index) => ({
    name: `photo-${index}.png`,
    mimeType: 'image/png',
    buffer: createPhoto(index),
  }));
  return pickFiles(trigger, files);
}

/** Counts the taps on `page` from now on, and returns a function that reads the count. */
export async function startCountingTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
