import { expect, getButton, getVisibleText, openScreen, openTab, test } from './support';
import { createVehicle } from './support/checkIn';

test('an owner switches to another role and keeps it after a restart', async ({
  workshop,
  openApp,
}) => {
  const page = await openApp(workshop.owner);

  await getButton(page, /^Switch role/).click();
  await getButton(page, 'Storekeeper').click();
  await expect(page.getByRole('tab', { name: 'Stock' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Stock' })).toBeVisible();
});

test("switching workshop shows only that workshop's records", async ({
  workshop,
  createWorkshop,
  openApp,
}) => {
  const otherWorkshop = await createWorkshop({ name: 'Najd Motors' });
  await workshop.owner.post('/customers', { name: 'Maha Saleh' });
  await otherWorkshop.owner.post('/customers', { name: 'Omar Nasser' });
  const { id } = await workshop.owner.post('/memberships', { code: otherWorkshop.code });
  await otherWorkshop.owner.patch(`/memberships/${id}`, { roles: ['reception'] });
  const page = await openApp(workshop.owner);
  await openTab(page, 'Customers');
  await expect(getVisibleText(page, 'Maha Saleh')).toBeVisible();

  await openTab(page, 'Home');
  await getButton(page, /^Switch role/).click();
  await getButton(page, 'Reception').last().click();
  await expect(page.getByRole('tab', { name: 'Bookings' })).toBeVisible();
  await openTab(page, 'Customers');

  await expect(getVisibleText(page, 'Omar Nasser')).toBeVisible();
  await expect(getVisibleText(page, 'Maha Saleh')).toBeHidden();
});

test('an expired access token is refreshed without signing out', async ({
  workshop,
  openApp,
  advanceClock,
}) => {
  await createVehicle(workshop.owner);
  const page = await openApp(await workshop.addMember('accountant'));

  await advanceClock(60 * 60);
  await openScreen(page, 'Customers');

  await expect(getVisibleText(page, 'Faisal Al Harbi')).toBeVisible();
});

test('a request that gets no answer times out with Retry', async ({
  workshop,
  openApp,
  serverUrl,
}) => {
  await createVehicle(workshop.owner);
  const page = await openApp(await workshop.addMember('accountant'));
  await page.route(`${serverUrl}/customers*`, () => {});
  await openScreen(page, 'Customers');
  await expect(getVisibleText(page, /^That took too long/)).toBeVisible({ timeout: 60_000 });

  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'Faisal Al Harbi')).toBeVisible();
});

test('a tap on the backdrop closes a sheet', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await getButton(page, /^Switch role/).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await expect(async () => {
    await page.mouse.click(195, 20);
    await expect(page.getByRole('dialog')).toBeHidden({ timeout: 2000 });
  }).toPass({ timeout: 15_000 });
});
