import type { TestUser } from './api';
import { checkInVehicle } from './checkIn';

/** Creates a ready order for Faisal's Camry, approved at 200.00 plus tax. */
export async function createReadyOrder(owner: TestUser) {
  const order = await checkInVehicle(owner);
  const path = `/work-orders/${order.id}`;
  const line = {
    kind: 'labour',
    description: 'Brakes',
    qty: '1',
    unit_price: '200',
    taxable: true,
  };
  const estimate = await owner.post(`${path}/estimates`, { lines: [line] });
  const { token } = await owner.post(`${path}/estimates/${estimate.id}/send`);
  await owner.post(`/estimates/${token}/respond`, {
    signer_name: 'Faisal',
    approved_line_ids: [estimate.lines[0].id],
  });
  const { tasks } = await owner.get(path);
  await owner.post(`/tasks/${tasks[0].id}/complete`);
  return order;
}

/** Issues an invoice of 230.00 and records a cash payment of `paidAmount` on it. */
export async function createPaidInvoice(owner: TestUser, paidAmount: string) {
  const order = await createReadyOrder(owner);
  const invoice = await owner.post(`/work-orders/${order.id}/invoices`);
  await owner.post(`/invoices/${invoice.id}/payments`, { amount: paidAmount, method: 'cash' });
  return invoice;
}
