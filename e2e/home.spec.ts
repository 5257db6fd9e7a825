import { expect, getButton, getVisibleText, openTab, test } from './support';
import { checkInVehicle, createVehicle } from './support/checkIn';
import { createPaidInvoice } from './support/invoices';
import { createReadyOrder } from './support/workOrders';

test('shows a new owner the getting-started list until the first check-in', async ({
  workshop,
  openApp,
}) => {
  const page = await openApp(workshop.owner);
  await expect(getButton(page, /^Check in your first car/)).toBeVisible();

  await checkInVehicle(workshop.owner);

  await expect(getButton(page, 'Checked in, 1')).toBeVisible();
  await expect(getVisibleText(page, 'Get started')).toBeHidden();
});

test("opens only the cars of a stage from the owner's tile", async ({ workshop, openApp }) => {
  await createReadyOrder(workshop.owner);
  const vehicle = await createVehicle(workshop.owner, {
    make: 'Kia',
    model: 'Rio',
    plate: '907 KLA',
  });
  await checkInVehicle(workshop.owner, { vehicle_id: vehicle.id });
  const page = await openApp(workshop.owner);

  await getButton(page, 'Checked in, 1').click();

  await expect(getVisibleText(page, 'Kia Rio 2021')).toBeVisible();
  await expect(getVisibleText(page, 'Toyota Camry 2021')).toBeHidden();
});

test("opens the unpaid invoices from the owner's header", async ({ workshop, openApp }) => {
  await createPaidInvoice(workshop.owner, '230');
  await createPaidInvoice(workshop.owner, '30');
  const page = await openApp(workshop.owner);

  await getButton(page, 'Unpaid, 200.00').click();

  await expect(getVisibleText(page, /INV-000002/)).toBeVisible();
  await expect(getVisibleText(page, /INV-000001/)).toBeHidden();
});

test('opens a join request from "Needs attention"', async ({ workshop, openApp, registerUser }) => {
  await (await registerUser('Rami Haddad')).post('/memberships', { code: workshop.code });
  const page = await openApp(workshop.owner);

  await getButton(page, /^1 request to join/).click();

  await expect(getVisibleText(page, 'Rami Haddad')).toBeVisible();
});

test('opens the tax settings when Saudi tax details are missing', async ({
  createWorkshop,
  openApp,
}) => {
  const { owner } = await createWorkshop({ tax_number: null });
  await checkInVehicle(owner);
  const page = await openApp(owner);

  await getButton(page, /^Tax details are missing/).click();

  await expect(
    page
      .getByLabel(/number/i)
      .filter({ visible: true })
      .first(),
  ).toBeEditable();
});

test("starts a check-in from an appointment on reception's home", async ({ workshop, openApp }) => {
  const vehicle = await createVehicle(workshop.owner);
  await workshop.owner.post('/appointments', {
    customer_id: vehicle.customer_id,
    vehicle_id: vehicle.id,
    starts_at: new Date().toISOString(),
  });
  const page = await openApp(await workshop.addMember('reception'));
  await expect(getButton(page, 'Booked today, 1')).toBeVisible();

  await getButton(page, /^Check in(?! a car)/).click();

  await expect(page.getByLabel(/^Odometer/).filter({ visible: true })).toBeVisible();
});

test("issues a requested part from the storekeeper's home", async ({ workshop, openApp }) => {
  const { owner } = workshop;
  const stock = { on_hand: '6', min_level: '5', cost: '18', price: '35' };
  const part = await owner.post('/parts', { sku: 'OF-1', name: 'Oil filter', ...stock });
  const order = await checkInVehicle(owner);
  await owner.post('/part-requests', { work_order_id: order.id, part_id: part.id, qty: '2' });
  const page = await openApp(await workshop.addMember('storekeeper'));

  await getButton(page, /^Issue/).click();

  await expect(getButton(page, 'Requested, 0')).toBeVisible();
  await expect(getButton(page, 'Low stock, 1')).toBeVisible();
});

test("opens today's cash payments from the accountant's header", async ({ workshop, openApp }) => {
  await createPaidInvoice(workshop.owner, '30');
  const page = await openApp(await workshop.addMember('accountant'));

  await getButton(page, 'Cash, 30.00').click();

  await expect(getButton(page, /^Faisal Al Harbi, .*Cash.*, 30\.00$/)).toBeVisible();
});

test('opens the cars to invoice from "To follow up"', async ({ workshop, openApp }) => {
  await createReadyOrder(workshop.owner);
  const page = await openApp(await workshop.addMember('accountant'));

  await getButton(page, '1 car ready to invoice, SAR 230.00').click();

  await expect(getVisibleText(page, 'Toyota Camry 2021')).toBeVisible();
});

test("reaches reports from the owner's Money tab", async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openTab(page, 'Money');

  await getButton(page, /^Reports/).click();

  await expect(getButton(page, 'Revenue, SAR 0.00')).toBeVisible();
});

test('loads a home with one request', async ({ workshop, openApp }) => {
  await createPaidInvoice(workshop.owner, '30');
  const paths = new Set<string>();
  const page = await openApp(workshop.owner, {
    prepare: async newPage =>
      newPage.on('request', request => {
        if (request.resourceType() === 'xhr') paths.add(new URL(request.url()).pathname);
      }),
  });

  await expect(getButton(page, 'Collected today, SAR 30.00')).toBeVisible();

  expect([...paths].filter(path => /home|invoices|payments|work-orders/.test(path))).toEqual([
    '/home',
  ]);
});
