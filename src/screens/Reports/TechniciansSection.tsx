import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, ListRow, RowGroup, Section } from '../../components';
import { i18n } from '../../i18n';
import type { TechnicianWork } from '../../services/api/generated';
import { formatDuration, formatNumber } from '../../utils';

const SECONDS_PER_HOUR = 3600;

/** Unlike `formatDuration`, it does not turn working hours into days. */
function formatWorkedTime(seconds: number): string {
  if (seconds < SECONDS_PER_HOUR) return formatDuration(seconds);
  const hours = formatNumber(new Big(seconds).div(SECONDS_PER_HOUR).round(1));
  return i18n.t('reports.technicians.hours', { hours });
}

export function TechniciansSection({
  technicians,
}: {
  technicians: TechnicianWork[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('reports.technicians.title')}>
      <RowGroup>
        {technicians.length === 0 && (
          <EmptyState
            isCompact
            tone="gray"
            icon="construct-outline"
            title={t('reports.technicians.empty')}
          />
        )}
        {technicians.map(technician => (
          <ListRow
            key={technician.membership_id}
            leading={<Avatar name={technician.display_name} />}
            title={technician.display_name}
            subtitle={t('reports.technicians.jobs', { count: technician.task_count })}
            value={formatWorkedTime(technician.worked_seconds)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
