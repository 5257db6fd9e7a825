import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, useDisclosure, type Disclosure } from '../../components';
import { ConfirmWriteSheet } from '../../components/data';
import { useHasRole, useMembership, useSubmit } from '../../hooks';
import {
  useAssignTaskMutation,
  useCancelTaskMutation,
  usePauseTaskMutation,
  useReopenTaskMutation,
  type Task,
  type VehicleSummary,
} from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { describeProgress, getTaskTitle, isTaskOpen, type WithPending } from './taskState';
import { TechnicianPicker } from './TechnicianPicker';
import { useTaskProgress } from './useTaskProgress';

type TaskMenuProps = Disclosure['sheetProps'] & {
  task: WithPending<Task>;
  vehicle: VehicleSummary;
};

/** The actions on one task of an open order that the viewer's roles allow. */
export function TaskMenu({ task, vehicle, ...sheetProps }: TaskMenuProps): ReactElement {
  const { t } = useTranslation();
  const hasRole = useHasRole();
  const isOwnTask = useMembership()?.id === task.technician_id;
  const picker = useDisclosure();
  const removal = useDisclosure();
  const progress = useTaskProgress(vehicle);
  const [pauseTask] = usePauseTaskMutation();
  const [reopenTask] = useReopenTaskMutation();
  const [assignTask] = useAssignTaskMutation();
  const [cancelTask] = useCancelTaskMutation();

  const args = { id: task.id, actionTime: {} };
  const pause = useSubmit(() => pauseTask(args).unwrap());
  const reopen = useSubmit(() => reopenTask(args).unwrap());
  const assign = useSubmit((technicianId: string | null) =>
    assignTask({ id: task.id, taskAssignee: { technician_id: technicianId } }).unwrap(),
  );

  const title = getTaskTitle(task);
  const canWork = hasRole('owner') || (hasRole('technician') && isOwnTask);
  const canPlan = hasRole('reception') && isTaskOpen(task);
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={title}
        subtitle={joinDetails(
          task.technician_name ?? t('tasks.unassigned'),
          describeProgress(task),
        )}
        actions={[
          canWork &&
            task.status === 'todo' && {
              icon: 'play-outline',
              label: t(task.worked_seconds > 0 ? 'tasks.resume' : 'tasks.start'),
              onPress: () => progress.submit(task, 'started'),
            },
          canWork &&
            isTaskOpen(task) && {
              icon: 'checkmark',
              label: t('tasks.markDone'),
              onPress: () => progress.submit(task, 'done'),
            },
          canWork &&
            task.status === 'started' && {
              icon: 'pause-outline',
              label: t('tasks.pause'),
              isDisabled: task.isPending,
              onPress: pause.submit,
            },
          task.status === 'done' && {
            icon: 'refresh-outline',
            label: t('tasks.reopen'),
            description: t('tasks.reopenHint'),
            isDisabled: task.isPending,
            onPress: reopen.submit,
          },
          canPlan && { icon: 'person-outline', label: t('tasks.assign'), onPress: picker.open },
          canPlan &&
            !task.line_id && {
              icon: 'trash-outline',
              label: t('tasks.remove'),
              isDestructive: true,
              onPress: removal.open,
            },
        ]}
      />
      <TechnicianPicker
        {...picker.sheetProps}
        value={task.technician_id}
        onSelect={assign.submit}
      />
      <ConfirmWriteSheet
        {...removal.sheetProps}
        isDestructive
        title={t('tasks.removeTitle', { title })}
        message={t('tasks.removeMessage')}
        confirmLabel={t('tasks.remove')}
        onConfirm={() => cancelTask(args).unwrap()}
      />
    </>
  );
}
