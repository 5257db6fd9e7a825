import { useDisclosure, type Action, type Disclosure } from '../../components';
import { useSubmit } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import {
  useIssuePartRequestMutation,
  useUpdateWorkOrderMutation,
  type Task,
} from '../../services/api/generated';
import { useTaskProgress } from '../Tasks/useTaskProgress';
import type { Step } from './nextSteps';
import { listIssuableRequests, type DisplayedOrder } from './orderState';
import { buildStepAction } from './stepActions';
import { useReadyMessage } from './useReadyMessage';

export interface OrderActions {
  /** `task` is the one that `startTask` or `completeTask` acts on. */
  getAction(step: Step, task?: Task): Action;
  isSubmitting: boolean;
  assignTechnician(technicianId: string | null): void;
  sheets: Record<'addTask' | 'cancel' | 'handover' | 'schedule' | 'technician', Disclosure>;
}

/** Binds each step of an order to its screen, sheet or write. */
export function useOrderActions(order: DisplayedOrder): OrderActions {
  const { navigate } = useAppNavigation();
  const progress = useTaskProgress(order.vehicle);
  const shareReadyMessage = useReadyMessage();
  const [updateWorkOrder] = useUpdateWorkOrderMutation();
  const assignment = useSubmit((technicianId: string | null) =>
    updateWorkOrder({ id: order.id, workOrderUpdate: { technician_id: technicianId } }).unwrap(),
  );
  const [issuePartRequest] = useIssuePartRequestMutation();
  const partIssue = useSubmit(async () => {
    for (const { id } of listIssuableRequests(order)) await issuePartRequest({ id }).unwrap();
  });
  const sheets = {
    addTask: useDisclosure(),
    cancel: useDisclosure(),
    handover: useDisclosure(),
    schedule: useDisclosure(),
    technician: useDisclosure(),
  };

  const { id: workOrderId, office } = order;
  const invoiceId = office?.invoice_id;
  const openInspection = (): void => navigate('Inspection', { workOrderId });
  const openEstimate = (): void => navigate('EstimateEditor', { workOrderId });
  const handlers: Record<Step, (task?: Task) => unknown> = {
    inspect: openInspection,
    continueInspection: openInspection,
    writeEstimate: openEstimate,
    continueEstimate: openEstimate,
    newEstimate: openEstimate,
    addExtraWork: openEstimate,
    quickJob: () => navigate('QuickJob', { workOrderId }),
    recordAnswer: () => navigate('RecordResponse', { workOrderId }),
    assign: sheets.technician.open,
    addTask: sheets.addTask.open,
    issueParts: () => partIssue.submit(),
    startTask: task => task && progress.submit(task, 'started'),
    completeTask: task => task && progress.submit(task, 'done'),
    invoice: () => navigate('InvoicePreview', { workOrderId }),
    takePayment: () => invoiceId && navigate('InvoiceDetail', { invoiceId, opensPayment: true }),
    tellCustomer: () => office && shareReadyMessage({ ...order, ...office }),
    handOver: sheets.handover.open,
    cancel: sheets.cancel.open,
  };

  return {
    getAction: (step, task) => buildStepAction(step, () => handlers[step](task)),
    isSubmitting: progress.isSubmitting || partIssue.isSubmitting,
    assignTechnician: assignment.submit,
    sheets,
  };
}
