import type { Page } from '@playwright/test';
import { checkInNewCustomer, createVehicle, finishCheckIn } from '../support/checkIn';
import { goOffline } from '../support/offline';
import {
  capture,
  expect,
  getButton,
  getField,
  openScreen,
  openTab,
  setOnline,
  test,
} from './support';

async function waitForToastToPass(page: Page, message: string) {
  const toast = page.getByRole('alert').filter({ hasText: message });
  await expect(toast).toBeInViewport();
  await expect(toast).not.toBeInViewport();
}

test('notifications and the role switcher', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('owner'));
  await getButton(page, new RegExp(`^${t('shell.switcher.title')}`)).click();
  await capture(page, 'role-switcher');

  await page.keyboard.press('Escape');
  await openScreen(page, 'Notifications');
  await capture(page, 'notifications');
});

test('empty inbox and a toast', async ({ openApp, workshop, registerUser }) => {
  const applicant = await registerUser();
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Uploads');
  await capture(page, 'uploads-empty');
  await openScreen(page, 'Notifications');
  await capture(page, 'notifications-empty');

  await openScreen(page, 'Uploads');
  await applicant.post('/memberships', { code: workshop.code });
  await expect(page.getByRole('alert')).toBeInViewport();
  await capture(page, 'notification-toast');
});

test('offline and uploads', async ({ openApp, workshop, t }) => {
  const vehicle = await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openTab(page, t('shell.tabs.cars'));
  await openScreen(page, 'CheckIn', { vehicleId: vehicle.id });
  await expect(getField(page, t('checkIn.odometer'))).toBeVisible();
  await goOffline(page, t);
  await finishCheckIn(page, 2, t);
  await waitForToastToPass(page, t('checkIn.outcomes.queued'));
  await checkInNewCustomer(page, 0, t);
  await waitForToastToPass(page, t('checkIn.outcomes.queued'));
  await capture(page, 'offline-cars');
  await openTab(page, t('shell.tabs.home'));
  await capture(page, 'offline-home');
  await openScreen(page, 'Reports');
  await capture(page, 'offline-not-cached');
  await openScreen(page, 'Uploads');
  await capture(page, 'uploads-waiting');

  await workshop.owner.delete(`/customers/${vehicle.customer_id}`);
  await setOnline(page, true);
  await expect(getButton(page, t('inbox.uploads.fix'))).toBeVisible();
  await waitForToastToPass(page, t('inbox.uploads.refusedToast'));
  await capture(page, 'uploads-refused');
  await getButton(page, t('inbox.uploads.discard')).click();
  await capture(page, 'uploads-discard');
});
