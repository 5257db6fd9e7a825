import type { TestUser } from './api';
import { createReadyOrder } from './workOrders';

/** Issues an invoice of 230.00 and records a cash payment of `paidAmount` on it. */
export async function createPaidInvoice(owner: TestUser, paidAmount: string) {
  const order = await createReadyOrder(owner);
  const invoice = await owner.post(`/work-orders/${order.id}/invoices`);
  await owner.post(`/invoices/${invoice.id}/payments`, { amount: paidAmount, method: 'cash' });
  return invoice;
}
