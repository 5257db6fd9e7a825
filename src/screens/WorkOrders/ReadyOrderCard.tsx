import type { ReactElement } from 'react';
import {
  Button,
  Card,
  PressableScale,
  Row,
  StageChip,
  useDisclosure,
  type Action,
} from '../../components';
import { useAppNavigation } from '../../navigation';
import type { WorkOrderSummary } from '../../services/api/generated';
import { PaymentChip } from './chips';
import { HandoverSheet } from './HandoverSheet';
import { isClearedForHandover } from './orderState';
import { buildStepAction } from './stepActions';
import { useReadyMessage } from './useReadyMessage';
import { describeOrder, OrderSummary } from './WorkOrderCard';

/** A ready order with reception's next action. */
export function ReadyOrderCard({ order }: { order: WorkOrderSummary }): ReactElement {
  const navigation = useAppNavigation();
  const handover = useDisclosure();
  const shareReadyMessage = useReadyMessage();
  const isAwaitingResponse = order.estimate_state === 'awaiting';

  function getNextAction(): Action {
    if (isAwaitingResponse)
      return buildStepAction('recordAnswer', () =>
        navigation.navigate('RecordResponse', { workOrderId: order.id }),
      );
    if (isClearedForHandover(order)) return buildStepAction('handOver', handover.open);
    return buildStepAction('tellCustomer', () => shareReadyMessage(order));
  }

  return (
    <Card>
      <PressableScale
        accessibilityLabel={describeOrder(order)}
        onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId: order.id })}
      >
        <OrderSummary order={order} />
      </PressableScale>
      <Row wrap justify="space-between">
        {isAwaitingResponse ? (
          <StageChip stage="awaiting_approval" />
        ) : (
          <PaymentChip payment={order} />
        )}
        <Button {...getNextAction()} variant="tinted" isCompact />
      </Row>
      <HandoverSheet {...handover.sheetProps} workOrderId={order.id} />
    </Card>
  );
}
