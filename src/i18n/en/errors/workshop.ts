import type { WorkshopErrorCode } from '../../../services/api/generated';

export const workshopErrors = {
  invalid_join_code: "That code doesn't work. Check it and try again.",
  already_member: "You're already in this workshop.",
  last_owner: 'A workshop needs an owner. Make someone else an owner first.',
} satisfies Record<WorkshopErrorCode, string>;
