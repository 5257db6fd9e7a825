import type { TestUser } from '../support/api';
import { createSentEstimate } from '../support/estimates';
import { createOrderInProgress, createReadyOrder } from '../support/workOrders';
import { capture, getButton, openScreen, openTab, test } from './support';

async function findOrderId(user: TestUser, query: string) {
  return (await user.get(`/work-orders?${query}`)).items[0].id;
}

test('cars', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('reception'));
  await openTab(page, t('shell.tabs.cars'));
  await capture(page, 'cars');

  await openScreen(page, 'WorkOrders', { stage: 'ready' });
  await capture(page, 'cars-ready');
});

test('work order', async ({ openApp, getSeededUser, t }) => {
  const owner = await getSeededUser('owner');
  const page = await openApp(owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: await findOrderId(owner, 'view=late') });
  await capture(page, 'work-order');

  for (const tab of ['condition', 'money', 'history'] as const) {
    await openTab(page, t(`workOrders.tabs.${tab}`));
    await page.mouse.wheel(0, 200);
    await capture(page, `work-order-${tab}`);
  }
  await openTab(page, t('workOrders.tabs.condition'));
  await page
    .getByText(t('workOrders.condition.atCheckIn'), { exact: true })
    .scrollIntoViewIfNeeded();
  await capture(page, 'work-order-damage');

  await getButton(page, t('common.actions.more')).click();
  await capture(page, 'work-order-menu');
  await getButton(page, t('workOrders.steps.cancel')).click();
  await getButton(page, t('workOrders.printJobCard')).waitFor({ state: 'hidden' });
  await page.getByRole('textbox').waitFor();
  await capture(page, 'work-order-cancel');
});

test('new work order', async ({ openApp, getSeededUser, t }) => {
  const owner = await getSeededUser('owner');
  const page = await openApp(owner);
  await openScreen(page, 'WorkOrderDetail', {
    workOrderId: await findOrderId(owner, 'stage=checked_in'),
  });
  await capture(page, 'work-order-checked-in');

  await getButton(page, new RegExp(t('tasks.technician'))).click();
  await capture(page, 'work-order-technician');
  await getButton(page, t('common.actions.close')).last().click();

  await getButton(page, t('common.actions.more')).click();
  await getButton(page, t('workOrders.schedule.edit')).click();
  await page.getByRole('radiogroup').waitFor();
  await capture(page, 'work-order-schedule');
});

test('handover', async ({ openApp, getSeededUser, t }) => {
  const owner = await getSeededUser('owner');
  const page = await openApp(owner);
  await openScreen(page, 'WorkOrderDetail', {
    workOrderId: await findOrderId(owner, 'view=ready_to_invoice'),
  });
  await getButton(page, t('common.actions.more')).click();
  await getButton(page.getByRole('dialog'), t('workOrders.steps.handOver')).click();
  await getButton(page, t('workOrders.handover.confirmUnpaid')).waitFor();
  await capture(page, 'handover');
});

test('cars of a new workshop', async ({ openApp, workshop }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrders');
  await capture(page, 'cars-empty');
});

test('declined estimate', async ({ openApp, workshop }) => {
  const { workOrderId, respond } = await createSentEstimate(workshop.owner);
  await respond([]);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId });
  await capture(page, 'work-order-declined');
});

test('sheets of an order in progress', async ({ openApp, workshop, t }) => {
  const order = await createOrderInProgress(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });
  await getButton(page, t('tasks.add')).click();
  await capture(page, 'task-form');
  await getButton(page, t('common.actions.close')).last().click();

  await getButton(page, t('workOrders.notes.add')).click();
  await capture(page, 'work-order-note');
  await getButton(page, t('common.actions.close')).last().click();

  await getButton(page, new RegExp(t('tasks.statuses.todo'))).click();
  await capture(page, 'task-menu');
});

test('paid order', async ({ openApp, workshop, t }) => {
  const { owner } = workshop;
  const order = await createReadyOrder(owner);
  const invoice = await owner.post(`/work-orders/${order.id}/invoices`);
  await owner.post(`/invoices/${invoice.id}/payments`, { amount: '230', method: 'cash' });
  const page = await openApp(owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });
  await getButton(page, t('workOrders.steps.handOver')).click();
  await capture(page, 'handover-paid');

  await getButton(page, t('workOrders.handover.confirm')).click();
  await capture(page, 'work-order-delivered');
});

test('job card', async ({ page, getSeededUser }, testInfo) => {
  const owner = await getSeededUser('owner');
  const html = await owner.get(`/work-orders/${await findOrderId(owner, 'view=late')}/job-card`);
  await page.setViewportSize({ width: 794, height: 1123 });
  await page.setContent(html);
  await page.screenshot({
    path: `build/screenshots/${testInfo.project.name}/document-job-card.png`,
    fullPage: true,
  });
});
