import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getVisibleText,
  openScreen,
  openTab,
  setOnline,
  test,
  type TestWorkshop,
} from './support';
import {
  checkInNewCustomer,
  checkInVehicle,
  createVehicle,
  finishCheckIn,
} from './support/checkIn';
import { startLossyProxy } from './support/lossyProxy';
import { goOffline, waitUntilCached } from './support/offline';

async function listOrders({ owner }: TestWorkshop) {
  return (await owner.get('/work-orders')).items;
}

async function reconnectUntilUploaded(page: Page) {
  await openScreen(page, 'Uploads');
  await setOnline(page, true);
  await expect(getVisibleText(page, 'Everything is uploaded')).toBeVisible({ timeout: 90_000 });
}

/** Goes offline, and checks in the stored Camry by finding it among the cached customers. */
async function checkInCamryOffline(page: Page) {
  await waitUntilCached(page, '4821 RSD');
  await goOffline(page);
  await openScreen(page, 'CheckIn');
  await page.getByRole('searchbox').filter({ visible: true }).fill('4821');
  await getButton(page, /^Toyota Camry/).click();
  await finishCheckIn(page);
}

test('an offline check-in with 20 photos arrives once after a reload and lost responses', async ({
  workshop,
  openApp,
  serverUrl,
}) => {
  const proxy = await startLossyProxy(serverUrl);
  const page = await openApp(await workshop.addMember('reception'), { apiUrl: proxy.url });
  await goOffline(page);
  await checkInNewCustomer(page, 20);

  await page.reload();
  await expect(getVisibleText(page, '21 waiting to upload')).toBeVisible();
  await reconnectUntilUploaded(page);

  const orders = await listOrders(workshop);
  expect(orders).toHaveLength(1);
  expect((await workshop.owner.get(`/work-orders/${orders[0].id}`)).photos).toHaveLength(20);
  expect((await workshop.owner.get('/customers')).items).toMatchObject([
    { name: 'Maha Saleh', vehicles: [{ plate: '907 KLA' }] },
  ]);
  expect(new Set(proxy.droppedPaths)).toEqual(
    new Set([
      '/customers',
      '/vehicles',
      '/work-orders',
      '/media',
      `/work-orders/${orders[0].id}/photos`,
    ]),
  );
});

test('opens offline on its cached home', async ({ workshop, openApp }) => {
  await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await waitUntilCached(page, 'getHome');
  await goOffline(page);

  await page.reload();

  await expect(getButton(page, 'Checked in, 1')).toBeVisible();
  await expect(getVisibleText(page, /^Offline · saved at \d\d:\d\d$/)).toBeVisible();
});

test('a screen that was never cached loads by itself on reconnect', async ({
  workshop,
  openApp,
}) => {
  await createVehicle(workshop.owner);
  const page = await openApp(await workshop.addMember('accountant'));
  await goOffline(page);
  await openScreen(page, 'Customers');
  await expect(getVisibleText(page, "You're offline")).toBeVisible();

  await setOnline(page, true);

  await expect(getVisibleText(page, 'Faisal Al Harbi')).toBeVisible();
});

test('a queued car shows as pending in the list of cars', async ({ workshop, openApp }) => {
  await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await checkInCamryOffline(page);

  await openTab(page, 'Cars');

  await expect(getVisibleText(page, 'Toyota Camry 2021')).toBeVisible();
  await expect(getVisibleText(page, 'Uploads when online')).toBeVisible();
});

test('an offline check-in of a car with an open order is kept as a possible duplicate', async ({
  workshop,
  openApp,
}) => {
  const vehicle = await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await checkInCamryOffline(page);
  await checkInVehicle(workshop.owner, { vehicle_id: vehicle.id });

  await reconnectUntilUploaded(page);

  const [lateOrder] = await listOrders(workshop);
  expect(await workshop.owner.get(`/work-orders/${lateOrder.id}`)).toMatchObject({
    is_possible_duplicate: true,
  });
});
