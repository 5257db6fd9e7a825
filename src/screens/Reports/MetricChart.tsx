import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, BarChart, Stack } from '../../components';
import { useFormatters, type Formatters } from '../../hooks';
import type { Period, Report, ReportInterval } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { formatPeriod } from './periods';

export type Metric = 'revenue' | 'collections' | 'tax_collected' | 'parts_cost';

interface MetricChartProps {
  /** Its `series` must not be empty. */
  report: Report;
  metric: Metric;
  onOpenRows(period: Period): void;
}

function formatAxisLabel(date: string, interval: ReportInterval, formatters: Formatters): string {
  if (interval === 'year') return date.slice(0, 4);
  const month = formatters.formatShortMonth(date);
  return interval === 'month' ? month : `${Number(date.slice(-2))} ${month}`;
}

/** A bar for each interval. The caption names the highest one, which gives the chart its scale. */
export function MetricChart({ report, metric, onOpenRows }: MetricChartProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const bars = report.series.map((figures, index) => ({
    key: String(index),
    label: formatAxisLabel(figures.from, report.interval, formatters),
    value: Number(figures[metric]),
    accessibilityLabel: joinDetails(
      formatPeriod(figures, formatters),
      formatters.formatMoney(figures[metric]),
    ),
  }));
  const highestBar = bars.reduce((highest, bar) => (bar.value > highest.value ? bar : highest));

  return (
    <Stack gap="sm">
      <BarChart
        bars={bars}
        height={88}
        onPressBar={key => onOpenRows(report.series[Number(key)] ?? report)}
      />
      {highestBar.value > 0 && (
        <AppText variant="caption" tone="secondary">
          {t('reports.highest', { details: highestBar.accessibilityLabel })}
        </AppText>
      )}
    </Stack>
  );
}
