import { pickSpreadsheet } from '../support/dataTransfer';
import { capture, getButton, getVisibleText, openScreen, test } from './support';

const CUSTOMER_LIST = `اسم العميل,Mobile,Plate,Car,Remarks
أحمد الزهراني,0501234567,7356 TNJ,Toyota Camry,Pays by transfer
Maha Saleh,559876543,907 KLA,Kia Sportage,
Omar Nasser,9.66501E+11,77 BTN,Nissan Patrol,`;

test('customer import', async ({ openApp, workshop, t }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Import');
  await capture(page, 'import');

  const chooseButton = getButton(page, t('dataTransfer.import.chooseFile'));
  await pickSpreadsheet(chooseButton, 'Name,Phone');
  await getVisibleText(page, t('errors.empty_file')).waitFor();
  await capture(page, 'import-refused');

  await pickSpreadsheet(chooseButton, CUSTOMER_LIST);
  await getButton(page, /Remarks/).waitFor();
  await capture(page, 'import-preview');

  await getVisibleText(page, /Maha Saleh/).scrollIntoViewIfNeeded();
  await capture(page, 'import-preview-rows');

  await getButton(page, t('dataTransfer.import.confirm')).click();
  await getButton(page, t('common.actions.done')).waitFor();
  await capture(page, 'import-finished');
});

test('column mapping', async ({ openApp, workshop, t }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Import', { kind: 'parts' });
  const file = 'Ref,Name,Qty,Unit\nOF-1,Oil filter,18,kg';
  await pickSpreadsheet(getButton(page, t('dataTransfer.import.chooseFile')), file);
  await getButton(page, /Ref/).waitFor();
  await capture(page, 'import-missing-column');

  await getButton(page, /Ref/).click();
  await capture(page, 'import-column-sheet');

  await page.getByRole('dialog').getByText(t('dataTransfer.fields.sku')).click();
  await getVisibleText(page, t('dataTransfer.import.nothingNew')).waitFor();
  await capture(page, 'import-nothing-new');
});

test('import progress', async ({ openApp, workshop, t }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Import', { kind: 'parts' });
  const rows = Array.from({ length: 12_500 }, (_, index) => `PN-${index},Brake pads,4,320`);
  const file = ['SKU,Name,Qty,Price', ...rows].join('\n');
  await pickSpreadsheet(getButton(page, t('dataTransfer.import.chooseFile')), file);
  await getVisibleText(page, '12,500').waitFor();
  await capture(page, 'import-preview-parts');

  const progress = { processed_row_count: 8000, total_row_count: 12_500 };
  await page.route('**/imports/parts?*', () => {});
  await page.route('**/imports/progress?*', route => route.fulfill({ json: progress }));
  await getButton(page, t('dataTransfer.import.confirm')).click();
  await getVisibleText(page, /8,000/).waitFor();
  await capture(page, 'import-progress', { isLoading: true });
});

test('export', async ({ openApp, getSeededUser }) => {
  const page = await openApp(await getSeededUser('owner'));
  await openScreen(page, 'Export');
  await capture(page, 'export');
});
