import path from 'node:path';
import { PROJECT_ROOT } from '../../dev/scripts/environment';
import { checkInVehicle, createVehicle, registerVehicle } from '../support/checkIn';
import { sendEstimate } from '../support/estimates';
import { capture, getButton, getField, openScreen, test } from './support';

const PHOTO_PATHS = ['white-front', 'white-left', 'white-rear'].map(name =>
  path.join(PROJECT_ROOT, 'dev/server/pictures', `${name}.jpg`),
);

test('check-in search', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('reception'));
  await openScreen(page, 'CheckIn');
  await capture(page, 'check-in-search');

  await page.getByRole('searchbox').filter({ visible: true }).fill('3310 BKD');
  await getButton(page, t('customers.newTitle')).click();
  await capture(page, 'check-in-registration');
});

test('check-in of a returning car', async ({ openApp, workshop, t }) => {
  const { owner } = workshop;
  await workshop.addMember('technician');
  const vehicle = await createVehicle(owner);
  const order = await checkInVehicle(owner, { vehicle_id: vehicle.id, odometer: 76450 });
  await (await sendEstimate(owner, order.id)).respond([]);
  await owner.post(`/work-orders/${order.id}/cancel`, { reason: 'Declined' });

  const page = await openApp(owner);
  await openScreen(page, 'CheckIn', { vehicleId: vehicle.id });
  await getField(page, t('checkIn.odometer')).fill('84200');
  await getButton(page, t('checkIn.topics.oilChange')).click();
  await capture(page, 'check-in-details');
  await page.getByRole('radio', { name: t('workOrders.priorities.high') }).click();
  await getButton(page, t('tasks.technician')).scrollIntoViewIfNeeded();
  await capture(page, 'check-in-plan');

  await getButton(page, t('common.actions.next')).click();
  const outline = page.getByTestId('damage-outline');
  await page.getByRole('radio', { name: t('common.damageTypes.dent') }).click();
  await outline.click({ position: { x: 125, y: 105 } });
  await page.getByRole('radio', { name: t('common.damageTypes.scratch') }).click();
  await outline.click({ position: { x: 270, y: 100 } });
  await getButton(page, /^1 /).click();
  await getField(page, t('common.labels.note')).fill(t('checkIn.damage.notePlaceholder'));
  await capture(page, 'check-in-damage-note');
  await getButton(page, t('common.actions.done')).click();
  await getButton(page, t('common.photos.add')).click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, t('common.photos.choose')).click();
  await (await chooser).setFiles(PHOTO_PATHS);
  await capture(page, 'check-in-condition');

  await page.evaluate(() => window.miftahDevice.setPermissionDenied(true));
  await getButton(page, t('common.photos.add')).click();
  await getButton(page, t('common.photos.take')).click();
  await getButton(page, t('common.actions.openSettings')).scrollIntoViewIfNeeded();
  await capture(page, 'check-in-permission-denied');

  await checkInVehicle(owner, { vehicle_id: vehicle.id });
  await page.reload();
  await openScreen(page, 'CheckIn');
  await getButton(page, t('checkIn.save')).click();
  await capture(page, 'check-in-restored-and-refused');
});

test('first check-in of a workshop', async ({ openApp, workshop, t }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CheckIn');
  await capture(page, 'check-in-empty');

  await registerVehicle(page, t);
  await getButton(page, t('common.actions.next')).click();
  await capture(page, 'check-in-details-errors');
});
