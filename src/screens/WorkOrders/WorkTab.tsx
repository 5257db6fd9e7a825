import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../components';
import { useFormatters, useHasRole } from '../../hooks';
import { OrderParts } from '../Parts/OrderParts';
import { OrderTasks } from '../Tasks/OrderTasks';
import { OrderNotes } from './OrderNotes';
import { isOrderOpen, type DisplayedOrder } from './orderState';
import { getPriorityLevel } from './priority';
import type { OrderActions } from './useOrderActions';

interface WorkTabProps {
  order: DisplayedOrder;
  sheets: OrderActions['sheets'];
}

export function WorkTab({ order, sheets }: WorkTabProps): ReactElement {
  const { t } = useTranslation();
  const hasRole = useHasRole();
  const { formatDateTime } = useFormatters();
  const isOpen = isOrderOpen(order);
  const promisedTime = order.promised_at
    ? t('workOrders.promised', { time: formatDateTime(order.promised_at) })
    : t('workOrders.schedule.notPromised');

  return (
    <>
      <OrderTasks order={order} onAdd={sheets.addTask.open} />
      <OrderParts workOrderId={order.id} requests={order.part_requests} isOpen={isOpen} />
      <OrderNotes order={order} />
      {isOpen && hasRole('reception') && (
        <Section title={t('workOrders.schedule.title')}>
          <RowGroup>
            <ListRow
              icon="person-outline"
              tone="teal"
              title={order.technician_name ?? t('tasks.unassigned')}
              subtitle={t('tasks.technician')}
              onPress={sheets.technician.open}
            />
            <ListRow
              icon="alarm-outline"
              tone="blue"
              title={promisedTime}
              subtitle={t(`workOrders.priorityBadges.${getPriorityLevel(order.priority)}`)}
              onPress={sheets.schedule.open}
            />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
