import { capture, getButton, openScreen, openTab, setOnline, test } from './support';
import { createOrderInProgress } from '../support/workOrders';

test('technician home', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('technician'));
  await page.getByTestId('assignment-card').first().waitFor();
  await capture(page, 'home-technician');

  await openTab(page, t('shell.tabs.inspections'));
  await capture(page, 'inspections');

  await openScreen(page, 'Tasks', { status: 'done' });
  await capture(page, 'tasks-done');
});

test('technician home without jobs', async ({ openApp, workshop, t }) => {
  const page = await openApp(await workshop.addMember('technician'));
  await page.getByText(t('tasks.emptyTitle')).waitFor();
  await capture(page, 'home-technician-empty');
});

test('technician home offline', async ({ openApp, workshop, t }) => {
  const technician = await workshop.addMember('technician');
  await createOrderInProgress(workshop.owner, { priority: 1 });
  const page = await openApp(technician);
  await getButton(page, t('tasks.start')).waitFor();
  await setOnline(page, false);
  await getButton(page, t('tasks.start')).click();
  await capture(page, 'home-technician-offline');
});
