import type { EstimateErrorCode } from '../../../services/api/generated';

export const estimateErrors = {
  estimate_expired: 'انتهت صلاحية عرض السعر.',
} satisfies Record<EstimateErrorCode, string>;
