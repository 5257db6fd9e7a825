import type { CustomerErrorCode } from '../../../services/api/generated';

export const customerErrors = {
  customer_has_orders: 'لا يمكن حذف عميل له أوامر عمل.',
} satisfies Record<CustomerErrorCode, string>;
