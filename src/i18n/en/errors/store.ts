import type { StoreErrorCode } from '../../../services/api/generated';

export const storeErrors = {
  insufficient_stock:
    'Not enough stock: {{qty, quantity}} needed, only {{on_hand, quantity}} in stock. Stock is unchanged.',
  part_archived: 'Part {{sku, isolate}} is archived. Restore it or choose another part.',
  sku_in_use: 'Another part now has this SKU. Change one of the two first.',
  part_request_resolved: 'This request has already been dealt with.',
  return_exceeds_issued: 'Only {{qty, quantity}} can be returned.',
  supplier_archived: 'This supplier is archived. Restore it or choose another supplier.',
  supplier_order_status_changed: 'This order has changed since you opened it. Check it again.',
  supplier_order_partly_received: 'Part of this order has arrived. Close it short instead.',
  receipt_exceeds_outstanding: 'That is more than the {{qty, quantity}} still expected.',
} satisfies Record<StoreErrorCode, string>;
