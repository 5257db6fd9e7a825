import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, ListRow, Stack, StatusChip } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { Appointment } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';
import type { CheckInParams } from '../CheckIn/routes';

interface AppointmentRowProps {
  appointment: Appointment;
  /** Defaults to opening the appointment's day. */
  onPress?: () => void;
  /** Shows the day under the time, for a list that spans several days. */
  hasDate?: boolean;
}

/** Carries the appointment's details, so that its check-in also starts offline. */
export function buildCheckInParams(appointment: Appointment): CheckInParams {
  return {
    appointmentId: appointment.id,
    customerId: appointment.customer_id,
    vehicleId: appointment.vehicle_id ?? undefined,
    complaint: appointment.note ?? undefined,
  };
}

export function AppointmentRow({
  appointment,
  onPress,
  hasDate,
}: AppointmentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTime, formatDay, toLocalDate, getToday } = useFormatters();
  const { customer_name: name, vehicle, note, status, starts_at: startsAt } = appointment;
  const date = toLocalDate(startsAt);
  const time = formatTime(startsAt);
  const subtitle = joinDetails(
    vehicle && formatVehicleTitle({ make: vehicle.make, model: vehicle.model }),
    note,
  );
  const tone = status === 'cancelled' ? 'secondary' : 'primary';

  function renderStatus(): ReactElement | null {
    if (status === 'arrived')
      return <StatusChip tone="green" icon="checkmark" label={t('appointments.arrived')} />;
    if (status === 'cancelled')
      return <StatusChip icon="close" label={t('appointments.cancelled')} />;
    if (date < getToday())
      return (
        <StatusChip tone="amber" icon="alert-circle-outline" label={t('appointments.missed')} />
      );
    if (date > getToday()) return null;
    return (
      <Button
        variant="tinted"
        isCompact
        label={t('appointments.checkIn')}
        accessibilityLabel={t('appointments.checkInCustomer', { name })}
        onPress={() => navigation.navigate('CheckIn', buildCheckInParams(appointment))}
      />
    );
  }

  return (
    <ListRow
      leading={
        <Stack gap="none" style={styles.time}>
          <AppText variant="bodyStrong" weight="bold" tone={tone}>
            {time}
          </AppText>
          {hasDate && (
            <AppText variant="caption" tone="secondary">
              {formatDay(startsAt)}
            </AppText>
          )}
        </Stack>
      }
      title={name}
      titleTone={tone}
      subtitle={subtitle}
      accessibilityLabel={[time, name, subtitle].filter(Boolean).join(', ')}
      action={renderStatus()}
      onPress={onPress ?? (() => navigation.navigate('Appointments', { date }))}
    />
  );
}

const styles = StyleSheet.create({ time: { minWidth: 46 } });
