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
import { createPart, createSupplier, placeSupplierOrder } from './support/store';

test('adds a supplier to an empty list', async ({ workshop, openApp }) => {
  const page = await openApp(await workshop.addMember('storekeeper'));
  await openTab(page, 'Suppliers');

  await getButton(page, 'Add supplier').click();
  await getField(page, 'Name').fill('Najd Spares');
  await getField(page, 'Phone').fill('0501234567');
  await getButton(page, 'Save supplier').click();

  await expect(getButton(page, 'Najd Spares, +966 50 123 4567')).toBeVisible();
});

test('an archived supplier leaves the list', async ({ workshop, openApp }) => {
  await createSupplier(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Suppliers');

  await getButton(page, /^Gulf Auto Parts/).click();
  await getButton(page, 'Archive supplier').click();
  await expect(getVisibleText(page, 'Archive Gulf Auto Parts?')).toBeVisible();
  await getButton(page, 'Archive supplier').click();

  await expect(getVisibleText(page, 'No suppliers yet')).toBeVisible();
});

test('"Order all" drafts the low-stock parts, and the placed order is shared as text', async ({
  workshop,
  openApp,
}) => {
  await createSupplier(workshop.owner);
  await createPart(workshop.owner, { sku: 'AF-1', name: 'Air filter' });
  await createPart(workshop.owner, { on_hand: '4', min_level: '5' });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Parts', { filter: 'low_stock' });

  await getButton(page, 'Order all').click();
  await expect(getButton(page, 'Supplier, Gulf Auto Parts')).toBeVisible();
  await getButton(page, 'Place order').click();
  await getButton(page, 'Share').click();

  const { text } = await waitForOutput(page, 'shareText');
  expect(text).toContain('PO-0001 for Al Noor Auto Care:\n\n1. Oil filter (OF-1100): 6\n\n');
});

test('drafts an order for a supplier that is added from the picker', async ({
  workshop,
  openApp,
}) => {
  await createPart(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'SupplierOrderForm');

  await getButton(page, 'Supplier').click();
  await getButton(page, 'Add supplier').click();
  await getField(page, 'Name').fill('Najd Spares');
  await getButton(page, 'Save supplier').click();
  await getButton(page, 'Add part').click();
  await getButton(page, /^Oil filter/).click();
  await getField(page, 'Quantity').fill('12');
  await getButton(page, 'Save draft').click();

  await expect(getButton(page, 'Oil filter, OF-1100 · 12 × 18.00, 216.00')).toBeVisible();
  await expect(getVisibleText(page, 'Najd Spares')).toBeVisible();
});

test('an empty draft names what is missing', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'SupplierOrderForm');

  await getButton(page, 'Save draft').click();

  await expect(getVisibleText(page, 'This is required.')).toBeVisible();
  await expect(getVisibleText(page, 'Add at least one part.')).toBeVisible();
});

test('receives part of an order at a changed cost and closes it short', async ({
  workshop,
  openApp,
}) => {
  const part = await createPart(workshop.owner, { on_hand: '0' });
  const order = await placeSupplierOrder(workshop.owner, part);
  const page = await openApp(await workshop.addMember('storekeeper'));
  await openScreen(page, 'SupplierOrderDetail', { supplierOrderId: order.id });

  await getButton(page, 'Receive delivery').click();
  await getField(page, 'Quantity').fill('4');
  await getField(page, 'Unit cost').fill('22.50');
  await getButton(page, 'Add to stock').click();
  await expect(getVisibleText(page, 'Partly received')).toBeVisible();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Close short').click();
  await expect(getVisibleText(page, 'Close PO-0001 short?')).toBeVisible();
  await getButton(page, 'Close short').click();

  await expect(getVisibleText(page, 'Closed short')).toBeVisible();
  await getButton(page, 'Oil filter, OF-1100 · 4 of 10 received, 90.00').click();
  await expect(page.getByTestId('part-on-hand')).toHaveText('4');
});

test('refuses a delivery above the ordered quantity beside its field', async ({
  workshop,
  openApp,
}) => {
  const order = await placeSupplierOrder(workshop.owner, await createPart(workshop.owner));
  const page = await openApp(workshop.owner);
  await openScreen(page, 'SupplierOrderDetail', { supplierOrderId: order.id });

  await getButton(page, 'Receive delivery').click();
  await getField(page, 'Quantity').fill('11');
  await getButton(page, 'Add to stock').click();

  await expect(getVisibleText(page, 'That is more than expected.')).toBeVisible();
});

test('cancels a placed order', async ({ workshop, openApp }) => {
  const order = await placeSupplierOrder(workshop.owner, await createPart(workshop.owner));
  const page = await openApp(workshop.owner);
  await openScreen(page, 'SupplierOrderDetail', { supplierOrderId: order.id });

  await getButton(page, 'More actions').click();
  await getButton(page, 'Cancel order').click();
  await expect(getVisibleText(page, 'Cancel PO-0001?')).toBeVisible();
  await getButton(page, 'Cancel order').click();

  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
  await expect(getButton(page, 'Receive delivery')).toBeHidden();
});
