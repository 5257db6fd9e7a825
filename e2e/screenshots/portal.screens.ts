import { capture, getButton, openScreen, openTab, test } from './support';

test("customer's side", async ({ openApp, getSeededUser, t }) => {
  const customer = await getSeededUser('customer');
  const page = await openApp(customer);
  await capture(page, 'customer-home');

  await openTab(page, t('shell.tabs.orders'));
  await capture(page, 'customer-orders');

  await openTab(page, t('shell.tabs.invoices'));
  await capture(page, 'customer-invoices');

  await getButton(page, /^INV-/).first().click();
  await capture(page, 'customer-invoice');

  const [order] = (await customer.get('/portal/home')).open_orders;
  await openScreen(page, 'CustomerOrderDetail', { workOrderId: order.id });
  await capture(page, 'customer-order');

  const deliveredOrder = (await customer.get('/portal/orders')).items.at(-1);
  await getButton(page, t('common.actions.back')).click();
  await openScreen(page, 'CustomerOrderDetail', { workOrderId: deliveredOrder.id });
  await capture(page, 'customer-order-delivered');
});

test('a customer without a vehicle', async ({ openApp, workshop, registerUser, t }) => {
  const { id } = await workshop.owner.post('/customers', { name: 'Faisal Al Harbi' });
  const { code } = await workshop.owner.post(`/customers/${id}/link-code`);
  const customer = await registerUser();
  await customer.post('/memberships', { code });
  const page = await openApp(customer);
  await capture(page, 'customer-home-empty');

  await openTab(page, t('shell.tabs.orders'));
  await capture(page, 'customer-orders-empty');

  await openTab(page, t('shell.tabs.invoices'));
  await capture(page, 'customer-invoices-empty');
});
