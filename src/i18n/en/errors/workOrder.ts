import type { WorkOrderErrorCode } from '../../../services/api/generated';

export const workOrderErrors = {
  invalid_stage: "That can't be done at this order's stage.",
  work_order_closed: 'This work order is closed.',
} satisfies Record<WorkOrderErrorCode, string>;
