import type { CustomerErrorCode } from '../../../services/api/generated';

export const customerErrors = {
  customer_has_orders: 'لا يمكن حذف عميل له أو لإحدى سياراته أوامر عمل.',
  customer_already_linked: 'لهذا العميل حساب مربوط. ألغِ ربطه أولًا.',
  vehicle_has_orders: 'لا يمكن حذف سيارة لها أوامر عمل.',
  vehicle_has_open_order: 'هذه السيارة ما زالت في الورشة بأمر العمل رقم {{number}}.',
  appointment_not_booked: 'سبق استلام سيارة هذا الموعد أو إلغاؤه.',
  photo_limit_reached: 'بلغت الحد الأقصى للصور ({{max}}). احذف صورة لإضافة أخرى.',
} satisfies Record<CustomerErrorCode, string>;
