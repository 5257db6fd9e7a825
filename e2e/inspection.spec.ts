import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openScreen,
  pickPhotos,
  setOnline,
  test,
} from './support';
import { checkInVehicle } from './support/checkIn';
import { createUrgentFinding } from './support/estimates';

function rateItem(page: Page, name: string, rating: string) {
  return page.getByRole('radiogroup', { name }).getByRole('radio', { name: rating }).click();
}

async function recordUrgentPads(page: Page) {
  await rateItem(page, 'Front pads', 'Urgent');
  await getButton(page, 'Add a note').click();
  await getField(page, 'Note').fill('2 mm left');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add photo').click();
  await pickPhotos(getButton(page, 'Take a photo'));
  await expect(getButton(page, /^Photo 1/)).toBeVisible();
}

const URGENT_PADS = {
  name: 'Front pads',
  rating: 'urgent',
  note: '2 mm left',
  photos: [expect.anything()],
};

test('finishes an inspection with one urgent item and the rest OK', async ({
  workshop,
  openApp,
}) => {
  const technician = await workshop.addMember('technician');
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(technician);
  await getButton(page, 'Inspect').click();

  await recordUrgentPads(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Mark everything else OK').click();
  await expect(getVisibleText(page, '23 OK')).toBeVisible();
  await getButton(page, 'Finish inspection').click();

  await expect(getButton(page, 'Done today, 1')).toBeVisible();
  await expect
    .poll(async () => (await workshop.owner.get(`/work-orders/${order.id}`)).inspection_items[0])
    .toMatchObject(URGENT_PADS);
});

test('a note keeps the rating that another phone set meanwhile', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  const finding = await createUrgentFinding(workshop.owner, order.id);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Inspection', { workOrderId: order.id });
  await getButton(page, '2 mm left').click();
  await workshop.owner.post(`/work-orders/${order.id}/inspection-items`, {
    items: [{ id: finding.id, name: finding.name, rating: 'attention' }],
  });
  await expect(getVisibleText(page, '1 attention')).toBeVisible();

  await getField(page, 'Note').fill('4 mm left');
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await workshop.owner.get(`/work-orders/${order.id}`)).inspection_items)
    .toMatchObject([{ rating: 'attention', note: '4 mm left' }]);
});

test('marks the unchecked items OK while finishing', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Inspection', { workOrderId: order.id });
  await rateItem(page, 'Front pads', 'Urgent');

  await getButton(page, 'Finish inspection').click();
  await getButton(page, 'Mark the rest OK and finish').click();

  await expect
    .poll(() => workshop.owner.get(`/work-orders/${order.id}/inspection`))
    .toMatchObject({ finished_at: expect.any(String), unrated_items: [] });
});

test('marks the rest of one section OK', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Inspection', { workOrderId: order.id });

  await rateItem(page, 'Brake fluid', 'Attention');
  await getButton(page, 'Mark the rest OK, Brakes').click();

  await expect(getVisibleText(page, '3 OK')).toBeVisible();
  await expect(getVisibleText(page, '1 attention')).toBeVisible();
});

test('uploads an inspection that was opened and finished offline', async ({
  workshop,
  openApp,
}) => {
  const technician = await workshop.addMember('technician');
  const order = await checkInVehicle(workshop.owner);
  let prefetch;
  const page = await openApp(technician, {
    prepare: async newPage => {
      prefetch = newPage.waitForEvent(
        'requestfinished',
        request => request.method() === 'GET' && request.url().endsWith('/inspection'),
      );
    },
  });
  await prefetch;
  await setOnline(page, false);
  await getButton(page, 'Inspect').click();

  await recordUrgentPads(page);
  await getButton(page, 'Finish inspection').click();
  await getButton(page, 'Finish anyway').click();
  await expect(getButton(page, 'Done today, 1')).toBeVisible();
  await setOnline(page, true);

  await expect
    .poll(() => workshop.owner.get(`/work-orders/${order.id}/inspection`))
    .toMatchObject({ finished_at: expect.any(String), items: [URGENT_PADS] });
});

test('adds a finding that is not on the checklist', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Inspection', { workOrderId: order.id });

  await getButton(page, 'Add another finding').click();
  await getField(page, 'What did you check?').fill('Door mirror');
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('radiogroup', { name: 'Door mirror' }).getByRole('radio', { name: 'Attention' }),
  ).toBeChecked();
});

test('offers the edited checklist to the next inspection', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'ChecklistSettings');

  await getButton(page, 'Add to Brakes').click();
  await getField(page, 'Name').fill('Brake discs');
  await getButton(page, 'Save').click();
  await getButton(page, 'Remove Front pads').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, 'Remove Front pads')).toBeHidden();
  await openScreen(page, 'Inspection', { workOrderId: order.id });

  await expect(page.getByTestId('inspection-item').nth(3)).toContainText('Brake discs');
  await expect(page.getByRole('radiogroup', { name: 'Front pads' })).toBeHidden();
});

test.describe('a reordered checklist', () => {
  for (const [movedName, expectedFirstItem] of [
    ['Rear pads', 'Rear pads'],
    ['Engine', 'Engine oil'],
  ]) {
    test(`starts with ${expectedFirstItem} after ${movedName} moves up`, async ({
      workshop,
      openApp,
    }) => {
      const order = await checkInVehicle(workshop.owner);
      const page = await openApp(workshop.owner);
      await openScreen(page, 'ChecklistSettings');

      await getButton(page, 'Reorder items').click();
      await getButton(page, `Move ${movedName} up`).click();
      await getButton(page, 'Save').click();
      await expect(getButton(page, 'Save')).toBeHidden();
      await openScreen(page, 'Inspection', { workOrderId: order.id });

      await expect(page.getByTestId('inspection-item').first()).toContainText(expectedFirstItem);
    });
  }
});

test('a renamed checklist item keeps the Arabic name that another phone just saved', async ({
  workshop,
  openApp,
}) => {
  const { owner } = workshop;
  const loadFirstItem = async () => (await owner.get('/checklist-items')).items[0];
  const page = await openApp(owner);
  await openScreen(page, 'ChecklistSettings');
  await getButton(page, 'Front pads').click();
  await getField(page, 'Name').fill('Pads');
  await owner.patch(`/checklist-items/${(await loadFirstItem()).id}`, { name_ar: 'فحمات' });

  await getButton(page, 'Save').click();

  await expect.poll(loadFirstItem).toMatchObject({ name: 'Pads', name_ar: 'فحمات' });
});
