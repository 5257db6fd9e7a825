import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, ListRow, RowGroup, Section } from '../../components';
import type { TechnicianWork } from '../../services/api/generated';
import { formatNumber } from '../../utils';

const SECONDS_PER_HOUR = 3600;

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
            value={t('reports.technicians.hours', {
              hours: formatNumber(
                new Big(technician.worked_seconds).div(SECONDS_PER_HOUR).round(1),
              ),
            })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
