import type { customers as english } from '../en/customers';
import type { Translation } from '../types';

export const customers: Translation<typeof english> = {
  title: 'العملاء',
  searchPlaceholder: 'الاسم أو الجوال أو اللوحة',
  add: 'إضافة عميل',
  added: 'تمت إضافة العميل',
  newTitle: 'عميل جديد',
  emptyTitle: 'لا يوجد عملاء بعد',
  emptyMessage: 'أضف عميلك الأول، مع سيارة أو بدونها.',
};
