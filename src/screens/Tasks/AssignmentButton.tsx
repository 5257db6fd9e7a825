import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useAppNavigation } from '../../navigation';
import type { Assignment } from '../../services/api/generated';
import { useTaskProgress } from './useTaskProgress';

/** The next action of an open job: compact for one that waits, primary for one that is started. */
export function AssignmentButton({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { submit, isSubmitting } = useTaskProgress(assignment.vehicle);
  const isStarted = assignment.status === 'started';
  const appearance = isStarted ? { flex: true } : ({ variant: 'tinted', isCompact: true } as const);

  if (assignment.kind === 'inspection') {
    return (
      <Button
        {...appearance}
        icon="search-outline"
        label={t(isStarted ? 'common.actions.continue' : 'tasks.inspect')}
        onPress={() => navigation.navigate('Inspection', { workOrderId: assignment.work_order_id })}
      />
    );
  }
  const startLabel = t(assignment.worked_seconds > 0 ? 'tasks.resume' : 'tasks.start');
  return (
    <Button
      {...appearance}
      icon={isStarted ? 'checkmark' : 'play'}
      label={isStarted ? t('tasks.complete') : startLabel}
      isLoading={isSubmitting}
      onPress={() => submit(assignment, isStarted ? 'done' : 'started')}
    />
  );
}
