import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LicensePlate, ListRow, STAGE_APPEARANCES } from '../../components';
import { useFormatters } from '../../hooks';
import type { Vehicle } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';

interface VehicleRowProps {
  vehicle: Vehicle;
  onPress: () => void;
}

/** A vehicle with the stage of its open order, or else with its last visit. */
export function VehicleRow({ vehicle, onPress }: VehicleRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatOdometer, formatDay } = useFormatters();
  const { plate, vin, colour, last_odometer: odometer, last_visit_at: visitedAt } = vehicle;
  const stage = vehicle.open_work_order?.stage;
  const title = formatVehicleTitle(vehicle);
  const status = stage ? t(`common.stages.${stage}`) : visitedAt && formatDay(visitedAt);
  const subtitle = joinDetails(
    status ?? colour,
    typeof odometer === 'number' && formatOdometer(odometer),
    !plate && vin,
  );

  return (
    <ListRow
      {...(stage ? STAGE_APPEARANCES[stage] : { icon: 'car-outline', tone: 'gray' })}
      title={title}
      subtitle={subtitle}
      trailing={plate && <LicensePlate plate={plate} />}
      accessibilityLabel={[title, plate, subtitle].filter(Boolean).join(', ')}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
