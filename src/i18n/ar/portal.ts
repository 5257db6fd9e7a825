import type { portal as english } from '../en/portal';
import type { Translation } from '../types';

export const portal: Translation<typeof english> = {
  callWorkshop: 'اتصل بالورشة',
  stages: {
    checked_in: 'تم الاستلام',
    inspecting: 'قيد الفحص',
    awaiting_approval: 'بانتظار موافقتك',
    in_progress: 'قيد الإصلاح',
    ready: 'جاهزة للاستلام',
    delivered: 'تم التسليم',
    cancelled: 'ملغى',
  },
  home: {
    title: 'سياراتي',
    lastVisit: 'آخر زيارة {{date}}',
    noVisits: 'لا توجد زيارات بعد',
    emptyTitle: 'لا توجد سيارات بعد',
    emptyMessage: 'تظهر سيارتك هنا عندما تستلمها الورشة.',
    unconfirmedTitle: 'اعرض كل سياراتك وفواتيرك',
    unconfirmedMessage:
      'الرابط يفتح أمر عمل واحداً فقط. اطلب من الورشة تأكيد حسابك أو إعطاءك رمز الربط.',
    enterCode: 'إدخال الرمز',
    workshops: 'ورشي',
    addWorkshop: 'إضافة برمز',
  },
  pendingEstimate: {
    title: 'عرض سعر ينتظر ردّك',
    validUntil: 'صالح حتى {{date}}',
    review: 'مراجعة عرض السعر',
  },
  orders: {
    title: 'الطلبات',
    history: 'سجل الصيانة',
    emptyTitle: 'لا توجد طلبات بعد',
    emptyMessage: 'تظهر هنا كل زيارة للورشة مع فحصها وفاتورتها.',
  },
  order: {
    title: 'أمر عمل',
    numberedTitle: 'أمر عمل رقم {{number}}',
    promised: 'موعد التسليم {{time}}',
    checkedIn: 'استُلمت {{time}}',
    approvedWork: 'الأعمال التي وافقت عليها',
    inspection: 'نتائج الفحص',
    checkIn: 'عند الاستلام',
    passedItems_zero: 'لا توجد بنود سليمة',
    passedItems_one: 'بند واحد سليم',
    passedItems_two: 'بندان سليمان',
    passedItems_few: '{{count}} بنود سليمة',
    passedItems_many: '{{count}} بنداً سليماً',
    passedItems_other: '{{count}} بند سليم',
  },
  invoices: {
    title: 'الفواتير',
    receipts: 'سندات القبض',
    sharePdf: 'مشاركة PDF',
    emptyTitle: 'لا توجد فواتير بعد',
    emptyMessage: 'تظهر فواتيرك هنا فور إصدارها من الورشة.',
  },
};
