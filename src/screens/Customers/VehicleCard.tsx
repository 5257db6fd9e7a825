import type { ReactElement, ReactNode } from 'react';
import { Card, LicensePlate, Summary } from '../../components';
import type { VehicleSummary } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';

interface VehicleCardProps {
  vehicle: Omit<VehicleSummary, 'id'>;
  /** Defaults to the colour, and the VIN of a vehicle without a plate. */
  subtitle?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function VehicleCard({
  vehicle,
  subtitle,
  onPress,
  children,
}: VehicleCardProps): ReactElement {
  const title = formatVehicleTitle(vehicle);
  const label = [title, vehicle.plate ?? vehicle.vin].join(', ');
  return (
    <Card onPress={onPress} accessibilityLabel={label}>
      <Summary
        title={title}
        subtitle={subtitle ?? joinDetails(vehicle.colour, !vehicle.plate && vehicle.vin)}
        trailing={vehicle.plate && <LicensePlate plate={vehicle.plate} />}
      />
      {children}
    </Card>
  );
}
