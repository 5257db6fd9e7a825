import {
  expect,
  getButton,
  getVisibleText,
  openScreen,
  openTab,
  test,
  waitForOutput,
} from './support';
import { pickSpreadsheet } from './support/dataTransfer';

test('imported customers appear in the list', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openTab(page, 'Customers');
  await getButton(page, 'Import from a spreadsheet').click();

  await pickSpreadsheet(getButton(page, 'Choose a file'), 'الاسم;الجوال\nMaha Saleh;501234567');
  await getButton(page, 'Import').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Maha Saleh.*966/)).toBeVisible();
});

test('an unrecognized column can be mapped by hand', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Import', { kind: 'parts' });
  await pickSpreadsheet(getButton(page, 'Choose a file'), 'Ref,Name\nOF-1,Oil filter');
  await expect(getButton(page, 'Import')).toBeDisabled();

  await getButton(page, /^Ref/).click();
  await page.getByRole('dialog').getByText('SKU').click();
  await getButton(page, 'Import').click();

  await expect(getVisibleText(page, 'Import finished')).toBeVisible();
  expect((await workshop.owner.get('/parts')).items).toMatchObject([{ sku: 'OF-1' }]);
});

test('the preview names a bad row and its cause', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Import', { kind: 'customers' });

  await pickSpreadsheet(getButton(page, 'Choose a file'), 'Name,Phone\nMaha,9.66501E+11');

  await expect(getVisibleText(page, /Row 2.*Phone/)).toBeVisible();
  await expect(getVisibleText(page, /The spreadsheet cut off digits/)).toBeVisible();
});

test('an unsupported encoding is explained with its remedy', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Import', { kind: 'customers' });

  await pickSpreadsheet(getButton(page, 'Choose a file'), Buffer.from('Name\nJosé', 'latin1'));

  await expect(getVisibleText(page, /save it as “CSV UTF-8”/)).toBeVisible();
});

test('the owner shares the archive of the whole workshop', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Export');

  await getButton(page, 'Download everything').click();

  expect((await waitForOutput(page, 'shareFile')).content).toContain('records/invoices.jsonl');
});

test('an accountant shares a spreadsheet of invoices', async ({ workshop, openApp }) => {
  const page = await openApp(await workshop.addMember('accountant'));
  await openScreen(page, 'Export');

  await getButton(page, 'Export Invoices').click();

  expect((await waitForOutput(page, 'shareFile')).content).toContain('xl/worksheets/sheet1.xml');
});
