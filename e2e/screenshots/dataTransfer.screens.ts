import { pickSpreadsheet } from '../support/dataTransfer';
import { capture, getButton, getVisibleText, openScreen, test } from './support';

const CUSTOMER_LIST = `اسم العميل,Mobile,Plate,Car,Remarks
أحمد الزهراني,0501234567,7356 TNJ,Toyota Camry,Pays by transfer
Maha Saleh,559876543,907 KLA,Kia Sportage,
Omar Nasser,9.66501E+11,77 BTN,Nissan Patrol,`;

test('import', async ({ openApp, workshop, t }) => {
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

  await getButton(page, t('dataTransfer.import.confirm')).click();
  await getButton(page, t('common.actions.done')).waitFor();
  await capture(page, 'import-finished');
});

test('export', async ({ openApp, getSeededUser }) => {
  const page = await openApp(await getSeededUser('owner'));
  await openScreen(page, 'Export');
  await capture(page, 'export');
});
