import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openScreen,
  openTab,
  test,
  waitForOutput,
} from './support';
import { checkInVehicle, createVehicle } from './support/checkIn';
import {
  buildLabourLine,
  createSentEstimate,
  createUrgentFinding,
  drawSignature,
  getDecisionButton,
  getEstimateTotal,
  sendEstimate,
} from './support/estimates';
import { createOrderInProgress, requestPart } from './support/workOrders';

async function addLabourLine(page: Page, description: string, unitPrice: string) {
  await getButton(page, 'Add labour').click();
  await getField(page, 'Description').fill(description);
  await getField(page, 'Unit price').fill(unitPrice);
}

function openMoneyTab(page: Page, workOrderId: string) {
  return openScreen(page, 'WorkOrderDetail', { workOrderId, tab: 'money' });
}

test('approving the 200.00 line of two starts the work with a total of 230.00', async ({
  workshop,
  openApp,
  registerUser,
}) => {
  const order = await checkInVehicle(workshop.owner);
  const reception = await openApp(await workshop.addMember('reception'));
  await openMoneyTab(reception, order.id);
  await getButton(reception, 'New estimate').first().click();
  await addLabourLine(reception, 'Wheel alignment', '100');
  await addLabourLine(reception, 'Replace brake pads', '200');
  await expect(getEstimateTotal(reception)).toContainText('345.00');
  await getButton(reception, 'Send to customer').click();
  await getButton(reception, /^Share link/).click();
  const [path] = (await waitForOutput(reception, 'shareText')).text!.match(/\/approvals\/[\w-]+/)!;

  const customer = await openApp(await registerUser(), { path });
  await getDecisionButton(customer, 'Wheel alignment', 'Decline').click();
  await getDecisionButton(customer, 'Replace brake pads', 'Approve').click();
  await getButton(customer, 'Sign and confirm').click();
  await drawSignature(customer);
  await getButton(customer, 'Confirm').click();

  await expect(getVisibleText(customer, 'The workshop has your answer')).toBeVisible();
  await expect(getVisibleText(reception, 'In progress').first()).toBeVisible();
  await expect(getEstimateTotal(reception)).toContainText('230.00');
  await getButton(reception, 'Show signature').click();
  await expect(
    reception.getByRole('img', { name: 'Signature of Faisal Al Harbi' }).first(),
  ).toBeVisible();
});

test('a link opened after 14 days says expired and cannot be approved', async ({
  workshop,
  openApp,
  registerUser,
  advanceClock,
}) => {
  const { path, respond } = await createSentEstimate(workshop.owner);
  await advanceClock(14 * 24 * 60 * 60);

  const page = await openApp(await registerUser(), { path });

  await expect(getVisibleText(page, 'This estimate has expired')).toBeVisible();
  await expect(getButton(page, 'Sign and confirm')).toHaveCount(0);
  await expect(respond()).rejects.toThrow('410');
});

test('an urgent inspection item becomes a line that shows its photos to the customer', async ({
  workshop,
  openApp,
  registerUser,
  readMailbox,
}) => {
  const vehicle = await createVehicle(workshop.owner, {}, { email: 'pads@example.com' });
  const order = await checkInVehicle(workshop.owner, { vehicle_id: vehicle.id });
  await createUrgentFinding(workshop.owner, order.id);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'EstimateEditor', { workOrderId: order.id });

  await getButton(page, 'Add Front pads').click();
  await getField(page, 'Unit price').fill('180');
  await getButton(page, 'Send to customer').click();
  await getButton(page, /^Send by email/).click();

  const findEmail = async () => (await readMailbox()).find(({ to }) => to === 'pads@example.com');
  await expect.poll(findEmail).toBeDefined();
  const [path] = (await findEmail())!.text.match(/\/approvals\/[\w-]+/)!;
  const customer = await openApp(await registerUser(), { path });
  await expect(getVisibleText(customer, '2 mm left')).toBeVisible();
  await expect(getButton(customer, 'Photo 2')).toBeVisible();
});

test('a package is added in two taps and kept in a draft', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openMoneyTab(page, order.id);
  await getButton(page, 'New estimate').first().click();

  await getButton(page, 'Add package').click();
  await getButton(page, /^Oil change/).click();
  await getButton(page, 'Save draft').click();

  await expect(getVisibleText(page, 'Draft')).toBeVisible();
  await expect(getEstimateTotal(page)).toContainText('230.00');
});

test('a part from stock brings its name and price into the line', async ({ workshop, openApp }) => {
  const part = {
    sku: 'BP-1',
    name: 'Brake pad set',
    on_hand: '6',
    min_level: '1',
    cost: '200',
    price: '320',
  };
  await workshop.owner.post('/parts', part);
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'EstimateEditor', { workOrderId: order.id });

  await getButton(page, 'Add part').click();
  await getButton(page, 'Part from stock').click();
  await getButton(page, /^Brake pad set/).click();

  await expect(getButton(page, /^Brake pad set.*6 in stock/)).toBeVisible();
  await expect(getField(page, 'Unit price')).toHaveValue('320.00');
});

test('editing a sent estimate replaces the link that the customer has open', async ({
  workshop,
  openApp,
  registerUser,
}) => {
  const { workOrderId, path } = await createSentEstimate(workshop.owner);
  const customer = await openApp(await registerUser(), { path });
  const page = await openApp(workshop.owner);
  await openMoneyTab(page, workOrderId);
  await expect(getVisibleText(page, 'Viewed')).toBeVisible();

  await getButton(page, 'More estimate actions').click();
  await getButton(page, 'Edit').click();
  await addLabourLine(page, 'Wash', '20');
  await getButton(page, 'Save draft').click();

  await expect(getVisibleText(page, 'Estimate, version 2')).toBeVisible();
  await expect(getVisibleText(customer, 'This estimate was replaced')).toBeVisible();
});

test('resending shares a new link', async ({ workshop, openApp }) => {
  const { workOrderId, token } = await createSentEstimate(workshop.owner);
  const page = await openApp(workshop.owner);
  await openMoneyTab(page, workOrderId);

  await getButton(page, 'Resend').click();
  await getButton(page, /^Share link/).click();

  const { text } = await waitForOutput(page, 'shareText');
  expect(text).toContain('/approvals/');
  expect(text).not.toContain(token);
});

test('reception withdraws a sent estimate', async ({ workshop, openApp }) => {
  const { workOrderId } = await createSentEstimate(workshop.owner);
  const page = await openApp(workshop.owner);
  await openMoneyTab(page, workOrderId);

  await getButton(page, 'More estimate actions').click();
  await getButton(page, 'Withdraw estimate').click();
  await expect(getVisibleText(page, 'Withdraw this estimate?')).toBeVisible();
  await getButton(page, 'Withdraw estimate').click();

  await expect(getVisibleText(page, 'Withdrawn')).toBeVisible();
});

test('reception records an answer given by phone', async ({ workshop, openApp }) => {
  const { workOrderId } = await createSentEstimate(workshop.owner);
  const page = await openApp(workshop.owner);
  await openMoneyTab(page, workOrderId);

  await getButton(page, 'Record answer').first().click();
  await getDecisionButton(page, 'Replace brake pads', 'Approve').click();
  await getButton(page, 'Save answer').click();

  await expect(getVisibleText(page, /Faisal Al Harbi.? answered by phone/)).toBeVisible();
  await expect(getEstimateTotal(page)).toContainText('230.00');
});

test('declined work is offered again in the next estimate', async ({ workshop, openApp }) => {
  const { workOrderId, respond } = await createSentEstimate(workshop.owner);
  await respond([]);
  const page = await openApp(workshop.owner);
  await openMoneyTab(page, workOrderId);

  await getButton(page, 'New estimate').first().click();
  await getButton(page, 'Add Replace brake pads').click();

  await expect(getEstimateTotal(page).last()).toContainText('230.00');
});

test('a part that was issued without a line is offered as extra work', async ({
  workshop,
  openApp,
}) => {
  const order = await createOrderInProgress(workshop.owner);
  const request = await requestPart(workshop.owner, order.id);
  await workshop.owner.post(`/part-requests/${request.id}/issue`);
  const page = await openApp(await workshop.addMember('reception'));
  await openScreen(page, 'EstimateEditor', { workOrderId: order.id });

  await getButton(page, 'Add Brake pad set').click();

  await expect(getEstimateTotal(page)).toContainText('345.00');
  await expect(getVisibleText(page, 'Parts not billed yet')).toBeHidden();
});

test('extra work is approved at the counter without sending a link', async ({
  workshop,
  openApp,
}) => {
  const { workOrderId, respond } = await createSentEstimate(workshop.owner);
  await respond();
  const page = await openApp(workshop.owner);
  await openMoneyTab(page, workOrderId);

  await getButton(page, 'Extra work').click();
  await addLabourLine(page, 'Wash', '20');
  await getButton(page, 'Send to customer').click();
  await getButton(page, /^Record answer/).click();
  await getButton(page, 'Approve all').click();
  await getButton(page, 'Save answer').click();

  await expect(getVisibleText(page, /answered at the counter/)).toBeVisible();
  expect((await workshop.owner.get(`/work-orders/${workOrderId}`)).tasks).toHaveLength(3);
});

test('a wrong price is withdrawn and corrected after a void', async ({ workshop, openApp }) => {
  const { owner } = workshop;
  const { id: workOrderId } = await checkInVehicle(owner);
  await (await sendEstimate(owner, workOrderId, [buildLabourLine('Wash', '2000')])).respond();
  const [task] = (await owner.get(`/work-orders/${workOrderId}`)).tasks;
  await owner.post(`/tasks/${task.id}/start`);
  await owner.post(`/tasks/${task.id}/complete`);
  const invoice = await owner.post(`/work-orders/${workOrderId}/invoices`);
  await owner.post(`/work-orders/${workOrderId}/handover`, { override_reason: 'Pays later' });
  await owner.post(`/invoices/${invoice.id}/void`, { reason: 'Wrong price' });
  const page = await openApp(owner);
  await openMoneyTab(page, workOrderId);

  await getButton(page, 'Withdraw a line').click();
  await getButton(page.getByRole('dialog'), /^Wash/).click();
  await getField(page, 'Reason').fill('Typed 2000 for 200');
  await getButton(page, 'Withdraw line').click();
  await getButton(page, 'Add a corrected line').click();
  await getField(page, 'Reason').last().fill('Correct price');
  await addLabourLine(page, 'Wash', '200');
  await getButton(page, 'Record as approved').click();

  await expect(getVisibleText(page, 'Correction recorded')).toBeVisible();
  expect((await owner.post(`/work-orders/${workOrderId}/invoices`)).total).toBe('230.00');
});

test('a quick job approves a package and assigns it in one step', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  const technician = await workshop.addMember('technician');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'QuickJob', { workOrderId: order.id });

  await getButton(page, /^Technician/).click();
  await getButton(page, /^Yusuf Rahman/).click();
  await getButton(page, /^Oil change/).click();
  await getButton(page, 'Approve and start').click();

  await expect(getVisibleText(page, 'In progress').first()).toBeVisible();
  const { tasks } = await workshop.owner.get(`/work-orders/${order.id}`);
  expect(tasks).toMatchObject([{ technician_id: technician.membershipId }]);
});

test('the owner adds a service package under More', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openTab(page, 'More');
  await getButton(page, /^Service packages/).click();

  await getButton(page, 'New package').click();
  await getField(page, 'Name').fill('Polish');
  await addLabourLine(page, 'Machine polish', '400');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Polish.*460\.00/)).toBeVisible();
});

test('the owner deletes a service package', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'ServicePackages');
  await getButton(page, /^Oil change/).click();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete package').click();

  await expect(getButton(page, /^Front brake pads/)).toBeVisible();
  await expect(getButton(page, /^Oil change/)).toHaveCount(0);
});

test('a renamed package keeps the lines that another phone just saved', async ({
  workshop,
  openApp,
}) => {
  const { owner } = workshop;
  const loadPackages = async () => (await owner.get('/service-packages')).items;
  const [{ id }] = await loadPackages();
  const page = await openApp(owner);
  await openScreen(page, 'ServicePackageForm', { packageId: id });
  await getField(page, 'Name').fill('Oil service');
  await owner.patch(`/service-packages/${id}`, { lines: [buildLabourLine('Oil', '90')] });

  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await loadPackages()).find(item => item.id === id))
    .toMatchObject({ name: 'Oil service', lines: [{ description: 'Oil' }] });
});

test("an Arabic user's description replaces the line's Arabic text", async ({
  workshop,
  openApp,
}) => {
  const { workOrderId } = await createSentEstimate(workshop.owner);
  const page = await openApp(workshop.owner, { language: 'ar' });
  await openScreen(page, 'EstimateEditor', { workOrderId });
  await getButton(page, /^وزن الأذرعة/).click();

  await getField(page, 'الوصف').fill('وزن الأذرعة الأمامية');

  await expect(getButton(page, /^وزن الأذرعة الأمامية/)).toBeVisible();
  await expect(getField(page, 'الوصف بالإنجليزية')).toHaveValue('Wheel alignment');
});
