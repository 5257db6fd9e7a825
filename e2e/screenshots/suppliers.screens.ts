import { capture, getButton, openScreen, test } from './support';

test('suppliers', async ({ openApp, getSeededUser, t }) => {
  const storekeeper = await getSeededUser('storekeeper');
  const page = await openApp(storekeeper);
  await page.getByRole('tab', { name: t('shell.tabs.suppliers') }).click();
  await capture(page, 'suppliers');

  const { items } = await storekeeper.get('/suppliers');
  await page.getByRole('button', { name: items[0].name }).click();
  await capture(page, 'supplier-menu');

  await getButton(page, t('suppliers.edit')).click();
  await capture(page, 'supplier-sheet');
});

test('supplier orders', async ({ openApp, getSeededUser, t }) => {
  const storekeeper = await getSeededUser('storekeeper');
  const page = await openApp(storekeeper);
  await page.getByRole('tab', { name: t('shell.tabs.supplierOrders') }).click();
  await capture(page, 'supplier-orders');

  await openScreen(page, 'SupplierOrderForm', { fromLowStock: true });
  await capture(page, 'supplier-order-form');
  await getButton(page, new RegExp(`^${t('suppliers.supplier')}(,|$)`)).click();
  await capture(page, 'supplier-picker');
  await getButton(page, t('common.actions.close')).click();

  const { items } = await storekeeper.get('/supplier-orders?status=ordered');
  await openScreen(page, 'SupplierOrderDetail', { supplierOrderId: items[0].id });
  await capture(page, 'supplier-order-detail');

  await getButton(page, t('suppliers.delivery.title')).click();
  await capture(page, 'supplier-order-receive-sheet');
});

test('supplier orders of a new workshop', async ({ openApp, workshop }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'SupplierOrders');
  await capture(page, 'supplier-orders-empty');
  await openScreen(page, 'Suppliers');
  await capture(page, 'suppliers-empty');
});
