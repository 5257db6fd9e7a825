import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, PressableScale, Row, useDisclosure } from '../../components';
import { useAppNavigation } from '../../navigation';
import type { WorkOrderSummary } from '../../services/api/generated';
import { PaymentChip } from './chips';
import { HandoverSheet } from './HandoverSheet';
import { isClearedForHandover } from './orderState';
import { useReadyMessage } from './useReadyMessage';
import { describeOrder, OrderSummary } from './WorkOrderCard';

/** A ready car with reception's next action: hand it over, or tell the customer who has yet to pay. */
export function ReadyOrderCard({ order }: { order: WorkOrderSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const handover = useDisclosure();
  const shareReadyMessage = useReadyMessage();
  const action = isClearedForHandover(order)
    ? ({
        icon: 'key-outline',
        label: t('workOrders.steps.handOver'),
        onPress: handover.open,
      } as const)
    : ({
        icon: 'chatbubble-outline',
        label: t('workOrders.steps.tellCustomer'),
        onPress: () => shareReadyMessage(order),
      } as const);

  return (
    <Card>
      <PressableScale
        accessibilityLabel={describeOrder(order)}
        onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId: order.id })}
      >
        <OrderSummary order={order} />
      </PressableScale>
      <Row justify="space-between">
        <PaymentChip payment={order} />
        <Button {...action} variant="tinted" isCompact />
      </Row>
      <HandoverSheet {...handover.sheetProps} workOrderId={order.id} />
    </Card>
  );
}
