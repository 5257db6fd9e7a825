import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, KeyValueRow, PhotoStrip, Section, Stack } from '../../components';
import { useFormatters } from '../../hooks';
import type { WorkOrderDetail } from '../../services/api/generated';
import { FuelBars } from '../CheckIn/FuelBars';
import { formatFuelLevel } from '../CheckIn/fuelLevel';
import { InspectionResults } from '../Inspection/InspectionResults';
import { useOrderPhotos } from '../Inspection/useOrderPhotos';
import { DamageCard } from './DamageCard';

export function ConditionTab({ order }: { order: WorkOrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatOdometer } = useFormatters();
  const listPhotos = useOrderPhotos(order.id);
  const photos = listPhotos(order.photos.filter(photo => photo.kind === 'checkin'));

  return (
    <>
      <InspectionResults order={order} />
      <Section title={t('workOrders.condition.damage')}>
        <DamageCard marks={order.damage_marks} />
      </Section>
      {photos.length > 0 && (
        <Section
          title={t('workOrders.condition.photos')}
          detail={t('common.photos.count', { count: photos.length })}
        >
          <PhotoStrip photos={photos} size={83} />
        </Section>
      )}
      <Section title={t('workOrders.condition.atCheckIn')}>
        <Card>
          <KeyValueRow label={t('checkIn.odometer')} value={formatOdometer(order.odometer)} />
          <KeyValueRow label={t('checkIn.fuel.label')} value={formatFuelLevel(order.fuel_level)} />
          <FuelBars level={order.fuel_level} height={10} />
          {order.vehicle.vin ? (
            <KeyValueRow label={t('customers.vehicle.vin')} value={order.vehicle.vin} />
          ) : null}
          {order.complaint ? (
            <Stack gap="none">
              <AppText tone="secondary">{t('checkIn.complaint')}</AppText>
              <AppText selectable>{order.complaint}</AppText>
            </Stack>
          ) : null}
        </Card>
      </Section>
    </>
  );
}
