import { capture, getButton, openScreen, test } from './support';

test('customers', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('reception'));
  await openScreen(page, 'Customers');
  await capture(page, 'customers');

  await getButton(page, t('customers.add')).click();
  await capture(page, 'customer-form');
});

test('customers of a new workshop', async ({ openApp, workshop }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Customers');
  await capture(page, 'customers-empty');
});
