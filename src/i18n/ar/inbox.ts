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
      estimate_approved: 'وافق العميل على عرض السعر',
      estimate_partly_approved: 'وافق العميل على بعض البنود',
      estimate_declined: 'رفض العميل عرض السعر',
      inspection_finished: 'انتهى الفحص، أعدّ عرض السعر',
      part_requested: 'طلب قطعة: {{name, isolate}}',
      part_issued: 'تم صرف: {{name, isolate}}',
      part_rejected: 'رُفض طلب: {{name, isolate}}',
      part_short: 'الكمية لا تكفي: {{name, isolate}}',
      vehicle_ready: 'السيارة جاهزة',
      join_requested: 'طلب انضمام من {{name, isolate}}',
    },
  },
  membershipEnded: 'لم تعد عضوًا في {{name, isolate}}.',
  uploads: {
    title: 'قائمة الرفع',
    uploadNow: 'ارفع الآن',
    fix: 'تصحيح',
    emptyTitle: 'تم رفع كل شيء',
    emptyMessage: 'ما تحفظه دون اتصال من استلام وصور وفحوصات ومهام ينتظر هنا.',
    refusedToast: 'تعذّر رفع شيء حفظته. اضغط لمراجعته.',
    vehicleMissing: 'حُذف العميل أو السيارة أو الموعد. اضغط «تصحيح» لاختيار السيارة من جديد.',
    discard: 'حذف',
    discardPrompts: {
      checkIn: {
        title: 'حذف هذا الاستلام؟',
        message: 'سيُحذف استلام {{vehicle, isolate}} وصوره من هذا الجوال ولن يُرفع.',
      },
      change: {
        title: 'حذف هذا التغيير؟',
        message: 'سيُحذف هذا التغيير على {{vehicle, isolate}} من هذا الجوال ولن يُرفع.',
      },
    },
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
