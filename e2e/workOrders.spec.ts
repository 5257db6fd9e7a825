import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openScreen,
  openTab,
  setOnline,
  test,
  waitForOutput,
} from './support';
import { checkInVehicle, createVehicle, fillDetails, registerVehicle } from './support/checkIn';
import { createSentEstimate, createUrgentFinding, sendEstimate } from './support/estimates';
import { createOrderInProgress, createReadyOrder, requestPart } from './support/workOrders';

const getOrderCards = (page: Page) => page.getByRole('button', { name: /, #\d+, / });
const getSheet = (page: Page) => page.getByRole('dialog');

async function chooseMenuAction(page: Page, label: string) {
  await getButton(page, 'More actions').click();
  await getButton(getSheet(page), label).click();
}

test('filters the cars by a stage chip that shows its count', async ({ workshop, openApp }) => {
  await checkInVehicle(workshop.owner);
  await createOrderInProgress(workshop.owner);
  const page = await openApp(workshop.owner);
  await openTab(page, 'Cars');
  await expect(getOrderCards(page)).toHaveCount(2);

  await openTab(page, 'In progress 1');

  await expect(getOrderCards(page)).toHaveCount(1);
  await expect(getOrderCards(page)).toContainText('In progress');
});

test('finds a closed order by its plate in the other script', async ({ workshop, openApp }) => {
  await checkInVehicle(workshop.owner);
  const vehicle = await createVehicle(workshop.owner, {
    plate: '7356 TNJ',
    make: 'Kia',
    model: 'Rio',
  });
  const order = await checkInVehicle(workshop.owner, { vehicle_id: vehicle.id });
  await workshop.owner.post(`/work-orders/${order.id}/cancel`, { reason: 'Sold' });
  const page = await openApp(workshop.owner);
  await openTab(page, 'Cars');

  await page.getByPlaceholder('Plate, name, phone').fill('ح ن ط ٧٣٥٦');

  await expect(getOrderCards(page)).toHaveText([/Kia Rio/]);
});

test('drops the stage counts during a search', async ({ workshop, openApp }) => {
  await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openTab(page, 'Cars');
  await expect(page.getByRole('tab', { name: 'All 1' })).toBeVisible();

  await page.getByPlaceholder('Plate, name, phone').fill('Lamborghini');

  await expect(page.getByRole('tab', { name: 'All', exact: true })).toBeVisible();
});

test('badges a late car that waits for parts', async ({ workshop, openApp }) => {
  const promisedAt = new Date(Date.now() - 3 * 3600_000).toISOString();
  const order = await createOrderInProgress(workshop.owner, { promised_at: promisedAt });
  await requestPart(workshop.owner, order.id);
  const page = await openApp(workshop.owner);

  await openScreen(page, 'WorkOrders', { view: 'late' });

  await expect(getOrderCards(page)).toContainText(/3 h.* late/);
  await expect(getOrderCards(page)).toContainText('Waiting for parts');
});

test('leads a lone owner from approval to handover by the primary button', async ({
  workshop,
  openApp,
}) => {
  const order = await createOrderInProgress(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await getButton(page, 'Start').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Create invoice')).toBeVisible();
  const invoice = await workshop.owner.post(`/work-orders/${order.id}/invoices`);
  await expect(getButton(page, 'Take payment')).toBeVisible();
  await workshop.owner.post(`/invoices/${invoice.id}/payments`, { amount: '230', method: 'cash' });
  await getButton(page, 'Hand over').click();
  await getButton(page, 'Confirm handover').click();

  await expect(getVisibleText(page, 'Delivered')).toBeVisible();
});

test("issues a lone owner's requested parts by the primary button", async ({
  workshop,
  openApp,
}) => {
  const order = await createOrderInProgress(workshop.owner);
  const request = await requestPart(workshop.owner, order.id);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await getButton(page, 'Issue parts').click();

  await expect(getButton(page, 'Start')).toBeVisible();
  expect((await workshop.owner.get(`/parts/${request.part_id}`)).on_hand).toBe('8');
});

test('badges an inspected car that needs an estimate', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  await createUrgentFinding(workshop.owner, order.id);
  await workshop.owner.post(`/work-orders/${order.id}/finish-inspection`);
  const page = await openApp(workshop.owner);

  await openScreen(page, 'WorkOrders');

  await expect(getOrderCards(page)).toContainText('Needs an estimate');
});

test('asks the owner for a reason to hand over an unpaid car', async ({ workshop, openApp }) => {
  const order = await createReadyOrder(workshop.owner);
  await requestPart(workshop.owner, order.id);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });
  await chooseMenuAction(page, 'Hand over');
  await expect(getVisibleText(page, /1 part request is still open/)).toBeVisible();

  await getButton(page, 'Hand over unpaid').click();
  await expect(getVisibleText(page, 'This is required.')).toBeVisible();
  await getField(page, 'Reason').fill('Pays on Thursday');
  await getButton(page, 'Hand over unpaid').click();

  await openTab(page, 'History');
  await expect(getVisibleText(page, /Pays on Thursday/)).toBeVisible();
});

test('refuses reception the handover of an unpaid car', async ({ workshop, openApp }) => {
  const order = await createReadyOrder(workshop.owner);
  await workshop.owner.post(`/work-orders/${order.id}/invoices`);
  const page = await openApp(await workshop.addMember('reception'));
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await chooseMenuAction(page, 'Hand over');

  await expect(getVisibleText(page, /Only the owner can hand it over/)).toBeVisible();
  await expect(getButton(page, 'Confirm handover')).toBeHidden();
});

test('tells the customer that the car is ready and what is due', async ({ workshop, openApp }) => {
  const order = await createReadyOrder(workshop.owner);
  await workshop.owner.post(`/work-orders/${order.id}/invoices`);
  const page = await openApp(await workshop.addMember('reception'));
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await getButton(page, 'Tell customer').click();

  expect((await waitForOutput(page, 'shareText')).text).toMatch(/Toyota Camry.*230\.00/s);
});

test("offers to record the answer to a ready car's extra work", async ({ workshop, openApp }) => {
  const order = await createReadyOrder(workshop.owner);
  await sendEstimate(workshop.owner, order.id);

  const page = await openApp(await workshop.addMember('reception'));

  await expect(getButton(page, 'Record answer')).toBeVisible();
  await expect(getButton(page, 'Tell customer')).toBeHidden();
});

test('opens an order on its Money tab for the accountant', async ({ workshop, openApp }) => {
  const order = await createOrderInProgress(workshop.owner);
  const page = await openApp(await workshop.addMember('accountant'));

  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await expect(getVisibleText(page, 'Estimates')).toBeVisible();
});

test('returns issued parts to stock when the order is cancelled', async ({ workshop, openApp }) => {
  const order = await createOrderInProgress(workshop.owner);
  const request = await requestPart(workshop.owner, order.id);
  await workshop.owner.post(`/part-requests/${request.id}/issue`);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await chooseMenuAction(page, 'Cancel order');
  await getField(page, 'Reason').fill('Sold the car');
  await getButton(page, 'Cancel order').click();

  await expect(getVisibleText(page, 'Why it was cancelled')).toBeVisible();
  expect((await workshop.owner.get(`/parts/${request.part_id}`)).on_hand).toBe('10');
});

test('offers a new estimate or cancellation when every line is declined', async ({
  workshop,
  openApp,
}) => {
  const { workOrderId, respond } = await createSentEstimate(workshop.owner);
  await respond([]);
  const page = await openApp(workshop.owner);

  await openScreen(page, 'WorkOrderDetail', { workOrderId });

  await expect(getButton(page, 'New estimate')).toBeVisible();
  await expect(getButton(page, 'Cancel order')).toBeVisible();
});

test('changes the priority and the promised time', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await chooseMenuAction(page, 'Priority and promised time');
  await page.getByRole('radio', { name: 'High' }).click();
  await getButton(getSheet(page), /^Promised time/).click();
  await page.getByTestId('date-time-input').fill('2099-01-31T09:00');
  await page.getByTestId('date-time-confirm').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => workshop.owner.get(`/work-orders/${order.id}`))
    .toMatchObject({ priority: 1, promised_at: '2099-01-31T06:00:00Z' });
});

test('adds a note under its author', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(await workshop.addMember('reception', 'Noura'));
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await getButton(page, 'Add a note').click();
  await getField(page, 'Note').fill('Collects after 16:00');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, /^Noura · today/)).toBeVisible();
});

test('dismisses the flag of a possible duplicate', async ({ workshop, openApp }) => {
  const vehicle = await createVehicle(workshop.owner);
  await checkInVehicle(workshop.owner, { vehicle_id: vehicle.id });
  const order = await checkInVehicle(workshop.owner, {
    vehicle_id: vehicle.id,
    allow_duplicate: true,
  });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await getButton(page, 'Keep both').click();

  await expect(getVisibleText(page, 'Possible duplicate')).toBeHidden();
});

test('confirms the account that opened the approval link', async ({
  workshop,
  openApp,
  registerUser,
}) => {
  const { workOrderId, token } = await createSentEstimate(workshop.owner);
  const account = await registerUser();
  await account.post(`/estimates/${token}/link`);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId });

  await getButton(page, 'Confirm account').click();

  await expect(getButton(page, 'Confirm account')).toBeHidden();
  const { customer_id: customerId } = await workshop.owner.get(`/work-orders/${workOrderId}`);
  expect((await workshop.owner.get(`/customers/${customerId}`)).linked_account.user_id).toBe(
    account.id,
  );
});

test('prints the job card with the damage note', async ({ workshop, openApp }) => {
  const damageMarks = [{ view: 'left', x: 0.2, y: 0.6, type: 'dent', note: 'Coin size' }];
  const order = await checkInVehicle(workshop.owner, { damage_marks: damageMarks });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await chooseMenuAction(page, 'Print job card');

  expect((await waitForOutput(page, 'print')).content).toContain('Coin size');
});

test('lists a car that was checked in offline as pending', async ({ workshop, openApp }) => {
  await createOrderInProgress(workshop.owner);
  const page = await openApp(workshop.owner);
  await openTab(page, 'Cars');
  await expect(getOrderCards(page)).toHaveCount(1);
  await setOnline(page, false);

  await getButton(page, 'Check in a car').click();
  await registerVehicle(page);
  await fillDetails(page);
  await getButton(page, 'Save check-in').click();

  await expect(getButton(page, /Uploads when online$/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Checked in 1' })).toBeVisible();
  await setOnline(page, true);
  await expect(getOrderCards(page)).toHaveCount(2);
  await expect(getButton(page, /Uploads when online$/)).toBeHidden();
});

test('a new priority keeps the promised time that another phone just saved', async ({
  workshop,
  openApp,
}) => {
  const { owner } = workshop;
  const { id } = await checkInVehicle(owner);
  const page = await openApp(owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: id });
  await chooseMenuAction(page, 'Priority and promised time');
  await page.getByRole('radio', { name: 'High' }).click();
  await owner.patch(`/work-orders/${id}`, { promised_at: '2099-01-31T06:00:00Z' });

  await getButton(page, 'Save').click();

  await expect
    .poll(() => owner.get(`/work-orders/${id}`))
    .toMatchObject({ priority: 1, promised_at: '2099-01-31T06:00:00Z' });
});
