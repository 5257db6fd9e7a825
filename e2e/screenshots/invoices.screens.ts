import { createWorkshop } from '../support/api';
import { buildLabourLine } from '../support/estimates';
import { checkInVehicle } from '../support/checkIn';
import { createInvoice, createPaidInvoice, payInvoice } from '../support/invoices';
import { createOrderInProgress } from '../support/workOrders';
import { capture, getButton, getField, openScreen, test } from './support';

const LINES = [
  buildLabourLine('Replace front brake pads', '180', { description_ar: 'تغيير الفحمات الأمامية' }),
  buildLabourLine('Brake pad set, front', '320', {
    kind: 'part',
    description_ar: 'طقم فحمات أمامي',
  }),
  buildLabourLine('Brake fluid DOT 4', '75', {
    kind: 'part',
    qty: '2',
    description_ar: 'زيت فرامل DOT 4',
  }),
];

test('invoice and payment lists', async ({ openApp, getSeededUser, t }) => {
  const accountant = await getSeededUser('accountant');
  const [overdueInvoice] = (await accountant.get('/invoices?status=overdue')).items;
  const page = await openApp(accountant);
  await page.getByRole('tab').nth(1).click();
  await capture(page, 'invoices');

  await openScreen(page, 'Invoices', { filter: 'overdue' });
  await capture(page, 'invoices-overdue');
  await openScreen(page, 'InvoiceDetail', { invoiceId: overdueInvoice.id });
  await capture(page, 'invoice-overdue');
  await openScreen(page, 'CustomerStatement', { customerId: overdueInvoice.customer_id });
  await capture(page, 'customer-statement');

  await openScreen(page, 'Payments');
  await getButton(page, t('reports.customRange.title')).click();
  await capture(page, 'period-sheet');
  await page.getByText(t('reports.presets.last7Days')).last().click();
  await capture(page, 'payments');
});

test('paying and voiding an invoice', async ({ openApp, workshop, t }) => {
  const invoice = await createInvoice(workshop.owner, LINES);
  await payInvoice(workshop.owner, invoice, '200');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id });
  await capture(page, 'invoice');

  await getButton(page, t('invoices.payment.record')).click();
  await getField(page, t('common.labels.amount')).fill('600.00');
  await capture(page, 'payment-sheet-error');
  await getField(page, t('common.labels.amount')).fill('547.50');
  await getField(page, new RegExp(t('invoices.payment.tendered'))).fill('600');
  await capture(page, 'payment-sheet');
  await getButton(page, t('invoices.payment.save')).click();
  await capture(page, 'payment-received');
  await getButton(page, t('common.actions.done')).click();
  await capture(page, 'invoice-paid');

  await getButton(page, t('common.actions.more')).click();
  await capture(page, 'invoice-menu');
  await getButton(page, new RegExp(`^${t('invoices.void.action')}`)).click();
  await getField(page, t('common.labels.reason')).fill('Wrong price');
  await capture(page, 'invoice-void-sheet');
  await getButton(page, t('invoices.void.action')).click();
  await capture(page, 'invoice-void');
  await getButton(page, new RegExp(`^${t('invoices.kinds.credit_note')}`)).click();
  await capture(page, 'credit-note');
  await openScreen(page, 'InvoicePreview', { workOrderId: invoice.work_order_id });
  await capture(page, 'invoice-preview-after-void');
});

test('invoicing in a new workshop', async ({ openApp, serverUrl, t }) => {
  const { owner } = await createWorkshop(serverUrl, { tax_number: undefined, address: undefined });
  const order = await createOrderInProgress(owner, {}, LINES);
  await owner.patch('/workshop', { tax_rate: '5' });
  const page = await openApp(owner);
  await openScreen(page, 'Invoices');
  await capture(page, 'invoices-empty');
  await openScreen(page, 'Payments');
  await capture(page, 'payments-empty');

  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id, tab: 'money' });
  await getButton(page, t('invoices.billing.preview')).scrollIntoViewIfNeeded();
  await capture(page, 'order-billing');
  await getButton(page, t('invoices.billing.preview')).click();
  await getField(page, new RegExp(`^${t('invoices.bill.discount')}`)).fill('50');
  await capture(page, 'invoice-preview');
  await getButton(page, t('invoices.preview.issue')).click();
  await capture(page, 'tax-profile-sheet');
});

test('a deposit and its reversal', async ({ openApp, workshop, t }) => {
  const order = await createOrderInProgress(workshop.owner, {}, LINES);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: order.id, tab: 'money' });
  await getButton(page, t('invoices.billing.takeDeposit')).click();
  await getField(page, t('common.labels.amount')).fill('300');
  await capture(page, 'deposit-sheet');
  await getButton(page, t('invoices.billing.saveDeposit')).click();
  await getButton(page.getByRole('dialog'), t('common.actions.done')).click();

  await getButton(page, /INV-000001/).click();
  await capture(page, 'deposit-invoice');
  await getButton(page, /RCT-000001/).click();
  await capture(page, 'receipt-sheet');
  await getButton(page, t('invoices.payment.reverse')).click();
  await capture(page, 'payment-reverse-sheet');
});

test('an order that cannot be invoiced', async ({ openApp, workshop }) => {
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoicePreview', { workOrderId: order.id });
  await capture(page, 'invoice-preview-blocked');
});

test('the paid invoice of a ready car', async ({ openApp, workshop }) => {
  const invoice = await createPaidInvoice(workshop.owner, '230');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id });
  await capture(page, 'invoice-handover');
});
