import { createVehicle } from '../support/checkIn';
import { capture, getButton, getField, openScreen, test } from './support';

test('customers', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('owner'));
  await openScreen(page, 'Customers');
  await capture(page, 'customers');

  await page.getByRole('searchbox').filter({ visible: true }).fill('4821');
  await getButton(page, /Faisal Al Harbi/).click();
  await capture(page, 'customer-detail');

  await getButton(page, t('common.actions.more')).click();
  await capture(page, 'customer-menu');
  await getButton(page, t('common.actions.close')).last().click();

  await getButton(page, /4821 RSD/)
    .first()
    .click();
  await capture(page, 'vehicle-detail');

  await getButton(page, t('common.actions.more')).click();
  await getButton(page, t('customers.transfer.action')).click();
  await page.getByText(t('customers.transfer.chooseOwner')).waitFor();
  await capture(page, 'customer-picker');
});

test('business customer', async ({ openApp, getSeededUser, t }) => {
  const owner = await getSeededUser('owner');
  const page = await openApp(owner);
  const { items } = await owner.get('/customers?q=Najd');
  await openScreen(page, 'CustomerDetail', { customerId: items[0].id });
  await capture(page, 'customer-detail-business');

  await getButton(page, t('common.actions.edit')).click();
  await getField(page, t('customers.form.paymentTerms')).scrollIntoViewIfNeeded();
  await capture(page, 'customer-form-business');
});

test('customers of a new workshop', async ({ openApp, workshop, t }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Customers');
  await capture(page, 'customers-empty');

  const vehicle = await createVehicle(workshop.owner);
  await getButton(page, t('customers.add')).click();
  await getField(page, t('common.labels.name')).fill('Maha Saleh');
  await getField(page, t('common.labels.phone')).fill('0501234567');
  await capture(page, 'customer-form');

  await openScreen(page, 'CustomerDetail', { customerId: vehicle.customer_id });
  await getButton(page, t('customers.account.shareCode')).click();
  await capture(page, 'customer-link-code');

  await getButton(page, t('customers.vehicle.add')).click();
  await getButton(page, t('common.actions.save')).click();
  await capture(page, 'vehicle-form');
});
