import type { WorkOrderErrorCode } from '../../../services/api/generated';

export const workOrderErrors = {
  invalid_stage: 'لا يمكن تنفيذ ذلك في المرحلة الحالية لأمر العمل.',
  work_order_closed: 'أمر العمل مغلق.',
} satisfies Record<WorkOrderErrorCode, string>;
