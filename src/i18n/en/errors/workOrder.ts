import type { WorkOrderErrorCode } from '../../../services/api/generated';

export const workOrderErrors = {
  invalid_stage: "That can't be done at this order's stage.",
  work_order_closed: 'This work order is closed.',
  work_order_invoiced: 'Void invoice {{number, isolate}} before you cancel this order.',
  handover_needs_invoice: 'Issue the invoice before you hand over the car.',
  handover_needs_payment: '{{balance, money}} is still to be paid before the handover.',
  not_a_technician: 'That person is no longer a technician here. Choose someone else.',
  invalid_task_status: 'Someone else has already changed this task.',
  task_is_billed: 'The customer approved this task. Withdraw its line from the estimate instead.',
  inspection_empty: 'Rate at least one item before you finish.',
  too_many_inspection_items: 'The limit of {{max}} items has been reached.',
} satisfies Record<WorkOrderErrorCode, string>;
