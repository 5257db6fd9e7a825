import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, HeroAmount, PressableScale, Row, Section } from '../../components';
import { useCurrencyFormat, useFormatters } from '../../hooks';
import type { Period, Report } from '../../services/api/generated';
import { ChangeChip } from './ChangeChip';
import { MetricChart, type Metric } from './MetricChart';

interface MetricCardProps {
  report: Report;
  metric: Metric;
  /** Opens the rows behind the whole period, or behind one bar. */
  onOpenRows(period: Period): void;
  children?: ReactNode;
}

export function MetricCard({
  report,
  metric,
  onOpenRows,
  children,
}: MetricCardProps): ReactElement {
  const { t } = useTranslation();
  const currencyFormat = useCurrencyFormat();
  const { formatMoney } = useFormatters();
  const title = t(`reports.metrics.${metric}`);
  const openRows = ({ from, to }: Period): void => onOpenRows({ from, to });

  const hasChart =
    report.series.length > 1 && report.series.some(figures => Number(figures[metric]) !== 0);

  return (
    <Section title={title} onSeeAll={() => openRows(report)}>
      <Card>
        <PressableScale
          accessibilityLabel={`${title}, ${formatMoney(report[metric])}`}
          onPress={() => openRows(report)}
        >
          <HeroAmount
            {...currencyFormat}
            label={t(`reports.descriptions.${metric}`)}
            amount={report[metric]}
          />
        </PressableScale>
        <Row wrap>
          <ChangeChip
            current={report[metric]}
            previous={report.previous[metric]}
            isNeutral={metric === 'tax_collected' || metric === 'parts_cost'}
          />
          <AppText variant="caption" tone="secondary">
            {t('reports.comparison.previous', { value: formatMoney(report.previous[metric]) })}
          </AppText>
        </Row>
        {hasChart && <MetricChart report={report} metric={metric} onOpenRows={openRows} />}
        {children}
      </Card>
    </Section>
  );
}
