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
});
