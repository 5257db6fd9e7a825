import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';
import { getButton, getField, getVisibleText, openScreen, pickPhotos, setOnline } from './app';

const english = i18n.getFixedT('en');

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

/** Completes a check-in from its Details step. */
export async function finishCheckIn(page: Page, photoCount = 0, t: TFunction = english) {
  await getField(page, t('checkIn.odometer')).fill('84200');
  await getField(page, t('checkIn.complaint')).fill('AC not cold');
  await getButton(page, t('common.actions.next')).click();
  if (photoCount > 0) {
    await getButton(page, t('common.photos.add')).click();
    await pickPhotos(getButton(page, t('common.photos.choose')), photoCount);
    await expect(getButton(page, t('common.photos.open', { number: photoCount }))).toBeAttached();
  }
  await getButton(page, t('checkIn.save')).click();
  await expect(getButton(page, t('checkIn.save'))).toBeHidden();
}

export async function checkInNewCustomer(page: Page, photoCount: number, t: TFunction = english) {
  await openScreen(page, 'CheckIn');
  await getButton(page, t('customers.newTitle')).click();
  await getField(page, t('common.labels.name')).fill('Omar Nasser');
  await getField(page, t('customers.vehicle.plate')).fill('77 BTN');
  await getField(page, t('customers.vehicle.make')).fill('Nissan');
  await getField(page, t('customers.vehicle.model')).fill('Patrol');
  await getButton(page, t('common.actions.next')).click();
  await finishCheckIn(page, photoCount, t);
}
