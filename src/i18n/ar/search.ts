import type { search as english } from '../en/search';
import type { Translation } from '../types';

export const search: Translation<typeof english> = {
  title: 'البحث',
  placeholders: {
    office: 'اللوحة أو الاسم أو الجوال أو الرقم',
    store: 'اسم القطعة أو رمزها',
    technician: 'اللوحة أو رقم الهيكل أو أمر العمل',
    customer: 'اللوحة أو رقم الطلب أو الفاتورة',
  },
  hints: {
    office: 'ابحث عن السيارات والعملاء وأوامر العمل. اكتب اللوحة بالحروف العربية أو الإنجليزية.',
    store: 'ابحث عن أي قطعة في المستودع بالعربية أو الإنجليزية.',
    technician: 'ابحث في أوامر العمل المسندة إليك.',
    customer: 'ابحث في سياراتك وطلباتك وفواتيرك.',
  },
  emptyTitle: 'عمّ تبحث؟',
  typeMore: 'اكتب 3 أحرف أو أكثر للبحث في كل السجلات.',
  recent: 'فُتحت مؤخرًا',
  clearRecent: 'مسح العناصر الأخيرة',
  groups: {
    work_orders: 'أوامر العمل',
    vehicles: 'السيارات',
    customers: 'العملاء',
    invoices: 'الفواتير',
    parts: 'قطع الغيار',
  },
  inStock: 'المتوفر {{quantity}}',
};
