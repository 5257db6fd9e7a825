import type { TestUser } from './api';
import { checkInVehicle } from './checkIn';
import { buildLabourLine, sendEstimate } from './estimates';
import { createPart } from './store';

const DEFAULT_LINES = [
  buildLabourLine('Replace brake pads', '200', { description_ar: 'تغيير فحمات الفرامل' }),
];

/** Checks in a vehicle with `fields`, and approves `lines`: by default one task of 230.00 with tax. */
export async function createOrderInProgress(
  owner: TestUser,
  fields = {},
  lines: object[] = DEFAULT_LINES,
) {
  const { id } = await checkInVehicle(owner, fields);
  await (await sendEstimate(owner, id, lines)).respond();
  return owner.get(`/work-orders/${id}`);
}

/** Creates a ready order of 230.00 that has no invoice. */
export async function createReadyOrder(owner: TestUser) {
  const order = await createOrderInProgress(owner);
  await owner.post(`/tasks/${order.tasks[0].id}/complete`);
  return order;
}

/** Requests 2 of a new part with a stock of 10 for the order, and returns the request. */
export async function requestPart(owner: TestUser, workOrderId: string) {
  const part = await createPart(owner, {
    sku: 'BP-1',
    name: 'Brake pad set',
    min_level: '1',
    cost: '100',
    price: '150',
  });
  return owner.post('/part-requests', { work_order_id: workOrderId, part_id: part.id, qty: '2' });
}
