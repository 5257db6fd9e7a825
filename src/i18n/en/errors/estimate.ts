import type { EstimateErrorCode } from '../../../services/api/generated';

export const estimateErrors = {
  estimate_expired: 'This estimate has expired.',
} satisfies Record<EstimateErrorCode, string>;
