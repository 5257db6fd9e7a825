import { checkInVehicle } from '../support/checkIn';
import { capture, getButton, openScreen, setOnline, test } from './support';

test('inspection', async ({ openApp, getSeededUser }) => {
  const owner = await getSeededUser('owner');
  const { items } = await owner.get('/work-orders?view=late');
  const page = await openApp(owner);
  await openScreen(page, 'Inspection', { workOrderId: items[0].id });
  await capture(page, 'inspection');
});

test('new inspection', async ({ openApp, workshop, t }) => {
  const { id: workOrderId } = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Inspection', { workOrderId });
  const urgentButton = page.getByRole('radio', { name: t('common.ratings.urgent') }).first();
  await urgentButton.waitFor();
  await setOnline(page, false);
  await urgentButton.click();
  await capture(page, 'inspection-offline');

  await getButton(page, t('inspection.addNote')).click();
  await capture(page, 'inspection-note');
  await getButton(page, t('common.actions.close')).last().click();

  await getButton(page, t('inspection.finish')).click();
  await capture(page, 'inspection-unfinished');
  await getButton(page, t('common.actions.close')).last().click();

  await getButton(page, t('common.actions.more')).click();
  await capture(page, 'inspection-menu');
  await getButton(page.getByRole('dialog'), t('inspection.addFinding')).click();
  await page.getByRole('textbox').first().waitFor();
  await capture(page, 'inspection-finding');
});

test('checklist', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('owner'));
  await openScreen(page, 'ChecklistSettings');
  await capture(page, 'checklist');

  await getButton(page, /^(Front pads|الفحمات الأمامية)/).click();
  await capture(page, 'checklist-item');
  await getButton(page, t('common.actions.close')).last().click();

  await getButton(page, t('inspection.checklist.reorder')).click();
  await capture(page, 'checklist-order');
});
