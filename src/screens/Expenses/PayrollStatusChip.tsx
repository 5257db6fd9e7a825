import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import { useFormatters } from '../../hooks';
import type { PayrollEntry } from '../../services/api/generated';

export function PayrollStatusChip({ entry }: { entry: PayrollEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  return entry.paid_at ? (
    <StatusChip
      tone="green"
      icon="checkmark"
      label={t('expenses.payroll.paidOn', { date: formatShortDate(entry.paid_at) })}
    />
  ) : (
    <StatusChip tone="amber" icon="time-outline" label={t('expenses.payroll.unpaid')} />
  );
}
