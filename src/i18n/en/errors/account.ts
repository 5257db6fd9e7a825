import type { AccountErrorCode } from '../../../services/api/generated';

export const accountErrors = {
  invalid_credentials: "That email and password don't match.",
  email_taken: 'That email already has an account. Sign in instead.',
  wrong_password: "That isn't your current password.",
  invalid_email_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_id_token: "That sign-in didn't go through. Please start it again.",
  email_confirmation_required: 'Confirm your email to finish signing in.',
  email_not_verified: 'Verify your email first.',
  identity_taken: 'That sign-in already belongs to another Miftah account.',
} satisfies Record<AccountErrorCode, string>;
