import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DashedRule,
  LicensePlate,
  PressableScale,
  Row,
  Stack,
  StageBar,
  StageChip,
  Summary,
} from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { WorkOrderDetail } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';
import { PhoneButtons } from '../Customers/PhoneButtons';
import { PriorityChip, WaitingForPartsChip } from './chips';
import { countOpenPartRequests, isOrderOpen } from './orderState';
import { OrderTiming } from './OrderTiming';

export function OrderHeaderCard({ order }: { order: WorkOrderDetail }): ReactElement {
  const { formatOdometer } = useFormatters();
  const { vehicle } = order;
  const hasPriority = isOrderOpen(order) && order.priority > 0;
  const isWaitingForParts = countOpenPartRequests(order) > 0;
  return (
    <Card>
      <Summary
        title={formatVehicleTitle(vehicle)}
        subtitle={joinDetails(vehicle.colour, formatOdometer(order.odometer))}
        trailing={<LicensePlate plate={vehicle.plate} />}
      />
      <StageBar stage={order.stage} />
      <Row wrap justify="space-between">
        <StageChip stage={order.stage} />
        <OrderTiming order={order} />
      </Row>
      {(hasPriority || isWaitingForParts) && (
        <Row wrap gap="xs">
          {hasPriority && <PriorityChip priority={order.priority} />}
          {isWaitingForParts && <WaitingForPartsChip />}
        </Row>
      )}
      <DashedRule />
      <CustomerRow order={order} />
    </Card>
  );
}

function CustomerRow({ order }: { order: WorkOrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { complaint, office } = order;
  const summary = (
    <Summary
      title={order.customer_name}
      subtitle={complaint && t('workOrders.complaintQuote', { complaint })}
    />
  );
  if (!office) return summary;

  const phone = office.customer_phone;
  return (
    <Row>
      <Stack flex>
        <PressableScale
          accessibilityLabel={`${order.customer_name}, ${complaint}`}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: order.customer_id })}
        >
          {summary}
        </PressableScale>
      </Stack>
      {phone ? <PhoneButtons phone={phone} /> : null}
    </Row>
  );
}
