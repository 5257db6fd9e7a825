import type { WorkshopErrorCode } from '../../../services/api/generated';

export const workshopErrors = {
  invalid_join_code: "That code doesn't work. Check it and try again.",
  already_member: "You're already in this workshop.",
  last_owner: '{{workshop_name, isolate}} needs an owner. Make someone else an owner first.',
  membership_removed: 'This person is no longer on the team. They can join again with the code.',
  membership_not_pending: 'Your request was already approved.',
  currency_locked: "The country and currency can't change, because documents already use them.",
  currency_changed:
    "The workshop's country or currency has just changed. Check the amounts and try again.",
} satisfies Record<WorkshopErrorCode, string>;
