import type { CustomerErrorCode } from '../../../services/api/generated';

export const customerErrors = {
  customer_has_orders:
    "This customer or one of their cars has work orders, so they can't be deleted.",
  customer_already_linked: 'This customer already has a linked account. Unlink it first.',
  vehicle_has_orders: "This vehicle has work orders, so it can't be deleted.",
  vehicle_has_open_order: 'This car is still in the workshop on order #{{number}}.',
  appointment_not_booked: 'This booking was already checked in or cancelled.',
  photo_limit_reached: 'The limit of {{max}} photos is reached. Remove one to add another.',
} satisfies Record<CustomerErrorCode, string>;
