import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LicensePlate, Row, StageChip, StatusChip, Summary } from '../../components';
import { useAppNavigation } from '../../navigation';
import type { WorkOrderSummary } from '../../services/api/generated';
import { formatRelativeTime, formatVehicleTitle, joinDetails } from '../../utils';
import { PaymentChip, PriorityChip, WaitingForPartsChip } from './chips';
import { findStalledEstimate, isOrderOpen } from './orderState';
import { OrderTiming } from './OrderTiming';

interface OrderProps {
  order: WorkOrderSummary;
}

export function OrderSummary({
  order,
}: {
  order: Pick<WorkOrderSummary, 'vehicle' | 'customer_name' | 'number'>;
}): ReactElement {
  return (
    <Summary
      title={formatVehicleTitle(order.vehicle)}
      subtitle={joinDetails(order.customer_name, `#${order.number}`)}
      trailing={<LicensePlate plate={order.vehicle.plate} />}
    />
  );
}

export function describeOrder(order: WorkOrderSummary): string {
  return [
    formatVehicleTitle(order.vehicle),
    order.vehicle.plate,
    order.customer_name,
    `#${order.number}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function useBadges(order: WorkOrderSummary): ReactElement[] {
  const { t } = useTranslation();
  const { stage } = order;
  const badges: ReactElement[] = [];
  if (stage === 'delivered' && order.payment_state !== 'paid') {
    badges.push(<PaymentChip key="payment" payment={order} />);
  }
  if (!isOrderOpen(order)) return badges;

  const stalledEstimate = findStalledEstimate(order);
  if (stalledEstimate) {
    const label = t(`workOrders.stalledEstimates.${stalledEstimate}.title`);
    badges.push(<StatusChip key="estimate" icon="alert-circle-outline" tone="red" label={label} />);
  }
  if (order.is_awaiting_estimate) {
    const label = t('workOrders.views.awaiting_estimate');
    badges.push(
      <StatusChip key="unestimated" icon="document-text-outline" tone="amber" label={label} />,
    );
  }
  if (order.priority > 0 && stage !== 'ready')
    badges.push(<PriorityChip key="priority" priority={order.priority} />);
  if (order.is_waiting_for_parts) badges.push(<WaitingForPartsChip key="parts" />);
  if (order.is_possible_duplicate) {
    const label = t('workOrders.duplicate.title');
    badges.push(<StatusChip key="duplicate" icon="copy-outline" tone="amber" label={label} />);
  }
  return badges;
}

/** A row of any work order list. It opens the order. */
export function WorkOrderCard({ order }: OrderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const badges = useBadges(order);
  return (
    <Card
      accessibilityLabel={`${describeOrder(order)}, ${t(`common.stages.${order.stage}`)}`}
      onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId: order.id })}
    >
      <OrderSummary order={order} />
      <Row wrap justify="space-between">
        <StageChip stage={order.stage} />
        {order.stage === 'ready' ? (
          <PaymentChip payment={order} />
        ) : (
          <OrderTiming
            order={order}
            fallback={t('workOrders.arrived', { time: formatRelativeTime(order.created_at) })}
          />
        )}
      </Row>
      {badges.length > 0 && (
        <Row wrap gap="xs">
          {badges}
        </Row>
      )}
    </Card>
  );
}
