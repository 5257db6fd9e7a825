import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BarChart,
  Card,
  HeroAmount,
  PressableScale,
  Row,
  Section,
  Stack,
} from '../../components';
import { useCurrencyFormat, useFormatters, type Formatters } from '../../hooks';
import type { Period, Report, ReportInterval } from '../../services/api/generated';
import { ChangeChip } from './ChangeChip';
import { formatPeriod } from './periods';

export type Metric = 'revenue' | 'collections' | 'tax_collected' | 'parts_cost';

interface MetricCardProps {
  report: Report;
  metric: Metric;
  /** Opens the rows behind the whole period, or behind one bar. */
  onOpenRows(period: Period): void;
  children?: ReactNode;
}

function formatAxisLabel(date: string, interval: ReportInterval, formatters: Formatters): string {
  if (interval === 'year') return date.slice(0, 4);
  const month = formatters.formatShortMonth(date);
  return interval === 'month' ? month : `${Number(date.slice(-2))} ${month}`;
}

export function MetricCard({
  report,
  metric,
  onOpenRows,
  children,
}: MetricCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const currencyFormat = useCurrencyFormat();
  const { formatMoney } = formatters;
  const title = t(`reports.metrics.${metric}`);
  const openRows = ({ from, to }: Period): void => onOpenRows({ from, to });

  const bars = report.series.map((figures, index) => ({
    key: String(index),
    label: formatAxisLabel(figures.from, report.interval, formatters),
    value: Number(figures[metric]),
    accessibilityLabel: `${formatPeriod(figures, formatters)}, ${formatMoney(figures[metric])}`,
  }));

  return (
    <Section
      title={title}
      action={{
        label: t('common.actions.seeAll'),
        accessibilityLabel: t('home.seeAllOf', { section: title }),
        onPress: () => openRows(report),
      }}
    >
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
        <Row>
          <ChangeChip
            current={report[metric]}
            previous={report.previous[metric]}
            isNeutral={metric === 'tax_collected' || metric === 'parts_cost'}
          />
          <Stack flex>
            <AppText variant="caption" tone="secondary">
              {t('reports.comparison.previous', { value: formatMoney(report.previous[metric]) })}
            </AppText>
          </Stack>
        </Row>
        {bars.length > 1 && (
          <BarChart
            bars={bars}
            height={88}
            onPressBar={key => openRows(report.series[Number(key)] ?? report)}
          />
        )}
        {children}
      </Card>
    </Section>
  );
}
