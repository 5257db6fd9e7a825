import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SegmentedControl, useDisclosure } from '../../components';
import { QueryScreen } from '../../components/data';
import { useFormatters, useHasRole, useMembership } from '../../hooks';
import type { RouteProps } from '../../navigation';
import { useGetWorkOrderQuery, type WorkOrderDetail } from '../../services/api/generated';
import { OrderEstimates } from '../Estimates/OrderEstimates';
import { OrderBilling } from '../Invoices/OrderBilling';
import { AddTaskSheet } from '../Tasks/AddTaskSheet';
import { TechnicianPicker } from '../Tasks/TechnicianPicker';
import { usePeriodicRender } from '../Tasks/usePeriodicRender';
import { useQueuedProgress } from '../Tasks/useQueuedProgress';
import { CancelSheet } from './CancelSheet';
import { ConditionTab } from './ConditionTab';
import { HandoverSheet } from './HandoverSheet';
import { HistoryTab } from './HistoryTab';
import { findNextSteps } from './nextSteps';
import { OrderFooter } from './OrderFooter';
import { OrderHeaderCard } from './OrderHeaderCard';
import { OrderMenu } from './OrderMenu';
import { OrderNotices } from './OrderNotices';
import { getInspectionStatus, type DisplayedOrder } from './orderState';
import { ScheduleSheet } from './ScheduleSheet';
import { useOrderActions } from './useOrderActions';
import { WorkTab } from './WorkTab';

const TABS = ['work', 'condition', 'money', 'history'] as const;
export type OrderTab = (typeof TABS)[number];

export function WorkOrderDetailScreen({ route }: RouteProps<'WorkOrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const defaultTab = useHasRole()('reception', 'technician') ? 'work' : 'money';
  const query = useGetWorkOrderQuery({ id: route.params.workOrderId });
  return (
    <QueryScreen title={t('workOrders.loadingTitle')} query={query}>
      {order => (
        <OrderScreen
          key={order.id}
          serverOrder={order}
          initialTab={route.params.tab ?? defaultTab}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}

function useDisplayedOrder(order: WorkOrderDetail): DisplayedOrder {
  const addQueuedProgress = useQueuedProgress();
  const inspection = { id: order.id, status: getInspectionStatus(order), worked_seconds: 0 };
  return {
    ...order,
    tasks: order.tasks.map(addQueuedProgress),
    inspectionStatus: addQueuedProgress(inspection).status,
  };
}

interface OrderScreenProps {
  serverOrder: WorkOrderDetail;
  initialTab: OrderTab;
  onRefresh: () => unknown;
}

function OrderScreen({ serverOrder, initialTab, onRefresh }: OrderScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const viewer = { hasRole: useHasRole(), membershipId: useMembership()?.id };
  const order = useDisplayedOrder(serverOrder);
  const actions = useOrderActions(order);
  const menu = useDisclosure();
  const [tab, setTab] = useState(initialTab);
  usePeriodicRender();

  const { id, office } = order;
  const { sheets } = actions;
  const steps = findNextSteps(order, viewer);
  const hasAmount = order.stage !== 'cancelled' && Boolean(office?.approved_total);
  const tabOptions = TABS.filter(value => office || value !== 'money').map(value => ({
    value,
    label: t(`workOrders.tabs.${value}`),
  }));

  return (
    <Screen
      title={t('workOrders.orderTitle', { number: order.number })}
      subtitle={t('workOrders.checkedInAt', { time: formatDateTime(order.created_at) })}
      actions={
        office && [
          { icon: 'ellipsis-horizontal', label: t('common.actions.more'), onPress: menu.open },
        ]
      }
      footer={
        (steps || hasAmount) && <OrderFooter office={office} steps={steps} actions={actions} />
      }
      onRefresh={onRefresh}
    >
      <OrderHeaderCard order={order} />
      {office && <OrderNotices order={order} office={office} />}
      <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
      {tab === 'work' && <WorkTab order={order} sheets={sheets} />}
      {tab === 'condition' && <ConditionTab order={order} />}
      {tab === 'money' && office && (
        <>
          <OrderEstimates workOrderId={id} />
          <OrderBilling workOrderId={id} isDelivered={order.stage === 'delivered'} />
        </>
      )}
      {tab === 'history' && <HistoryTab workOrderId={id} />}

      <OrderMenu {...menu.sheetProps} order={order} actions={actions} />
      <AddTaskSheet {...sheets.addTask.sheetProps} workOrderId={id} />
      <TechnicianPicker
        {...sheets.technician.sheetProps}
        value={order.technician_id}
        onSelect={actions.assignTechnician}
      />
      <ScheduleSheet {...sheets.schedule.sheetProps} order={order} />
      <CancelSheet {...sheets.cancel.sheetProps} order={order} />
      <HandoverSheet {...sheets.handover.sheetProps} workOrderId={id} />
    </Screen>
  );
}
