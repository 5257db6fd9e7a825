import type { Page } from '@playwright/test';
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
  type TestUser,
} from './support';
import { buildLabourLine } from './support/estimates';
import {
  createInvoice,
  createPaidInvoice,
  decodeTaxQrCode,
  getVisibleByTestId,
  payInvoice,
} from './support/invoices';
import { createOrderInProgress } from './support/workOrders';
import { createPart } from './support/store';

test.use({ deviceScaleFactor: 3 });

async function chooseMenuAction(page: Page, name: RegExp) {
  await getButton(page, 'More actions').click();
  await getButton(page, name).click();
}

test('the QR code of a Saudi invoice decodes to seller, tax number, time, total and tax', async ({
  workshop,
  openApp,
}) => {
  const invoice = await createInvoice(workshop.owner);
  const page = await openApp(await workshop.addMember('accountant'));
  await openTab(page, 'Invoices');
  await getButton(page, /INV-000001/).click();

  const qrCode = page.getByRole('img', { name: 'Tax QR code' });

  await expect(async () => {
    expect(decodeTaxQrCode(await qrCode.screenshot())).toEqual([
      'Al Noor Auto Care',
      '310122393500003',
      invoice.issued_at.replace(/\.\d+/, ''),
      '230.00',
      '30.00',
    ]);
  }).toPass({ timeout: 15_000 });
});

test('a percentage discount is previewed and then invoiced', async ({ workshop, openApp }) => {
  const order = await createOrderInProgress(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoicePreview', { workOrderId: order.id });

  await page.getByRole('tab', { name: 'Percent' }).click();
  await getField(page, /^Discount/).fill('10');
  await expect(page.getByTestId('amount-due')).toContainText('SAR 207.00');
  await getButton(page, 'Issue invoice').click();

  await expect(getVisibleText(page, 'INV-000001')).toBeVisible();
  await expect(getVisibleByTestId(page, 'invoice-total')).toContainText('207.00');
});

async function createOrderWithUnissuedPart(owner: TestUser) {
  const part = await createPart(owner);
  const line = buildLabourLine('Oil filter', '35', { kind: 'part', part_id: part.id, qty: '2' });
  return { part, order: await createOrderInProgress(owner, {}, [line]) };
}

test('the owner issues a billed part from the preview', async ({ workshop, openApp }) => {
  const { part, order } = await createOrderWithUnissuedPart(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoicePreview', { workOrderId: order.id });

  await getButton(page, 'Issue now').click();

  await expect(getVisibleText(page, 'Billed, but not issued from the store')).toBeHidden();
  expect((await workshop.owner.get(`/parts/${part.id}`)).on_hand).toBe('8');
});

test('the preview warns of a billed part that was not issued', async ({ workshop, openApp }) => {
  const { order } = await createOrderWithUnissuedPart(workshop.owner);
  const page = await openApp(workshop.owner);

  await openScreen(page, 'InvoicePreview', { workOrderId: order.id });

  await expect(getVisibleText(page, 'Billed, but not issued from the store')).toBeVisible();
  await expect(getVisibleText(page, '2 × Oil filter')).toBeVisible();
});

test('an accountant adds the missing VAT number and carries on to the invoice', async ({
  createWorkshop,
  openApp,
}) => {
  const workshop = await createWorkshop({ tax_number: undefined });
  const order = await createOrderInProgress(workshop.owner);
  const page = await openApp(await workshop.addMember('accountant'));
  await openScreen(page, 'InvoicePreview', { workOrderId: order.id });

  await getButton(page, 'Issue invoice').click();
  await getField(page, 'VAT number').fill('310122393500003');
  await expect(getField(page, 'Street')).toHaveCount(0);
  await getButton(page, 'Save and continue').click();

  await expect(getVisibleText(page, 'Simplified tax invoice')).toBeVisible();
});

test('a deposit is deducted from the final invoice', async ({ workshop, openApp }) => {
  const order = await createOrderInProgress(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id, tab: 'money' });

  await getButton(page, 'Take deposit').click();
  await getField(page, 'Amount').fill('100');
  await getButton(page, 'Save deposit').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await getButton(page, 'Preview invoice').click();

  await expect(page.getByTestId('amount-due')).toContainText('SAR 130.00');
});

test('a paid invoice is voided with a refund and invoiced again', async ({ workshop, openApp }) => {
  const invoice = await createInvoice(workshop.owner);
  await payInvoice(workshop.owner, invoice, '230', 'card');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id });

  await chooseMenuAction(page, /^Void invoice/);
  await expect(getVisibleText(page, 'Card · SAR 230.00')).toBeVisible();
  await getField(page, 'Reason').fill('Wrong price');
  await getButton(page, 'Void invoice').click();
  await expect(getButton(page, /^Refund · Card.*-230\.00/)).toBeVisible();
  await expect(getButton(page, 'Credit note, INV-000002')).toBeVisible();

  await getButton(page, 'Invoice again').click();
  await getButton(page, 'Issue invoice').click();
  await expect(getVisibleText(page, 'INV-000003')).toBeVisible();
});

test('invoicing offline says that a connection is needed', async ({ workshop, openApp }) => {
  const order = await createOrderInProgress(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoicePreview', { workOrderId: order.id });
  await expect(page.getByTestId('amount-due')).toBeVisible();

  await setOnline(page, false);
  await getButton(page, 'Issue invoice').click();

  await expect(getVisibleText(page, /^Connection needed/)).toBeVisible();
});

test("an overdue reminder is written in the customer's language", async ({
  workshop,
  openApp,
  advanceClock,
}) => {
  const invoice = await createInvoice(workshop.owner);
  await workshop.owner.patch(`/customers/${invoice.customer_id}`, { locale: 'ar' });
  await advanceClock(3 * 24 * 60 * 60);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Invoices', { filter: 'overdue' });

  await getButton(page, /INV-000001/).click();
  await getButton(page, 'Send a reminder').click();

  const { text } = await waitForOutput(page, 'shareText');
  expect(text).toContain('مبلغ 230.00 ر.س من الفاتورة INV-000001');
});

test('a Saudi invoice is shared as UBL', async ({ workshop, openApp }) => {
  const invoice = await createInvoice(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id });

  await chooseMenuAction(page, /^Share XML/);

  const { fileName, content } = await waitForOutput(page, 'shareFile');
  expect(fileName).toBe('INV-000001.xml');
  expect(content).toContain('<cbc:ProfileID>reporting:1.0</cbc:ProfileID>');
});

test('the preview after a void leads to the lines', async ({ workshop, openApp }) => {
  const invoice = await createInvoice(workshop.owner);
  await workshop.owner.post(`/invoices/${invoice.id}/void`, { reason: 'Wrong price' });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoicePreview', { workOrderId: invoice.work_order_id });

  await getButton(page, 'Correct the lines').click();

  await expect(page.getByRole('tab', { name: 'Money', selected: true })).toBeVisible();
});

test('a car is handed over from its paid invoice', async ({ workshop, openApp }) => {
  const invoice = await createPaidInvoice(workshop.owner, '230');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id });

  await getButton(page, 'Hand over').click();
  await getButton(page, 'Confirm handover').click();

  await expect
    .poll(async () => (await workshop.owner.get(`/work-orders/${invoice.work_order_id}`)).stage)
    .toBe('delivered');
});
