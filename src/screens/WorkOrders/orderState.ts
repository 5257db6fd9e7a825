import type {
  OfficeView,
  PartRequest,
  Task,
  TaskStatus,
  WorkOrderDetail,
} from '../../services/api/generated';
import type { WithPending } from '../Tasks/taskState';

/** An order with this device's queued writes laid over it. */
export interface DisplayedOrder extends WorkOrderDetail {
  tasks: WithPending<Task>[];
  inspectionStatus: TaskStatus;
}

type Staged = Pick<WorkOrderDetail, 'stage'>;

export function isOrderOpen({ stage }: Staged): boolean {
  return stage !== 'delivered' && stage !== 'cancelled';
}

export function isBeforeEstimate({ stage }: Staged): boolean {
  return stage === 'checked_in' || stage === 'inspecting';
}

export function getInspectionStatus(order: WorkOrderDetail): TaskStatus {
  if (order.inspection_finished_at) return 'done';
  return order.inspection_items.length > 0 ? 'started' : 'todo';
}

export function countOpenPartRequests(order: WorkOrderDetail): number {
  return order.part_requests.filter(request => request.status === 'requested').length;
}

/** Returns the open part requests that the stock covers. */
export function listIssuableRequests(order: WorkOrderDetail): PartRequest[] {
  return order.part_requests.filter(request => request.status === 'requested' && !request.is_short);
}

/** Tells whether payment allows a handover without the owner's override. */
export function isClearedForHandover({
  payment_state,
}: Pick<OfficeView, 'payment_state'>): boolean {
  return payment_state === 'paid' || payment_state === 'on_terms';
}

/** Returns why the order's latest estimate holds it up, if it does. */
export function findStalledEstimate(
  order: Staged & Pick<OfficeView, 'estimate_state' | 'invoice_id'>,
): 'expired' | 'declined' | 'withdrawn' | undefined {
  const state = order.estimate_state;
  if (
    !isOrderOpen(order) ||
    order.invoice_id ||
    !state ||
    state === 'awaiting' ||
    state === 'approved'
  ) {
    return undefined;
  }
  return state === 'expired' || order.stage === 'awaiting_approval' ? state : undefined;
}
