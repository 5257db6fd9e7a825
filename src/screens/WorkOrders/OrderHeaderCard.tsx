import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DashedRule,
  IconButton,
  LicensePlate,
  PressableScale,
  Row,
  Stack,
  StageBar,
  StageChip,
  Summary,
} from '../../components';
import { useDeviceServices } from '../../device';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { WorkOrderDetail } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';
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
  const { links } = useDeviceServices();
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
      {phone ? (
        <>
          <IconButton
            variant="muted"
            icon="call-outline"
            label={t('common.actions.call')}
            onPress={() => links.dialPhoneNumber(phone)}
          />
          <IconButton
            variant="muted"
            icon="chatbubble-outline"
            label={t('common.actions.message')}
            onPress={() => links.openUrl(`sms:${phone.replace(/[^\d+]/g, '')}`)}
          />
        </>
      ) : null}
    </Row>
  );
}
