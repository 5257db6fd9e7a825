import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openScreen,
  setOnline,
  startCountingTaps,
  test,
  type TestUser,
} from './support';
import {
  addPhotos,
  checkInVehicle,
  createVehicle,
  fillDetails,
  registerVehicle,
} from './support/checkIn';
import { sendEstimate } from './support/estimates';

/** Waits for the workshop's only open order, and returns its detail. */
async function loadOpenOrder(user: TestUser) {
  const listOrders = async () => (await user.get('/work-orders?view=open')).items;
  await expect.poll(listOrders).toHaveLength(1);
  return user.get(`/work-orders/${(await listOrders())[0].id}`);
}

async function tapOutline(page: Page, x: number, y: number) {
  const outline = page.getByTestId('damage-outline');
  const { width, height } = (await outline.boundingBox())!;
  await outline.click({ position: { x: x * width, y: y * height } });
}

async function createReturningVehicle(user: TestUser) {
  const order = await checkInVehicle(user);
  await user.post(`/work-orders/${order.id}/cancel`, { reason: 'Customer left' });
  return order.vehicle_id;
}

test('a check-in with photos and a dent raises the "Checked in" tile by one', async ({
  workshop,
  openApp,
}) => {
  await checkInVehicle(workshop.owner);
  const ownerPage = await openApp(workshop.owner);
  await expect(getButton(ownerPage, 'Checked in, 1')).toBeVisible();
  const page = await openApp(await workshop.addMember('reception'));

  await getButton(page, 'Check in a car').first().click();
  await registerVehicle(page);
  await fillDetails(page, '84,200');
  await tapOutline(page, 0.4, 0.55);
  await page.getByRole('radio', { name: 'Dent' }).click();
  await addPhotos(page, 2);
  await getButton(page, 'Save check-in').click();

  await getButton(ownerPage, 'Checked in, 2').click();
  await expect(getVisibleText(ownerPage, 'Kia Sportage')).toBeVisible();
  const [{ id }] = (await workshop.owner.get('/work-orders?q=907KLA')).items;
  await expect
    .poll(() => workshop.owner.get(`/work-orders/${id}`))
    .toMatchObject({ odometer: 84200, damage_marks: [{ type: 'dent' }], photos: [{}, {}] });
});

test('checking in a returning car takes at most 6 taps', async ({ workshop, openApp }) => {
  await createReturningVehicle(workshop.owner);
  const page = await openApp(await workshop.addMember('reception'));
  const getTapCount = await startCountingTaps(page);

  await getButton(page, 'Check in a car').first().click();
  await page.getByRole('searchbox').click();
  await page.keyboard.type('4821');
  await getButton(page, /^Toyota Camry 2021, 4821 RSD/).click();
  await expect(getField(page, 'Odometer')).toBeFocused();
  await page.keyboard.type('91000');
  await getButton(page, 'Oil change').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Save check-in').click();

  expect(await loadOpenOrder(workshop.owner)).toMatchObject({
    odometer: 91000,
    complaint: 'Oil change',
  });
  expect(await getTapCount()).toBeLessThanOrEqual(6);
});

test('adds a second car to a customer during check-in', async ({ workshop, openApp }) => {
  const { customer_id: customerId } = await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CheckIn', { customerId });

  await getButton(page, 'Change').click();
  await getButton(page, 'New car for Faisal Al Harbi').click();
  await getField(page, 'Plate').fill('77 BTN');
  await getField(page, 'Make').fill('Nissan');
  await getField(page, 'Model').fill('Patrol');
  await getButton(page, 'Next').click();
  await fillDetails(page);
  await getButton(page, 'Save check-in').click();

  expect(await loadOpenOrder(workshop.owner)).toMatchObject({
    customer_id: customerId,
    vehicle: { plate: '77 BTN' },
  });
});

test('saves fuel, promised time, priority and technician', async ({ workshop, openApp }) => {
  await workshop.addMember('technician', 'Yusuf Rahman');
  const rami = await workshop.addMember('technician', 'Rami Haddad');
  const vehicle = await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CheckIn', { vehicleId: vehicle.id });

  await getButton(page, 'More fuel').click();
  await getButton(page, 'Promised time').click();
  await page.getByTestId('date-time-input').fill('2099-01-31T17:00');
  await page.getByTestId('date-time-confirm').click();
  await page.getByRole('radio', { name: 'High' }).click();
  await getButton(page, 'Technician').click();
  await getButton(page, /^Rami Haddad/).click();
  await fillDetails(page);
  await getButton(page, 'Save check-in').click();

  expect(await loadOpenOrder(workshop.owner)).toMatchObject({
    fuel_level: 5,
    promised_at: '2099-01-31T14:00:00Z',
    priority: 1,
    technician_id: rami.membershipId,
  });
});

test('a lower odometer warns and saves', async ({ workshop, openApp }) => {
  const vehicleId = await createReturningVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CheckIn', { vehicleId });

  await getField(page, 'Odometer').fill('48200');
  await expect(getVisibleText(page, /lower than last time/)).toBeVisible();
  await fillDetails(page, '48200');
  await getButton(page, 'Save check-in').click();

  expect((await loadOpenOrder(workshop.owner)).odometer).toBe(48200);
});

test('the refusal of a car with an open order names and opens that order', async ({
  workshop,
  openApp,
}) => {
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CheckIn', { vehicleId: order.vehicle_id });
  await fillDetails(page);

  await getButton(page, 'Save check-in').click();
  await getButton(page, 'Open order #1').click();

  await expect(getVisibleText(page, 'Order #1')).toBeVisible();
});

test('offers work that was declined at an earlier visit', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  await (await sendEstimate(workshop.owner, order.id)).respond([]);
  await workshop.owner.post(`/work-orders/${order.id}/cancel`, { reason: 'Declined' });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CheckIn', { vehicleId: order.vehicle_id });

  await getButton(page, 'Add Wheel alignment').click();

  await expect(getField(page, 'Complaint')).toHaveValue('Wheel alignment');
});

test('saves without photos when the camera permission is denied', async ({ workshop, openApp }) => {
  const vehicle = await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await page.evaluate(() => window.miftahDevice.setPermissionDenied(true));
  await openScreen(page, 'CheckIn', { vehicleId: vehicle.id });
  await fillDetails(page);

  await getButton(page, 'Add photo').click();
  await getButton(page, 'Take a photo').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await getButton(page, 'Save check-in').click();

  expect((await loadOpenOrder(workshop.owner)).photos).toEqual([]);
});

test('a damage mark tapped in Arabic is stored from the left edge', async ({
  workshop,
  openApp,
}) => {
  const vehicle = await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner, { language: 'ar' });
  await openScreen(page, 'CheckIn', { vehicleId: vehicle.id });
  await getField(page, 'العداد').fill('٨٤٢٠٠');
  await getField(page, 'الشكوى').fill('صوت عند الفرملة');
  await getButton(page, 'التالي').click();

  await tapOutline(page, 0.2, 0.6);
  const outline = page.getByTestId('damage-outline');
  const outlineBox = (await outline.boundingBox())!;
  const markBox = (await outline.locator('circle').boundingBox())!;
  await getButton(page, 'حفظ الاستلام').click();

  expect((markBox.x + markBox.width / 2 - outlineBox.x) / outlineBox.width).toBeCloseTo(0.2);
  expect((await loadOpenOrder(workshop.owner)).damage_marks).toMatchObject([
    { view: 'left', x: expect.closeTo(0.2), y: expect.closeTo(0.6) },
  ]);
});

test('a half-finished check-in survives a restart', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CheckIn');
  await registerVehicle(page);
  await fillDetails(page);
  await tapOutline(page, 0.4, 0.55);
  await addPhotos(page, 2);

  await page.reload();
  await openScreen(page, 'CheckIn');
  await getButton(page, 'Save check-in').click();

  await expect
    .poll(() => loadOpenOrder(workshop.owner))
    .toMatchObject({ odometer: 84200, damage_marks: [{}], photos: [{}, {}] });
});

test('a discarded check-in does not come back', async ({ workshop, openApp }) => {
  const vehicle = await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CheckIn', { vehicleId: vehicle.id });
  await getField(page, 'Odometer').fill('84200');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getField(page, 'Odometer')).toBeHidden();
  await openScreen(page, 'CheckIn', { vehicleId: vehicle.id });

  await expect(getField(page, 'Odometer')).toHaveValue('');
});

test('a recent car is found and checked in offline', async ({ workshop, openApp }) => {
  await createVehicle(workshop.owner, { plate: '7356 TNJ' });
  await createVehicle(workshop.owner, { model: 'Yaris' }, { name: 'Omar Nasser' });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CheckIn');
  await expect(getButton(page, /^Toyota Yaris/)).toBeVisible();
  await setOnline(page, false);

  await page.getByRole('searchbox').fill('ح ن ط ٧٣٥٦');
  await expect(getButton(page, /^Toyota Yaris/)).toBeHidden();
  await getButton(page, /^Toyota Camry/).click();
  await fillDetails(page);
  await getButton(page, 'Save check-in').click();
  await expect(getVisibleText(page, /^Saved on this phone/)).toBeVisible();
  await setOnline(page, true);

  expect((await loadOpenOrder(workshop.owner)).vehicle.plate).toBe('7356 TNJ');
});

test('a queued check-in that was refused is fixed with its photos kept', async ({
  workshop,
  openApp,
}) => {
  const vehicle = await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CheckIn', { vehicleId: vehicle.id });
  await fillDetails(page);
  await addPhotos(page, 1);
  await setOnline(page, false);
  await getButton(page, 'Save check-in').click();
  await workshop.owner.delete(`/vehicles/${vehicle.id}`);
  await createVehicle(workshop.owner, { model: 'Yaris' });
  await setOnline(page, true);

  await openScreen(page, 'Uploads');
  await getButton(page, /^Fix/).click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Toyota Yaris/).click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Save check-in').click();

  await expect
    .poll(() => loadOpenOrder(workshop.owner))
    .toMatchObject({ vehicle: { model: 'Yaris' }, photos: [{}] });
});
