import type { AccountErrorCode } from '../../../services/api/generated';

export const accountErrors = {
  invalid_credentials: "That email and password don't match.",
  email_taken: 'That email already has an account. Sign in instead.',
} satisfies Record<AccountErrorCode, string>;
