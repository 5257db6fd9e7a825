import type { CommonErrorCode } from '../../../services/api/generated';

export const commonErrors = {
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: "Your role doesn't allow this. Ask the workshop's owner.",
  membership_inactive: "You're not a member of this workshop any more.",
  not_found: "We couldn't find that. It may have been deleted.",
  validation_failed: 'Some details need correcting. Check them and try again.',
  payload_too_large: 'That is too large to send. The limit is {{max_mib}} MB.',
  unsupported_media_type: "That type of file isn't supported.",
  image_too_large: 'That picture is too large. Choose a smaller one.',
  media_quota_exceeded: "The workshop's photo storage is full.",
  idempotency_key_reused:
    'This was already sent with other details. Check before sending it again.',
  rate_limited: 'Too many attempts. Wait a while and try again.',
  service_unavailable: 'Miftah is unavailable for a moment. Try again shortly.',
  internal_error: 'Something went wrong on our side. Try again.',
} satisfies Record<CommonErrorCode, string>;
