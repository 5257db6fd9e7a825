import type { Appearance } from '../../components';
import { getLocalizedName, i18n } from '../../i18n';
import type { Assignment, Task, TaskStatus } from '../../services/api/generated';
import type { QueuedWrite } from '../../services/queue';
import { formatDuration, formatRelativeTime } from '../../utils';

export const ACTIVE_STATUSES = ['todo', 'started', 'done'] as const;
export type ActiveStatus = (typeof ACTIVE_STATUSES)[number];

export const TASK_STATUS_APPEARANCES: Record<TaskStatus, Appearance> = {
  todo: { icon: 'ellipse-outline', tone: 'gray' },
  started: { icon: 'time-outline', tone: 'teal' },
  done: { icon: 'checkmark', tone: 'green' },
  cancelled: { icon: 'close', tone: 'gray' },
};

/** The fields that a task and an inspection assignment share. */
export type Progress = Pick<Task, 'id' | 'status' | 'started_at' | 'worked_seconds'>;

export type WithPending<Item> = Item & { isPending: boolean };

type ProgressWrite = QueuedWrite<'task' | 'inspection'>;

function getQueuedStatus({ summary }: ProgressWrite, id: string): TaskStatus | undefined {
  if (summary.kind === 'task') return summary.taskId === id ? summary.status : undefined;
  if (summary.workOrderId !== id) return undefined;
  return summary.isFinished ? 'done' : 'started';
}

/** Lays the queued writes, oldest first, over the server's state of `item`. */
export function applyQueuedProgress<Item extends Progress>(
  item: Item,
  writes: ProgressWrite[],
): WithPending<Item> {
  let result = { ...item, isPending: false };
  for (const write of writes) {
    const status = getQueuedStatus(write, item.id);
    if (!status || write.refusal || result.status === 'done') continue;
    result = {
      ...result,
      status,
      started_at: result.started_at ?? new Date(write.createdAt).toISOString(),
      isPending: write.requests.length > 0,
    };
  }
  return result;
}

export function isTaskOpen({ status }: Pick<Task, 'status'>): boolean {
  return status === 'todo' || status === 'started';
}

export function getTaskTitle(task: Pick<Assignment, 'description' | 'description_ar'>): string {
  return getLocalizedName({ name: task.description ?? '', name_ar: task.description_ar });
}

/** `Started 42 min ago`, `Paused after 20 min`, `Took 25 min` */
export function describeProgress({ status, started_at, worked_seconds }: Progress): string {
  const duration = formatDuration(worked_seconds);
  if (status === 'started' && started_at) {
    return i18n.t('tasks.startedAgo', { time: formatRelativeTime(started_at) });
  }
  if (status === 'todo' && worked_seconds > 0) return i18n.t('tasks.pausedAfter', { duration });
  if (status === 'done' && worked_seconds > 0) return i18n.t('tasks.took', { duration });
  return i18n.t(`tasks.statuses.${status}`);
}
