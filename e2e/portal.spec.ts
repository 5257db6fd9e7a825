import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  test,
  waitForOutput,
} from './support';
import { checkInVehicle, createVehicle } from './support/checkIn';
import {
  buildLabourLine,
  createSentEstimate,
  createUrgentFinding,
  linkCustomerAccount,
  sendEstimate,
} from './support/estimates';

test('a link opened while signed out shows the estimate after sign-in', async ({
  workshop,
  openApp,
  registerUser,
}) => {
  const { path } = await createSentEstimate(workshop.owner);
  const account = await registerUser();
  const page = await openApp(null, { path });

  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Sign in').click();

  await expect(getVisibleText(page, 'Replace brake pads')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'My cars')).toBeVisible();
});

test('a link opened while signed out says why sign-in is needed', async ({ workshop, openApp }) => {
  const { path } = await createSentEstimate(workshop.owner);

  const page = await openApp(null, { path });

  await expect(getVisibleText(page, /to review your estimate/)).toBeVisible();
});

test('a customer answers from the home and follows the order', async ({
  workshop,
  openApp,
  registerUser,
}) => {
  const { workOrderId } = await createSentEstimate(workshop.owner);
  await createUrgentFinding(workshop.owner, workOrderId);
  const account = await registerUser();
  await linkCustomerAccount(workshop.owner, workOrderId, account);
  const page = await openApp(account);
  await expect(getVisibleText(page, 'Awaiting your approval')).toBeVisible();

  await getButton(page, 'Review estimate').click();
  await getButton(page, 'Approve all').click();
  await getButton(page, 'Sign and confirm').click();
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Follow your car').click();

  await expect(getVisibleText(page, 'Being worked on')).toBeVisible();
  await expect(getVisibleText(page, '2 mm left')).toBeVisible();
  await expect(getButton(page, 'Photo 1')).toBeVisible();
});

test('a customer shares the PDF of an invoice', async ({ workshop, openApp, registerUser }) => {
  const { workOrderId, respond } = await createSentEstimate(workshop.owner);
  await respond([1]);
  await workshop.owner.post(`/work-orders/${workOrderId}/invoices`);
  const account = await registerUser();
  await linkCustomerAccount(workshop.owner, workOrderId, account);
  const page = await openApp(account);

  await openTab(page, 'Invoices');
  await getButton(page, /^INV-000001/).click();
  await getButton(page, 'Share PDF').click();

  const { fileName, content } = await waitForOutput(page, 'shareFile');
  expect(fileName).toBe('INV-000001.pdf');
  expect(content).toContain('230.00');
});

test('a forwarded link shows that order and no older invoice', async ({
  workshop,
  openApp,
  registerUser,
}) => {
  const { owner } = workshop;
  const vehicle = await createVehicle(owner);
  const olderOrder = await checkInVehicle(owner, { vehicle_id: vehicle.id });
  await (await sendEstimate(owner, olderOrder.id)).respond();
  await owner.post(`/work-orders/${olderOrder.id}/invoices`);
  const order = await checkInVehicle(owner, { vehicle_id: vehicle.id, allow_duplicate: true });
  const { path } = await sendEstimate(owner, order.id);

  const page = await openApp(await registerUser('Stranger'), { path });
  await expect(getVisibleText(page, 'Replace brake pads')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'See all your cars and invoices')).toBeVisible();
  await openTab(page, 'Invoices');
  await expect(getVisibleText(page, 'No invoices yet')).toBeVisible();
});

test('markup in a line is shown as text', async ({ workshop, openApp, registerUser }) => {
  const description = '</td><script>x()</script> A&B';
  const { path } = await createSentEstimate(workshop.owner, [buildLabourLine(description, '10')]);

  const page = await openApp(await registerUser(), { path });

  await expect(getVisibleText(page, description)).toBeVisible();
});

test('the owner of one workshop switches to being a customer of another', async ({
  workshop,
  createWorkshop,
  openApp,
}) => {
  const otherWorkshop = await createWorkshop({ name: 'Jeddah Motors' });
  const order = await checkInVehicle(otherWorkshop.owner);
  await linkCustomerAccount(otherWorkshop.owner, order.id, workshop.owner);
  const page = await openApp(workshop.owner);

  await getButton(page, /Switch/).click();
  await getButton(page, /^Customer/).click();

  await expect(getButton(page, /^Toyota Camry 2021/)).toBeVisible();
  await expect(getVisibleText(page, 'Jeddah Motors').first()).toBeVisible();
});
