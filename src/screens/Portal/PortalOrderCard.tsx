import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Row, StageBar, StageChip, VehicleOutline } from '../../components';
import { useFormatters } from '../../hooks';
import type { PortalOrder } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';
import { VehicleCard } from '../Customers/VehicleCard';

interface PortalOrderCardProps {
  order: PortalOrder;
  /** Follows the odometer reading. */
  detail?: string;
  hasOutline?: boolean;
  onPress?(): void;
}

export function PortalOrderCard({
  order,
  detail,
  hasOutline,
  onPress,
}: PortalOrderCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatOdometer, formatDate, formatDateTime } = useFormatters(order.workshop);

  function describeTime(): string {
    if (order.closed_at) return formatDate(order.closed_at);
    if (order.promised_at)
      return t('portal.order.promised', { time: formatDateTime(order.promised_at) });
    return t('portal.order.checkedIn', { time: formatDateTime(order.created_at) });
  }

  return (
    <VehicleCard
      vehicle={order.vehicle}
      subtitle={joinDetails(formatOdometer(order.odometer), detail)}
      onPress={onPress}
    >
      {hasOutline && (
        <VehicleOutline
          isCropped
          view="left"
          accessibilityLabel={formatVehicleTitle(order.vehicle)}
        />
      )}
      {!order.closed_at && <StageBar stage={order.stage} />}
      <Row wrap justify="space-between">
        <StageChip stage={order.stage} label={t(`portal.stages.${order.stage}`)} />
        <AppText variant="caption" tone="secondary">
          {describeTime()}
        </AppText>
      </Row>
    </VehicleCard>
  );
}
