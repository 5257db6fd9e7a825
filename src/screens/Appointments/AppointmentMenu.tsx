import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, useDisclosure } from '../../components';
import { ConfirmWriteSheet } from '../../components/data';
import { useDeviceServices } from '../../device';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { useCancelAppointmentMutation, type Appointment } from '../../services/api/generated';
import { formatPhone, joinDetails } from '../../utils';
import { buildCheckInParams } from './AppointmentRow';

interface AppointmentMenuProps {
  appointment: Appointment;
  isVisible: boolean;
  onClose: () => void;
}

export function AppointmentMenu({
  appointment,
  ...sheetProps
}: AppointmentMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { links } = useDeviceServices();
  const { formatDay, formatTime, formatDateTime } = useFormatters();
  const confirmation = useDisclosure();
  const [cancelAppointment] = useCancelAppointmentMutation();
  const { id, customer_name: name, customer_phone: phone, starts_at: startsAt } = appointment;
  const isBooked = appointment.status === 'booked';

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={name}
        subtitle={joinDetails(formatDay(startsAt), formatTime(startsAt), appointment.note)}
        actions={[
          isBooked && {
            icon: 'log-in-outline',
            label: t('checkIn.title'),
            onPress: () => navigation.navigate('CheckIn', buildCheckInParams(appointment)),
          },
          isBooked && {
            icon: 'create-outline',
            label: t('appointments.editTitle'),
            onPress: () => navigation.navigate('AppointmentForm', { appointmentId: id }),
          },
          typeof phone === 'string' && {
            icon: 'call-outline',
            label: t('common.actions.call'),
            description: formatPhone(phone),
            onPress: () => links.dialPhoneNumber(phone),
          },
          {
            icon: 'person-outline',
            label: t('appointments.openCustomer'),
            onPress: () =>
              navigation.navigate('CustomerDetail', { customerId: appointment.customer_id }),
          },
          isBooked && {
            icon: 'close-circle-outline',
            label: t('appointments.cancellation.action'),
            isDestructive: true,
            onPress: confirmation.open,
          },
        ]}
      />
      <ConfirmWriteSheet
        {...confirmation.sheetProps}
        title={t('appointments.cancellation.title')}
        message={t('appointments.cancellation.message', { name, time: formatDateTime(startsAt) })}
        confirmLabel={t('appointments.cancellation.confirm')}
        cancelLabel={t('appointments.cancellation.keep')}
        isDestructive
        successMessage={t('appointments.cancellation.done')}
        onConfirm={() => cancelAppointment({ id }).unwrap()}
      />
    </>
  );
}
