import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openScreen,
  openTab,
  setOnline,
  test,
  waitForOutput,
} from './support';
import { createVehicle } from './support/checkIn';
import { createInvoice, getVisibleByTestId, payInvoice } from './support/invoices';

test('a payment above the balance is rejected, and the full amount pays the invoice and gives a receipt', async ({
  workshop,
  openApp,
}) => {
  await createInvoice(workshop.owner);
  const page = await openApp(await workshop.addMember('accountant'));
  await openTab(page, 'Invoices');
  await getButton(page, /INV-000001/).click();
  await getButton(page, 'Record payment').click();

  await getField(page, 'Amount').fill('250');
  await expect(getButton(page, 'Save payment')).toBeDisabled();
  await expect(getVisibleText(page, 'That is more than the balance of SAR 230.00.')).toBeVisible();

  await getField(page, 'Amount').fill('230');
  await getButton(page, 'Save payment').click();
  await getButton(page, 'Share receipt').click();
  const receipt = await waitForOutput(page, 'shareFile');
  expect(receipt.fileName).toBe('RCT-000001.pdf');
  expect(receipt.content).toContain('SAR 230.00');

  await getButton(page, 'Done').click();
  await expect(page.getByTestId('invoice-card')).toContainText('Paid');
});

test('a payment is split between card and cash, with change', async ({ workshop, openApp }) => {
  const invoice = await createInvoice(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id, opensPayment: true });

  await getField(page, 'Amount').fill('١٠٠٫٥٠');
  await page.getByRole('radio', { name: 'Card' }).click();
  await getButton(page, 'Save payment').click();
  await getButton(page, 'Record the rest').click();
  await expect(getField(page, 'Amount')).toHaveValue('129.50');
  await getField(page, /^Cash tendered/).fill('200');
  await expect(getVisibleText(page, 'SAR 70.50')).toBeVisible();
  await getButton(page, 'Save payment').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Card, RCT-000001.*100\.50$/)).toBeVisible();
  await expect(getButton(page, /^Cash, RCT-000002.*129\.50$/)).toBeVisible();
});

test('a mistyped payment is reversed and owed again', async ({ workshop, openApp }) => {
  const invoice = await createInvoice(workshop.owner);
  await payInvoice(workshop.owner, invoice, '200');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id });

  await getButton(page, /RCT-000001/).click();
  await getButton(page, 'Reverse payment').click();
  await getField(page, 'Reason').fill('Typed 200 for 20');
  await getButton(page, 'Reverse payment').last().click();

  await expect(getButton(page, /^Reversal · Cash.*-200\.00$/)).toBeVisible();
  await expect(page.getByTestId('invoice-card')).toContainText('Unpaid');
});

test('a payment offline says that a connection is needed and keeps the amount', async ({
  workshop,
  openApp,
}) => {
  const invoice = await createInvoice(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id, opensPayment: true });
  await getField(page, 'Amount').fill('100');

  await setOnline(page, false);
  await getButton(page, 'Save payment').click();

  await expect(getVisibleText(page, /^Connection needed/)).toBeVisible();
  await expect(getField(page, 'Amount')).toHaveValue('100');
});

test('Collected today opens the payments behind it', async ({ workshop, openApp }) => {
  const invoice = await createInvoice(workshop.owner);
  await payInvoice(workshop.owner, invoice, '20');
  await payInvoice(workshop.owner, invoice, '50', 'card');
  const page = await openApp(workshop.owner);

  await getButton(page, /^Collected today/).click();
  await expect(getVisibleByTestId(page, 'list-total')).toContainText('70.00');
  await page.getByRole('tab', { name: 'Card' }).click();

  await expect(getVisibleByTestId(page, 'list-total')).toContainText('50.00');
});

test("one payment is spread over a customer's invoices and shown on the statement", async ({
  workshop,
  openApp,
}) => {
  const orderFields = {
    vehicle_id: (await createVehicle(workshop.owner)).id,
    allow_duplicate: true,
  };
  const invoice = await createInvoice(workshop.owner, undefined, orderFields);
  await createInvoice(workshop.owner, undefined, orderFields);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CustomerStatement', { customerId: invoice.customer_id });

  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill('300');
  await getButton(page, 'Save payment').click();
  await expect(page.getByTestId('current-balance')).toContainText('160.00');
  await expect(getButton(page, /^RCT-000002, Payment.*-70\.00$/)).toBeVisible();

  await getButton(page, 'Share statement').click();
  expect((await waitForOutput(page, 'shareFile')).content).toContain('SAR 160.00');
});
