import type { shell as english } from '../en/shell';
import type { Translation } from '../types';

export const shell: Translation<typeof english> = {
  tabs: {
    account: 'حسابي',
    bills: 'المشتريات',
    bookings: 'المواعيد',
    cars: 'السيارات',
    customers: 'العملاء',
    home: 'الرئيسية',
    inspections: 'الفحوصات',
    invoices: 'الفواتير',
    jobs: 'المهام',
    money: 'المالية',
    more: 'المزيد',
    myParts: 'طلباتي',
    orders: 'الطلبات',
    reports: 'التقارير',
    stock: 'المخزون',
    supplierOrders: 'أوامر الشراء',
    suppliers: 'الموردون',
  },
  switcher: {
    title: 'تبديل الدور',
    personal: 'سياراتي',
  },
  offline: {
    title: 'لا يوجد اتصال',
    message: 'هذه الصفحة غير محفوظة على جوالك بعد. ستظهر عند عودة الاتصال.',
  },
  crash: {
    title: 'حدث خطأ',
    message: 'عملك المحفوظ لم يتأثر. أعد تشغيل مفتاح للمتابعة.',
    restart: 'إعادة التشغيل',
  },
  photosFailed: 'تعذّر فتح الكاميرا أو معرض الصور.',
  signOut: 'تسجيل الخروج',
  otherLanguage: 'English',
};
