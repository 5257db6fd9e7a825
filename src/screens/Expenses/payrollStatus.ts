import type { StatusChipProps } from '../../components';
import type { Formatters } from '../../hooks';
import { i18n } from '../../i18n';
import type { PayrollEntry } from '../../services/api/generated';

export function getPayrollChipProps(
  { paid_at: paidAt }: PayrollEntry,
  { formatShortDate }: Formatters,
): StatusChipProps {
  if (!paidAt)
    return { tone: 'amber', icon: 'time-outline', label: i18n.t('expenses.payroll.unpaid') };
  const label = i18n.t('expenses.payroll.paidOn', { date: formatShortDate(paidAt) });
  return { tone: 'green', icon: 'checkmark', label };
}
