import type { inbox as english } from '../en/inbox';
import type { Translation } from '../types';

export const inbox: Translation<typeof english> = {
  notifications: {
    unread: 'غير مقروء',
    unreadCount_zero: 'لا إشعارات غير مقروءة',
    unreadCount_one: 'إشعار واحد غير مقروء',
    unreadCount_two: 'إشعاران غير مقروءين',
    unreadCount_few: '{{count}} إشعارات غير مقروءة',
    unreadCount_many: '{{count}} إشعارًا غير مقروء',
    unreadCount_other: '{{count}} إشعار غير مقروء',
    manyUnread: 'أكثر من 99 إشعارًا غير مقروء',
    markAllRead: 'تحديد الكل كمقروء',
    emptyTitle: 'لا جديد',
    emptyMessage: 'ستجد هنا كل ما يحتاج إلى متابعتك.',
    kinds: {
      job_assigned: 'مهمة جديدة لك',
      estimate_sent: 'عرض سعر بانتظار ردّك',
      estimate_answered: 'ردّ العميل على عرض السعر',
      part_requested: 'طلب قطعة: {{name, isolate}}',
      part_issued: 'تم صرف: {{name, isolate}}',
      part_rejected: 'رُفض طلب: {{name, isolate}}',
      part_short: 'الكمية لا تكفي: {{name, isolate}}',
      vehicle_ready: 'السيارة جاهزة',
      join_requested: 'طلب انضمام من {{name, isolate}}',
    },
  },
  uploads: {
    title: 'قائمة الرفع',
    uploadNow: 'ارفع الآن',
    fix: 'تصحيح',
    emptyTitle: 'تم رفع كل شيء',
    emptyMessage: 'ما تحفظه دون اتصال من استلام وصور وفحوصات ومهام ينتظر هنا.',
    refusedToast: 'تعذّر رفع شيء حفظته. اضغط لمراجعته.',
    discardTitle: 'تجاهل «{{name}}»؟',
    discardMessage: 'سيُحذف من هذا الجوال ولن يُرفع.',
    discardCheckInMessage: 'سيُحذف الاستلام وصوره من هذا الجوال ولن يُرفع.',
    kinds: {
      check_in: 'استلام سيارة',
      photo: 'صورة',
      inspection: 'فحص',
      task_started: 'بدء مهمة',
      task_done: 'إنجاز مهمة',
    },
    statuses: { uploading: 'جارٍ الرفع', waiting: 'بالانتظار', refused: 'لم يُقبل' },
  },
};
