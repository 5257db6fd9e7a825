import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ListRow, RowGroup, Section, useRecordDisclosure } from '../../components';
import { useHasRole } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { joinDetails } from '../../utils';
import { isBeforeEstimate, isOrderOpen, type DisplayedOrder } from '../WorkOrders/orderState';
import { TaskMenu } from './TaskMenu';
import { describeProgress, getTaskTitle, TASK_STATUS_APPEARANCES } from './taskState';

interface OrderTasksProps {
  order: DisplayedOrder;
  onAdd: () => void;
}

/** The Tasks section of a work order. */
export function OrderTasks({ order, onAdd }: OrderTasksProps): ReactElement {
  const { t } = useTranslation();
  const hasRole = useHasRole();
  const menu = useRecordDisclosure<string>();
  const tasks = order.tasks.filter(task => task.status !== 'cancelled');
  const menuTask = order.tasks.find(task => task.id === menu.record);
  const doneCount = tasks.filter(task => task.status === 'done').length;
  const isOpen = isOrderOpen(order);
  const addAction = {
    label: t('common.actions.add'),
    accessibilityLabel: t('tasks.add'),
    onPress: onAdd,
  };

  return (
    <Section
      title={t('tasks.title')}
      detail={
        tasks.length > 0
          ? t('tasks.doneCount', { done: doneCount, total: tasks.length })
          : undefined
      }
      action={isOpen && hasRole('reception') ? addAction : undefined}
    >
      {tasks.length > 0 || isBeforeEstimate(order) ? (
        <RowGroup>
          {isBeforeEstimate(order) && <InspectionRow order={order} />}
          {tasks.map(task => (
            <ListRow
              key={task.id}
              {...TASK_STATUS_APPEARANCES[task.status]}
              title={getTaskTitle(task)}
              subtitle={joinDetails(
                task.technician_name ?? t('tasks.unassigned'),
                describeProgress(task),
                task.isPending && t('common.states.uploadsWhenOnline'),
              )}
              onPress={
                isOpen && hasRole('reception', 'technician') ? () => menu.open(task.id) : undefined
              }
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <AppText tone="secondary">
            {t(isOpen ? 'tasks.orderEmpty' : 'tasks.closedOrderEmpty')}
          </AppText>
        </Card>
      )}
      {menuTask && <TaskMenu {...menu.sheetProps} task={menuTask} vehicle={order.vehicle} />}
    </Section>
  );
}

function InspectionRow({ order }: { order: DisplayedOrder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRole = useHasRole();
  const openInspection = (): void => navigation.navigate('Inspection', { workOrderId: order.id });
  return (
    <ListRow
      {...TASK_STATUS_APPEARANCES[order.inspectionStatus]}
      title={t('tasks.inspectionTitle')}
      subtitle={joinDetails(
        order.technician_name ?? t('tasks.unassigned'),
        t(`tasks.statuses.${order.inspectionStatus}`),
      )}
      onPress={hasRole('reception', 'technician') ? openInspection : undefined}
    />
  );
}
