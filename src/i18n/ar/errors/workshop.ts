import type { WorkshopErrorCode } from '../../../services/api/generated';

export const workshopErrors = {
  invalid_join_code: 'الرمز غير صحيح. تحقق منه وحاول مجددًا.',
  already_member: 'أنت عضو في هذه الورشة.',
  last_owner: 'لا بد للورشة من مالك. عيّن مالكًا آخر أولًا.',
} satisfies Record<WorkshopErrorCode, string>;
