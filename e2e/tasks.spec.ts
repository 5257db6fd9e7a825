import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openScreen,
  openTab,
  setOnline,
  test,
} from './support';
import { createOrderInProgress, createReadyOrder } from './support/workOrders';

test("shows the car in reception's Ready to hand over once its only task is done", async ({
  workshop,
  openApp,
}) => {
  const technician = await workshop.addMember('technician');
  await createOrderInProgress(workshop.owner);
  const technicianPage = await openApp(technician);

  await getButton(technicianPage, 'Start').click();
  await getButton(technicianPage, 'Done').click();

  await expect(getVisibleText(technicianPage, 'All done for now')).toBeVisible();
  const receptionPage = await openApp(await workshop.addMember('reception', 'Noura'));
  await expect(getVisibleText(receptionPage, 'Ready to hand over')).toBeVisible();
  await getButton(receptionPage, /^Toyota Camry 2021, 4821 RSD/).click();
  await expect(getVisibleText(receptionPage, 'Ready')).toBeVisible();
});

test('queues Start and Done offline and replays them after a restart', async ({
  workshop,
  openApp,
}) => {
  const technician = await workshop.addMember('technician');
  const order = await createOrderInProgress(workshop.owner);
  const page = await openApp(technician);
  await expect(getButton(page, 'Start')).toBeVisible();
  await setOnline(page, false);

  await getButton(page, 'Start').click();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'All done for now')).toBeVisible();
  await expect(getVisibleText(page, 'Uploads when online')).toBeVisible();
  await page.reload();
  await page.waitForFunction(() => window.miftahDevice);
  await setOnline(page, true);

  await expect
    .poll(() => workshop.owner.get(`/work-orders/${order.id}`))
    .toMatchObject({ stage: 'ready' });
});

test('moves a paused task back to the jobs that wait', async ({ workshop, openApp }) => {
  const technician = await workshop.addMember('technician');
  const order = await createOrderInProgress(workshop.owner);
  const startedAt = new Date(Date.now() - 20 * 60_000).toISOString();
  await technician.post(`/tasks/${order.tasks[0].id}/start`, { occurred_at: startedAt });
  const page = await openApp(technician);

  await getButton(page, 'Pause').click();

  await expect(getVisibleText(page, /^Paused after 2\d min/)).toBeVisible();
  await expect(getButton(page, 'Resume')).toBeVisible();
});

test('opens the jobs behind a number of the technician home', async ({ workshop, openApp }) => {
  const technician = await workshop.addMember('technician');
  await createReadyOrder(workshop.owner);
  await createOrderInProgress(workshop.owner);
  const page = await openApp(technician);

  await getButton(page, 'Done today, 1').click();

  await expect(page.getByTestId('assignment-card').filter({ visible: true })).toHaveText([/Done/]);
});

test('shows a technician the order without money or contact actions', async ({
  workshop,
  openApp,
}) => {
  const technician = await workshop.addMember('technician');
  await createOrderInProgress(workshop.owner);
  const page = await openApp(technician);

  await getButton(page, /^Replace brake pads/).click();

  await expect(page.getByRole('tab')).toHaveText(['Work', 'Condition', 'History']);
  await expect(getButton(page, 'Call')).toBeHidden();
});

test('adds a task and assigns it to a technician', async ({ workshop, openApp }) => {
  const order = await createOrderInProgress(workshop.owner);
  await workshop.addMember('technician', 'Rami');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await getButton(page, 'Add a task').click();
  await getField(page, 'What needs doing?').fill('Wash');
  await getButton(page, 'Save').click();
  await getButton(page, /^Wash/).click();
  await getButton(page, 'Assign to a technician').click();
  await getButton(page, /^Rami/).click();

  await expect(getButton(page, /^Wash, Rami/)).toBeVisible();
});

test('reopens a done task of a ready order', async ({ workshop, openApp }) => {
  const order = await createReadyOrder(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await getButton(page, /^Replace brake pads/).click();
  await getButton(page, /^Reopen/).click();

  await expect(getVisibleText(page, 'In progress')).toBeVisible();
});

test('moves a job between the tabs of the job list offline', async ({ workshop, openApp }) => {
  const technician = await workshop.addMember('technician');
  await createOrderInProgress(workshop.owner);
  const page = await openApp(technician);
  await getButton(page, 'To do, 1').click();
  await setOnline(page, false);

  await getButton(page, 'Start').click();
  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  await openTab(page, 'Started');
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Nothing is started')).toBeVisible();
  await openTab(page, 'Done today');

  await expect(getButton(page, /^Replace brake pads/)).toBeVisible();
});
