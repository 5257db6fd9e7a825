import { capture, getButton, getField, openScreen, test } from './support';

test('stock', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('storekeeper'));
  await openScreen(page, 'Parts');
  await capture(page, 'parts');

  await page.getByRole('tab', { name: t('parts.filters.low_stock') }).click();
  await capture(page, 'parts-low-stock');

  await openScreen(page, 'PartForm');
  await capture(page, 'part-form');
});

test('part requests and part detail', async ({ openApp, getSeededUser, t }) => {
  const storekeeper = await getSeededUser('storekeeper');
  const page = await openApp(storekeeper);
  await openScreen(page, 'PartRequests');
  await capture(page, 'part-requests');

  await page.getByRole('tab', { name: t('parts.requests.filters.issued') }).click();
  await capture(page, 'part-requests-issued');

  const { items } = await storekeeper.get('/part-requests?status=issued&limit=1');
  await openScreen(page, 'PartDetail', { partId: items[0].part_id });
  await capture(page, 'part-detail');

  await getButton(page, new RegExp(`^${t('parts.movements.kinds.issue')}`))
    .first()
    .click();
  await capture(page, 'part-return-sheet');
  await getButton(page, t('common.actions.close')).click();
  await getButton(page, t('parts.adjustment.title')).click();
  await getField(page, t('parts.adjustment.counted')).fill('12');
  await capture(page, 'part-adjust-sheet');
});

test('shortage', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('storekeeper'));
  await openScreen(page, 'PartRequests', { filter: 'short' });
  await capture(page, 'part-requests-short');

  await getButton(page, t('parts.requests.issue')).first().click();
  await capture(page, 'part-requests-shortage');
  await getButton(page, t('parts.requests.reject')).first().click();
  await capture(page, 'part-reject-sheet');
});

test("a technician's parts", async ({ openApp, getSeededUser, t }) => {
  const technician = await getSeededUser('technician');
  const page = await openApp(technician);
  await page.getByRole('tab', { name: t('shell.tabs.myParts') }).click();
  await capture(page, 'my-parts');

  const { items } = await technician.get('/my-part-requests');
  await openScreen(page, 'WorkOrderDetail', { workOrderId: items[0].work_order_id });
  await getButton(page, t('parts.requests.requestPart')).first().click();
  await capture(page, 'part-picker');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /[A-Z]+-\w+/ })
    .first()
    .click();
  await capture(page, 'part-request-sheet');
});

test('stock of a new workshop', async ({ openApp, workshop, t }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Parts');
  await capture(page, 'parts-empty');
  await getButton(page, t('parts.add')).click();
  await getButton(page, t('common.actions.save')).click();
  await capture(page, 'part-form-errors');
});
