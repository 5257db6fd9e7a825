import type { TestUser } from './api';

/** Creates an oil filter with 10 in stock and a minimum of 2. `overrides` replace its fields. */
export function createPart(client: TestUser, overrides = {}) {
  const part = {
    sku: 'OF-1100',
    name: 'Oil filter',
    on_hand: '10',
    min_level: '2',
    cost: '18',
    price: '35',
  };
  return client.post('/parts', { ...part, ...overrides });
}

export function createSupplier(client: TestUser) {
  return client.post('/suppliers', { name: 'Gulf Auto Parts', phone: '0501234567' });
}

/** Places an order with a new supplier for 10 of `part` at 20.00 each. */
export async function placeSupplierOrder(client: TestUser, part: { id: string }) {
  const supplier = await createSupplier(client);
  const lines = [{ part_id: part.id, qty: '10', cost: '20' }];
  const draft = await client.post('/supplier-orders', { supplier_id: supplier.id, lines });
  return client.post(`/supplier-orders/${draft.id}/submit`);
}
