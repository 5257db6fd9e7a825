import { capture, openScreen, test } from './support';

test('inspection', async ({ openApp, getSeededUser }) => {
  const owner = await getSeededUser('owner');
  const { items } = await owner.get('/work-orders?view=late');
  const page = await openApp(owner);
  await openScreen(page, 'Inspection', { workOrderId: items[0].id });
  await capture(page, 'inspection');

  await openScreen(page, 'ChecklistSettings');
  await capture(page, 'checklist');
});
