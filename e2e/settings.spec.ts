import { expect, getButton, getField, getVisibleText, openScreen, openTab, test } from './support';
import { chooseOption } from './support/accounts';

test('switching the language to Arabic gives a right-to-left layout with Arabic labels', async ({
  workshop,
  openApp,
}) => {
  const page = await openApp(workshop.owner);
  await openTab(page, 'More');

  await getButton(page, 'Language, English').click();
  await getButton(page, 'العربية').click();

  const moreTab = page.getByRole('tab', { name: 'المزيد' });
  await expect(moreTab).toHaveCSS('direction', 'rtl');
  const firstTabBox = await page.getByRole('tab').first().boundingBox();
  expect(firstTabBox!.x).toBeGreaterThan((await moreTab.boundingBox())!.x);
  await moreTab.click();
  await expect(getButton(page, 'بيانات الورشة')).toBeVisible();
  expect((await workshop.owner.get('/me')).locale).toBe('ar');
});

test('More offers a technician no workshop settings', async ({ workshop, openApp }) => {
  const page = await openApp(await workshop.addMember('technician'));

  await openTab(page, 'More');

  await expect(getButton(page, 'Language, English')).toBeVisible();
  await expect(getVisibleText(page, 'Workshop settings')).toBeHidden();
});

test('shows the new name after saving the workshop details', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openTab(page, 'More');

  await getButton(page, 'Workshop details').click();
  await getField(page, 'Workshop name').fill('Al Noor Motors');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Al Noor Motors').first()).toBeVisible();
});

test('explains the Saudi VAT number format beside the field', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'TaxSettings');

  await getField(page, 'VAT number').fill('12345');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('15 digits, starting and ending with 3.');
  await expect(getField(page, 'VAT number')).toHaveValue('12345');
});

test('changing the country applies its preset', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'TaxSettings');

  await chooseOption(page, 'Country', 'Bahrain');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  expect(await workshop.owner.get('/workshop')).toMatchObject({ currency: 'BHD', tax_rate: '10' });
});

test('locks country and currency after the first supplier bill', async ({ workshop, openApp }) => {
  const supplier = await workshop.owner.post('/suppliers', { name: 'Gulf Auto Parts' });
  const bill = { supplier_id: supplier.id, reference: 'B-1', amount: '10', due_date: '2030-01-01' };
  await workshop.owner.post('/supplier-bills', bill);
  const page = await openApp(workshop.owner);

  await openScreen(page, 'TaxSettings');

  await expect(getButton(page, 'Country, Saudi Arabia')).toBeDisabled();
  await expect(getField(page, 'Currency')).not.toBeEditable();
});

test('closing the workshop returns its owner to Welcome', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkshopSettings');

  await getButton(page, 'Close workshop').click();
  await getField(page, "Type the workshop's name to confirm").fill('al noor auto care');
  await getButton(page, 'Close for good').click();

  await expect(getVisibleText(page, 'Welcome to Miftah')).toBeVisible();
});
