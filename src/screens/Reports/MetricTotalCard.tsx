import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HeroAmount } from '../../components';
import { useCurrencyFormat } from '../../hooks';
import type { Metric } from './MetricCard';

/** The sum above the rows of a metric. */
export function MetricTotalCard({
  metric,
  amount,
}: {
  metric: Metric;
  amount: string;
}): ReactElement {
  const { t } = useTranslation();
  const currencyFormat = useCurrencyFormat();
  return (
    <Card>
      <HeroAmount {...currencyFormat} label={t(`reports.descriptions.${metric}`)} amount={amount} />
    </Card>
  );
}
