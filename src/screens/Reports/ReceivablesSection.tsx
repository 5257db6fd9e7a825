import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  INVOICE_STATUS_APPEARANCES,
  ListRow,
  RowGroup,
  Section,
} from '../../components';
import { useFormatters } from '../../hooks';
import { i18n } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import type { ReceivableGroup } from '../../services/api/generated';
import { addDays } from '../../utils';

function formatAge({ min_days_overdue: min, max_days_overdue: max }: ReceivableGroup): string {
  if (!min) return i18n.t('reports.receivables.current');
  if (!max) return i18n.t('reports.receivables.over', { days: min - 1 });
  return i18n.t('reports.receivables.between', { min, max });
}

export function ReceivablesSection({ groups }: { groups: ReceivableGroup[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount, getToday } = useFormatters();
  const openGroups = groups.filter(group => group.invoice_count > 0);
  const getDueDate = (daysOverdue?: number | null): string | undefined =>
    typeof daysOverdue === 'number' ? addDays(getToday(), -daysOverdue) : undefined;

  return (
    <Section title={t('reports.receivables.title')} detail={t('reports.receivables.asOfToday')}>
      <RowGroup>
        {openGroups.length === 0 && (
          <EmptyState
            isCompact
            tone="green"
            icon="checkmark"
            title={t('reports.receivables.empty')}
          />
        )}
        {openGroups.map(group => (
          <ListRow
            key={group.min_days_overdue ?? 0}
            {...INVOICE_STATUS_APPEARANCES[group.min_days_overdue ? 'overdue' : 'unpaid']}
            title={formatAge(group)}
            subtitle={t('invoices.list.openCount', { count: group.invoice_count })}
            value={formatAmount(group.amount)}
            onPress={() =>
              navigation.navigate('Invoices', {
                filter: 'unpaid',
                dueFrom: getDueDate(group.max_days_overdue),
                dueTo: getDueDate(group.min_days_overdue),
              })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
