import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { english, getVisibleText, setOnline } from './app';

/** Waits until the stored cache holds `text`, so that a reload finds it. */
export function waitUntilCached(page: Page, text: string) {
  return page.waitForFunction(
    expected => localStorage.getItem('persist:cache')?.includes(expected),
    text,
  );
}

export async function goOffline(page: Page, t: TFunction = english) {
  await setOnline(page, false);
  await expect(getVisibleText(page, new RegExp(`^${t('common.states.offline')}`))).toBeVisible();
}
