import { createWorkshop } from '../support/api';
import { createVehicle } from '../support/checkIn';
import { buildLabourLine } from '../support/estimates';
import { createInvoice, payInvoice } from '../support/invoices';
import { createPart } from '../support/store';
import { capture, getButton, openScreen, test } from './support';

const KUWAITI_WORKSHOP = { country: 'KW', tax_number: undefined, address: undefined };
const COMPANY_NAME = 'Abdulrahman Al Mutairi and Sons General Trading and Contracting Company';
const PART_NAME = 'Complete automatic transmission assembly with torque converter, reconditioned';
const PART_NAME_AR = 'ناقل حركة أوتوماتيكي كامل مع محول العزم، مجدد من الوكالة';

async function createLargeInvoice(owner, unitPrice: string) {
  const vehicle = await createVehicle(owner, {}, { name: COMPANY_NAME });
  const line = buildLabourLine(PART_NAME, unitPrice, { qty: '3', description_ar: PART_NAME_AR });
  const invoice = await createInvoice(owner, [line], { vehicle_id: vehicle.id });
  await payInvoice(owner, invoice, unitPrice, 'transfer');
  return invoice;
}

test('a seven-digit Saudi invoice', async ({ openApp, workshop }) => {
  const invoice = await createLargeInvoice(workshop.owner, '1234567.89');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id });
  await page.getByTestId('invoice-total').scrollIntoViewIfNeeded();
  await capture(page, 'large-invoice-qr');
});

test('billing in a three-decimal currency', async ({ openApp, serverUrl, t }) => {
  const { owner } = await createWorkshop(serverUrl, KUWAITI_WORKSHOP);
  const invoice = await createLargeInvoice(owner, '1234567.891');
  const page = await openApp(owner);
  for (const [screen, name] of [
    ['Invoices', 'invoices'],
    ['Payments', 'payments'],
    ['Reports', 'reports'],
  ] as const) {
    await openScreen(page, screen);
    await capture(page, `large-${name}`);
  }
  await openScreen(page, 'CustomerStatement', { customerId: invoice.customer_id });
  await capture(page, 'large-statement');
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id });
  await capture(page, 'large-invoice');
  await getButton(page, t('invoices.payment.record')).click();
  await capture(page, 'large-payment-sheet');
});

test('purchasing in a three-decimal currency', async ({ openApp, serverUrl, t }) => {
  const { owner } = await createWorkshop(serverUrl, KUWAITI_WORKSHOP);
  const part = await createPart(owner, {
    name: PART_NAME,
    name_ar: PART_NAME_AR,
    on_hand: '1250.5',
    min_level: '2000',
    unit: 'litre',
    cost: '1234.567',
    price: '2345.678',
  });
  const supplier = await owner.post('/suppliers', { name: COMPANY_NAME, phone: '22451234' });
  const lines = [{ part_id: part.id, qty: '1000', cost: '1234.567' }];
  const order = await owner.post('/supplier-orders', { supplier_id: supplier.id, lines });
  await owner.post('/supplier-bills', {
    supplier_id: supplier.id,
    reference: 'INV-2027-000123456',
    amount: '1234567',
    due_date: '2020-01-31',
  });
  const page = await openApp(owner);
  for (const [screen, name] of [
    ['Parts', 'parts'],
    ['SupplierOrders', 'supplier-orders'],
    ['SupplierBills', 'supplier-bills'],
  ] as const) {
    await openScreen(page, screen);
    await capture(page, `large-${name}`);
  }
  await openScreen(page, 'PartDetail', { partId: part.id });
  await capture(page, 'large-part-detail');
  await openScreen(page, 'SupplierOrderDetail', { supplierOrderId: order.id });
  await capture(page, 'large-supplier-order');
  await getButton(page, t('common.actions.edit')).click();
  await capture(page, 'large-supplier-order-form');
});

test('payroll in a three-decimal currency', async ({ openApp, serverUrl }) => {
  const { owner, addMember } = await createWorkshop(serverUrl, KUWAITI_WORKSHOP);
  const member = await addMember(
    ['reception', 'storekeeper', 'accountant'],
    'Abdulrahman Mohammed Abdulaziz Al Mutairi',
  );
  await owner.patch(`/memberships/${member.membershipId}`, { monthly_base: '1234567.891' });
  const month = '2027-01';
  const { items } = await owner.post('/payroll/generate', { month });
  await owner.post(`/payroll/${items[0].id}/pay`);
  const page = await openApp(owner);
  await openScreen(page, 'Payroll', { month });
  await capture(page, 'large-payroll');
  await openScreen(page, 'PayrollEntry', { payrollEntryId: items[0].id });
  await capture(page, 'large-payslip');
});
