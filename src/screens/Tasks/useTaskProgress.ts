import { useSubmit, useWriteQueue, type Submission } from '../../hooks';
import { api, type Task, type VehicleSummary } from '../../services/api/generated';
import { buildRequestStep } from '../../services/queue';
import { formatVehicleTitle } from '../../utils';

type TaskReference = Pick<Task, 'id' | 'work_order_id'>;

/** Starts or completes a task of `vehicle`. Without a connection, the write is queued. */
export function useTaskProgress(
  vehicle: VehicleSummary,
): Submission<[task: TaskReference, status: 'started' | 'done']> {
  const { sendOrQueue } = useWriteQueue();
  return useSubmit((task: TaskReference, status: 'started' | 'done') =>
    sendOrQueue({
      summary: {
        kind: 'task',
        workOrderId: task.work_order_id,
        vehicleName: formatVehicleTitle(vehicle),
        taskId: task.id,
        status,
      },
      steps: [
        buildRequestStep(
          status === 'started' ? api.endpoints.startTask : api.endpoints.completeTask,
          { id: task.id, actionTime: {} },
          { id: task.id, actionTime: { occurred_at: new Date().toISOString() } },
        ),
      ],
    }),
  );
}
