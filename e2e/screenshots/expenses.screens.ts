import { capture, getButton, getField, openScreen, openTab, test } from './support';

test('supplier bills', async ({ openApp, getSeededUser, t }) => {
  const accountant = await getSeededUser('accountant');
  const page = await openApp(accountant);
  await page.getByRole('tab', { name: t('shell.tabs.bills') }).click();
  await capture(page, 'supplier-bills');
  await openTab(page, t('expenses.bills.filters.paid'));
  await capture(page, 'supplier-bills-paid');

  const { items } = await accountant.get('/supplier-bills?status=unpaid');
  await openScreen(page, 'SupplierBillForm', { supplierBillId: items[0].id });
  await capture(page, 'supplier-bill-form');
});

test('payroll', async ({ openApp, getSeededUser, t }) => {
  const accountant = await getSeededUser('accountant');
  const page = await openApp(accountant);
  await openScreen(page, 'Payroll');
  await capture(page, 'payroll');
  await getButton(page, t('expenses.payroll.payAll')).click();
  await capture(page, 'payroll-pay-sheet');
  await getButton(page, t('common.actions.cancel')).click();

  const { items } = await accountant.get('/payroll?unpaid=true');
  await openScreen(page, 'PayrollEntry', { payrollEntryId: items[0].id });
  await capture(page, 'payroll-entry');

  await getButton(page, t('expenses.payroll.adjust')).click();
  await getField(page, t('expenses.payroll.additions')).fill('250');
  await capture(page, 'payroll-adjust-sheet');
});

test('expenses of a new workshop', async ({ openApp, workshop }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Payroll');
  await capture(page, 'payroll-empty');
  await openScreen(page, 'SupplierBills');
  await capture(page, 'supplier-bills-empty');
});

test('payslip document', async ({ getSeededUser, page }) => {
  const accountant = await getSeededUser('accountant');
  const { items } = await accountant.get('/payroll');
  await page.setViewportSize({ width: 794, height: 1123 });
  await page.setContent(await accountant.get(`/payroll/${items[0].id}/document`));
  await capture(page, 'document-payslip');
});
