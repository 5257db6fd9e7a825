import { expect, getButton, getField, getVisibleText, openScreen, openTab, test } from './support';
import { checkInVehicle } from './support/checkIn';
import { createPart } from './support/store';

async function requestPart(client, part, qty: string) {
  const order = await checkInVehicle(client);
  return client.post('/part-requests', { work_order_id: order.id, part_id: part.id, qty });
}

test('issuing 5 of a part with 3 in stock shows a shortage and keeps the stock', async ({
  workshop,
  openApp,
}) => {
  const part = await createPart(workshop.owner, { on_hand: '3' });
  await requestPart(workshop.owner, part, '5');
  const page = await openApp(await workshop.addMember('storekeeper'));

  await getButton(page, 'Issue').click();

  await expect(getVisibleText(page, /^Not enough stock: 5 needed, only 3 in stock/)).toBeVisible();
  await openTab(page, 'Stock');
  await expect(getButton(page, 'Oil filter, OF-1100, 3 in stock')).toBeVisible();
});

test('the low-stock tile counts a part below its minimum and opens its list', async ({
  workshop,
  openApp,
}) => {
  await createPart(workshop.owner);
  await createPart(workshop.owner, {
    sku: 'CF-2210',
    name: 'Cabin air filter',
    on_hand: '4',
    min_level: '5',
  });
  const page = await openApp(await workshop.addMember('storekeeper'));

  await getButton(page, 'Low stock, 1').click();

  await expect(page.getByRole('tab', { name: /^Low stock/, selected: true })).toBeVisible();
  await expect(getVisibleText(page, 'Cabin air filter')).toBeVisible();
  await expect(getVisibleText(page, '4 left · min 5')).toBeVisible();
  await expect(getVisibleText(page, 'Oil filter')).toBeHidden();
});

test('adds a part counted in litres to an empty stock list', async ({ workshop, openApp }) => {
  const page = await openApp(await workshop.addMember('storekeeper'));
  await openTab(page, 'Stock');

  await getButton(page, 'Add part').click();
  await getField(page, 'Part name').fill('Engine oil 5W-30');
  await getField(page, 'SKU').fill('EO-530');
  await page.getByRole('radio', { name: 'Litre' }).click();
  await getField(page, 'In stock now').fill('٢٠٫٥');
  await getField(page, 'Cost').fill('14');
  await getField(page, 'Selling price').fill('28');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '20.5 L in stock')).toBeVisible();
});

test('shows a duplicate SKU beside its field and keeps the form', async ({ workshop, openApp }) => {
  await createPart(workshop.owner);
  const part = await createPart(workshop.owner, { sku: 'AF-1', name: 'Air filter' });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'PartForm', { partId: part.id });

  await getField(page, 'SKU').fill('OF-1100');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'That is already in use.')).toBeVisible();
  await expect(getField(page, 'SKU')).toHaveValue('OF-1100');
});

test('saving a part form keeps an issue made while it was open', async ({ workshop, openApp }) => {
  const part = await createPart(workshop.owner, { on_hand: '5' });
  const request = await requestPart(workshop.owner, part, '2');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'PartDetail', { partId: part.id });
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit part').click();
  await getField(page, 'Selling price').fill('40');

  await workshop.owner.post(`/part-requests/${request.id}/issue`);
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'SAR 40.00')).toBeVisible();
  await expect(page.getByTestId('part-on-hand')).toHaveText('3');
});

test('a recount changes the stock and appears with its reason', async ({ workshop, openApp }) => {
  const part = await createPart(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'PartDetail', { partId: part.id });

  await getButton(page, 'Adjust stock').click();
  await getField(page, 'Counted quantity').fill('7');
  await getButton(page, 'Stocktake').click();
  await getButton(page, 'Save adjustment').click();

  await expect(page.getByTestId('part-on-hand')).toHaveText('7');
  await expect(getVisibleText(page, /^Stocktake · Khalid/)).toBeVisible();
});

test('returns part of an issue from the stock movements', async ({ workshop, openApp }) => {
  const part = await createPart(workshop.owner);
  const request = await requestPart(workshop.owner, part, '4');
  await workshop.owner.post(`/part-requests/${request.id}/issue`);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'PartDetail', { partId: part.id });

  await getButton(page, /^Issued · Order #1/).click();
  await getField(page, 'Quantity').fill('1');
  await getButton(page, 'Save return').click();

  await expect(page.getByTestId('part-on-hand')).toHaveText('7');
});

test('an archived part moves to the archived list', async ({ workshop, openApp }) => {
  await createPart(workshop.owner);
  const page = await openApp(await workshop.addMember('storekeeper'));
  await openTab(page, 'Stock');
  await getButton(page, /^Oil filter/).click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Archive part').click();
  await expect(getVisibleText(page, 'Archive Oil filter?')).toBeVisible();
  await getButton(page, 'Archive part').click();
  await expect(getButton(page, 'Restore part')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'No parts yet')).toBeVisible();
  await openTab(page, 'Archived');
  await expect(getButton(page, /^Oil filter/)).toBeVisible();
});

test('a technician requests a part from the order and sees it issued', async ({
  workshop,
  openApp,
}) => {
  await createPart(workshop.owner);
  const technician = await workshop.addMember('technician');
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(technician);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id });

  await getButton(page, 'Request part').first().click();
  await getButton(page, 'Oil filter, OF-1100').click();
  await getField(page, 'Quantity').fill('2');
  await getButton(page, 'Send request').click();
  const storePage = await openApp(await workshop.addMember('storekeeper', 'Sami Haddad'));
  await getButton(storePage, 'Issue').click();

  await expect(getVisibleText(page, '2 × Oil filter')).toBeVisible();
  await expect(getVisibleText(page, 'Issued')).toBeVisible();
});

test('a rejection shows its reason in My parts', async ({ workshop, openApp }) => {
  const technician = await workshop.addMember('technician');
  await requestPart(workshop.owner, await createPart(workshop.owner), '1');
  const storePage = await openApp(await workshop.addMember('storekeeper', 'Sami Haddad'));

  await getButton(storePage, 'Reject').click();
  await getField(storePage, 'Reason').fill('Wrong size for this engine');
  await getButton(storePage, 'Reject request').click();

  const page = await openApp(technician);
  await openTab(page, 'My parts');
  await expect(getVisibleText(page, 'Wrong size for this engine')).toBeVisible();
});
