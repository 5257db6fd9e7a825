import type { reports as english } from '../en/reports';
import type { Translation } from '../types';

export const reports: Translation<typeof english> = {
  title: 'التقارير',
  range: '{{from}} – {{to}}',
  highest: 'الأعلى: {{details}}',
  presets: {
    all: 'كل الفترات',
    last30Days: 'آخر 30 يومًا',
    last7Days: 'آخر 7 أيام',
    today: 'اليوم',
    thisMonth: 'هذا الشهر',
    lastMonth: 'الشهر الماضي',
    lastQuarter: 'الربع الماضي',
    thisYear: 'هذه السنة',
    lastYear: 'السنة الماضية',
    custom: 'فترة مخصصة',
  },
  customRange: {
    title: 'اختر الفترة',
    from: 'من',
    to: 'إلى',
    apply: 'تطبيق الفترة',
    reversed: 'اختر تاريخًا لا يسبق بداية الفترة.',
  },
  metrics: {
    revenue: 'الإيرادات',
    collections: 'التحصيل',
    tax_collected: 'الضريبة المحصلة',
    parts_cost: 'القطع المستخدمة',
  },
  descriptions: {
    revenue: 'قبل الضريبة، بعد خصم الإشعارات الدائنة',
    collections: 'بعد خصم الدفعات الملغاة والمستردة',
    tax_collected: 'حسب تاريخ كل مستند',
    parts_cost: 'بسعر التكلفة، بعد خصم المرتجع',
  },
  comparison: {
    up: 'زيادة {{percent}}',
    down: 'انخفاض {{percent}}',
    unchanged: 'دون تغيير',
    previous: 'مقابل {{value}} في الفترة السابقة',
    period: 'مقارنة بالفترة {{range}}',
  },
  performance: {
    title: 'الأداء',
    averageInvoice: 'متوسط الفاتورة',
    approvalRate: 'نسبة البنود المعتمدة',
    partsMargin: 'هامش ربح قطع المخزون',
  },
  technicians: {
    title: 'الفنيون',
    jobs_zero: 'لا مهام',
    jobs_one: 'مهمة واحدة',
    jobs_two: 'مهمتان',
    jobs_few: '{{count}} مهام',
    jobs_many: '{{count}} مهمة',
    jobs_other: '{{count}} مهمة',
    hours: '{{hours}} ساعة',
    empty: 'لم تُنجز مهام في هذه الفترة',
  },
  receivables: {
    title: 'أعمار الديون',
    asOfToday: 'حتى اليوم',
    current: 'غير متأخرة',
    between: 'متأخرة من {{min}} إلى {{max}} يومًا',
    over: 'متأخرة أكثر من {{days}} يومًا',
    empty: 'كل الفواتير مسددة',
  },
  documents: {
    emptyTitle: 'لا مستندات في هذه الفترة',
    emptyMessage: 'ارجع واختر فترة أخرى.',
  },
  parts: {
    used: 'المستخدم: {{quantity}}',
    emptyTitle: 'لم تُصرف قطع في هذه الفترة',
  },
};
