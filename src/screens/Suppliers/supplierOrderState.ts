import type { SupplierOrder } from '../../services/api/generated';

export const ORDER_STATE_APPEARANCES = {
  draft: { icon: 'create-outline', tone: 'gray' },
  ordered: { icon: 'cart-outline', tone: 'blue' },
  partlyReceived: { icon: 'hourglass-outline', tone: 'amber' },
  received: { icon: 'checkmark-circle-outline', tone: 'green' },
  closedShort: { icon: 'remove-circle-outline', tone: 'teal' },
  cancelled: { icon: 'ban-outline', tone: 'gray' },
} as const;

/** Returns the order's status as users see it, which also tells partial deliveries apart. */
export function getOrderState(order: SupplierOrder): keyof typeof ORDER_STATE_APPEARANCES {
  if (!order.is_partly_received) return order.status;
  return order.status === 'ordered' ? 'partlyReceived' : 'closedShort';
}

export function formatOrderNumber(number: number): string {
  return `PO-${String(number).padStart(4, '0')}`;
}

/** Returns the time of the order's latest status change. */
export function getOrderTime(order: SupplierOrder): string {
  return order.closed_at ?? order.ordered_at ?? order.created_at;
}
