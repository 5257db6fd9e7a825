import type { TestUser } from './api';
import { checkInVehicle } from './checkIn';
import { buildLabourLine, sendEstimate } from './estimates';

/** Creates a ready order for Faisal's Camry, approved at 200.00 plus tax. */
export async function createReadyOrder(owner: TestUser) {
  const order = await checkInVehicle(owner);
  await (await sendEstimate(owner, order.id, [buildLabourLine('Brakes', '200')])).respond();
  const { tasks } = await owner.get(`/work-orders/${order.id}`);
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
