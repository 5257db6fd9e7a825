import type { CustomerErrorCode } from '../../../services/api/generated';

export const customerErrors = {
  customer_has_orders: "This customer has work orders, so they can't be deleted.",
} satisfies Record<CustomerErrorCode, string>;
