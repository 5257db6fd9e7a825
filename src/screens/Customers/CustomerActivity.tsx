import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../components';
import { useListAppointmentsQuery } from '../../services/api/generated';
import { AppointmentRow } from '../Appointments/AppointmentRow';

interface CustomerSectionProps {
  customerId: string;
}

const SHOWN_ROW_COUNT = 3;

export function CustomerAppointments({ customerId }: CustomerSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useListAppointmentsQuery({ customerId, status: 'booked', limit: SHOWN_ROW_COUNT });
  if (!query.currentData?.items.length) return null;
  return (
    <Section title={t('customers.bookings')}>
      <RowGroup>
        {query.currentData.items.map(appointment => (
          <AppointmentRow key={appointment.id} appointment={appointment} hasDate />
        ))}
      </RowGroup>
    </Section>
  );
}
