import type { WorkshopErrorCode } from '../../../services/api/generated';

export const workshopErrors = {
  invalid_join_code: 'الرمز غير صحيح. تحقق منه وحاول مجددًا.',
  already_member: 'أنت عضو في هذه الورشة.',
  last_owner: 'لا بد من مالك لـ {{workshop_name, isolate}}. عيّن مالكًا آخر أولًا.',
  membership_removed: 'لم يعد هذا الشخص ضمن الفريق. يمكنه الانضمام مجددًا بالرمز.',
  membership_not_pending: 'تمت الموافقة على طلبك بالفعل.',
  currency_locked: 'لا يمكن تغيير الدولة والعملة بعد إصدار مستندات بهما.',
  currency_changed: 'تغيّرت دولة الورشة أو عملتها للتو. راجع المبالغ وحاول مرة أخرى.',
} satisfies Record<WorkshopErrorCode, string>;
