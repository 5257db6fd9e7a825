import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DashedRule, HeroAmount, KeyValueRow, ProgressSegments } from '../../components';
import { useCurrencyFormat, useFormatters } from '../../hooks';
import type { PayrollSummary } from '../../services/api/generated';

/** A month's total and how much of it is paid, for the inside of a card. */
export function PayrollTotals({ summary }: { summary: PayrollSummary }): ReactElement {
  const { t } = useTranslation();
  const currencyFormat = useCurrencyFormat();
  const { formatMoney } = useFormatters();
  const progress = {
    current: summary.month_count - summary.unpaid_count,
    total: summary.month_count,
  };
  return (
    <>
      <DashedRule />
      <HeroAmount
        label={t('expenses.payroll.total')}
        amount={summary.month_amount}
        {...currencyFormat}
      />
      <ProgressSegments {...progress} />
      <KeyValueRow
        label={t('expenses.payroll.paidProgress', progress)}
        value={
          summary.unpaid_count > 0
            ? t('expenses.payroll.leftToPay', { amount: formatMoney(summary.unpaid_amount) })
            : t('expenses.payroll.allPaid')
        }
        valueTone={summary.unpaid_count > 0 ? 'amber' : 'green'}
      />
    </>
  );
}
