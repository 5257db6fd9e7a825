import type { TestUser } from './api';
import { checkInVehicle } from './checkIn';
import { buildLabourLine, sendEstimate } from './estimates';

/** Checks in a vehicle with `fields`, and approves one task of 230.00 with tax. */
export async function createOrderInProgress(owner: TestUser, fields = {}) {
  const { id } = await checkInVehicle(owner, fields);
  const line = buildLabourLine('Replace brake pads', '200', {
    description_ar: 'تغيير فحمات الفرامل',
  });
  await (await sendEstimate(owner, id, [line])).respond();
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
  const part = await owner.post('/parts', {
    sku: 'BP-1',
    name: 'Brake pad set',
    on_hand: '10',
    min_level: '1',
    cost: '100',
    price: '150',
  });
  return owner.post('/part-requests', { work_order_id: workOrderId, part_id: part.id, qty: '2' });
}
