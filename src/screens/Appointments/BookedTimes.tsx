import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section, StatusChip } from '../../components';
import { useFormatters } from '../../hooks';
import { useListAppointmentsQuery } from '../../services/api/generated';

interface BookedTimesProps {
  date: string;
  /** The appointment being edited. */
  excludedId?: string;
}

/** Shows how full a day is while the user chooses a time on it. */
export function BookedTimes({ date, excludedId }: BookedTimesProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime, formatDay } = useFormatters();
  const appointments = useListAppointmentsQuery({ date }).currentData?.items.filter(
    ({ id }) => id !== excludedId,
  );
  if (!appointments?.length) return null;

  return (
    <Section title={t('appointments.alreadyBooked')} detail={formatDay(date)}>
      <Card>
        <Row wrap>
          {appointments.map(({ id, starts_at }) => (
            <StatusChip key={id} icon="time-outline" tone="blue" label={formatTime(starts_at)} />
          ))}
        </Row>
      </Card>
    </Section>
  );
}
