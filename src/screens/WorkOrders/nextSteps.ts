import type { OfficeView, Role, Task } from '../../services/api/generated';
import { isTaskOpen } from '../Tasks/taskState';
import {
  isBeforeEstimate,
  isClearedForHandover,
  listIssuableRequests,
  type DisplayedOrder,
} from './orderState';

export type Step =
  | 'inspect'
  | 'continueInspection'
  | 'writeEstimate'
  | 'continueEstimate'
  | 'newEstimate'
  | 'addExtraWork'
  | 'quickJob'
  | 'recordAnswer'
  | 'assign'
  | 'addTask'
  | 'issueParts'
  | 'startTask'
  | 'completeTask'
  | 'invoice'
  | 'takePayment'
  | 'tellCustomer'
  | 'handOver'
  | 'cancel';

export interface Viewer {
  membershipId: string | undefined;
  hasRole: (...roles: Role[]) => boolean;
}

export interface NextSteps {
  primary: Step;
  secondary?: Step;
  /** The task that `startTask` or `completeTask` acts on. */
  task?: Task;
}

/** Returns what moves the order on for `viewer`, or undefined while it waits for a colleague. */
export function findNextSteps(order: DisplayedOrder, viewer: Viewer): NextSteps | undefined {
  const { office } = order;
  if (order.stage === 'cancelled') return undefined;
  if (order.stage === 'delivered') return office && findBillingSteps(office, viewer);
  if (isBeforeEstimate(order))
    return findIntakeSteps(order, viewer) ?? findTaskSteps(order, viewer);
  if (!office) return findTaskSteps(order, viewer);
  if (hasPartsToIssue(order, viewer)) return { primary: 'issueParts' };
  if (order.stage === 'ready') return findReadySteps(office, viewer);
  if (order.stage === 'awaiting_approval') {
    return findEstimateSteps(office, viewer) ?? findTaskSteps(order, viewer);
  }
  const planningSteps = findPlanningSteps(order, office, viewer);
  if (!order.technician_id && planningSteps?.primary === 'assign') return planningSteps;
  return findTaskSteps(order, viewer) ?? planningSteps;
}

/** Returns the step that opens the estimate editor, unless an invoice rules out another estimate. */
export function findEstimateStep(office: OfficeView): Step | undefined {
  if (office.invoice_id) return undefined;
  if (office.has_draft_estimate) return 'continueEstimate';
  if (office.approved_total) return 'addExtraWork';
  return office.estimate_state ? 'newEstimate' : 'writeEstimate';
}

/** A viewer who both repairs the vehicle and keeps the store has no colleague to issue its parts. */
function hasPartsToIssue(order: DisplayedOrder, { hasRole, membershipId }: Viewer): boolean {
  return (
    order.stage !== 'awaiting_approval' &&
    order.technician_id === membershipId &&
    hasRole('storekeeper') &&
    listIssuableRequests(order).length > 0
  );
}

function findIntakeSteps(order: DisplayedOrder, { hasRole }: Viewer): NextSteps | undefined {
  const { office, inspectionStatus } = order;
  const estimateStep = office && hasRole('reception') ? findEstimateStep(office) : undefined;
  const secondary = estimateStep && 'quickJob';
  const awaitsTechnician = inspectionStatus === 'todo' && !order.technician_id;
  if (awaitsTechnician && estimateStep === 'writeEstimate') {
    return { primary: 'assign', secondary };
  }
  if (
    inspectionStatus !== 'done' &&
    estimateStep !== 'continueEstimate' &&
    hasRole('reception', 'technician')
  ) {
    return { primary: inspectionStatus === 'todo' ? 'inspect' : 'continueInspection', secondary };
  }
  return estimateStep && { primary: estimateStep, secondary };
}

function findEstimateSteps(office: OfficeView, { hasRole }: Viewer): NextSteps | undefined {
  if (!hasRole('reception')) return undefined;
  if (office.estimate_state === 'awaiting') return { primary: 'recordAnswer' };
  const primary = findEstimateStep(office);
  return primary && { primary, secondary: 'cancel' };
}

/** Prefers the viewer's own tasks, and a started task to one that waits. */
function findTaskSteps(order: DisplayedOrder, viewer: Viewer): NextSteps | undefined {
  if (!viewer.hasRole('technician')) return undefined;
  const openTasks = order.tasks.filter(isTaskOpen);
  const ownTasks = openTasks.filter(task => task.technician_id === viewer.membershipId);
  const tasks = ownTasks.length === 0 && viewer.hasRole('owner') ? openTasks : ownTasks;
  const task = tasks.find(({ status }) => status === 'started') ?? tasks[0];
  return task && { primary: task.status === 'started' ? 'completeTask' : 'startTask', task };
}

function findPlanningSteps(
  order: DisplayedOrder,
  office: OfficeView,
  viewer: Viewer,
): NextSteps | undefined {
  if (!viewer.hasRole('reception')) return undefined;
  if (order.tasks.some(task => isTaskOpen(task) && !task.technician_id))
    return { primary: 'assign' };
  if (office.estimate_state === 'awaiting' || !office.approved_total)
    return findEstimateSteps(office, viewer);
  // An order becomes ready only through a done task.
  if (order.tasks.every(task => task.status === 'cancelled')) return { primary: 'addTask' };
  const primary = findEstimateStep(office);
  return primary && { primary };
}

function findReadySteps(office: OfficeView, viewer: Viewer): NextSteps | undefined {
  if (office.estimate_state === 'awaiting' || !office.approved_total)
    return findEstimateSteps(office, viewer);
  if (!viewer.hasRole('reception')) return findBillingSteps(office, viewer);
  if (isClearedForHandover(office)) return { primary: 'handOver' };
  return findBillingSteps(office, viewer) ?? { primary: 'tellCustomer' };
}

function findBillingSteps(office: OfficeView, { hasRole }: Viewer): NextSteps | undefined {
  if (!hasRole('accountant') || office.payment_state === 'paid') return undefined;
  if (office.invoice_id) return { primary: 'takePayment' };
  return office.approved_total ? { primary: 'invoice' } : undefined;
}
