import type { portal as english } from '../en/portal';
import type { Translation } from '../types';

export const portal: Translation<typeof english> = {
  callWorkshop: 'اتصل بالورشة',
  stages: {
    checked_in: 'استلمتها الورشة',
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
      'الرابط يفتح طلبًا واحدًا فقط. اطلب من الورشة تأكيد حسابك أو إعطاءك رمز الربط.',
    enterCode: 'إدخال الرمز',
    workshops: 'الورش المرتبطة',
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
    title: 'الطلب',
    numberedTitle: 'طلب رقم {{number}}',
    promised: 'موعد التسليم {{time}}',
    checkedIn: 'دخلت الورشة {{time}}',
    approvedWork: 'الأعمال التي وافقت عليها',
    inspection: 'نتائج الفحص',
    checkIn: 'عند دخول الورشة',
    passedItems_zero: 'لا توجد بنود سليمة',
    passedItems_one: 'بند واحد سليم',
    passedItems_two: 'بندان سليمان',
    passedItems_few: '{{count}} بنود سليمة',
    passedItems_many: '{{count}} بندًا سليمًا',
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
