import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  FilterChips,
  Screen,
  Skeleton,
  SkeletonGroup,
  useDisclosure,
} from '../../components';
import { QueryView } from '../../components/data';
import { useFormatters } from '../../hooks';
import { useGetReportQuery, type Period } from '../../services/api/generated';
import { useShareExport } from '../DataTransfer/useShareExport';
import { CustomPeriodSheet } from './CustomPeriodSheet';
import { PerformanceSection } from './PerformanceSection';
import { formatPeriod, PERIOD_PRESETS, type PeriodPreset } from './periods';
import { ReceivablesSection } from './ReceivablesSection';
import { ReportMetrics } from './ReportMetrics';
import { TechniciansSection } from './TechniciansSection';

const PERIOD_CHOICES = [...(Object.keys(PERIOD_PRESETS) as PeriodPreset[]), 'custom'] as const;

function MetricSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width="45%" />
      <Skeleton width="60%" height={32} />
      <Skeleton height={112} />
    </Card>
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const customSheet = useDisclosure();
  const [selection, setSelection] = useState<PeriodPreset | Period>('last30Days');
  const isPreset = typeof selection === 'string';
  const period = isPreset ? PERIOD_PRESETS[selection](formatters.getToday()) : selection;
  const query = useGetReportQuery(period);
  const { shareExport, pendingName } = useShareExport();

  return (
    <Screen
      title={t('reports.title')}
      subtitle={formatPeriod(period, formatters)}
      actions={[
        {
          icon: 'calendar-outline',
          label: t('reports.customRange.title'),
          onPress: customSheet.open,
        },
        {
          icon: 'share-outline',
          label: t('dataTransfer.export.action'),
          isDisabled: pendingName !== null,
          onPress: () => shareExport('report', period),
        },
      ]}
      toolbar={
        <FilterChips
          options={PERIOD_CHOICES.map(value => ({ value, label: t(`reports.presets.${value}`) }))}
          value={isPreset ? selection : 'custom'}
          onChange={choice => (choice === 'custom' ? customSheet.open() : setSelection(choice))}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        skeleton={
          <SkeletonGroup>
            <MetricSkeleton />
            <MetricSkeleton />
          </SkeletonGroup>
        }
      >
        {report => (
          <>
            <AppText variant="caption" tone="secondary">
              {t('reports.comparison.period', { range: formatPeriod(report.previous, formatters) })}
            </AppText>
            <ReportMetrics report={report} />
            <PerformanceSection report={report} />
            <TechniciansSection technicians={report.technicians} />
            <ReceivablesSection groups={report.receivables} />
          </>
        )}
      </QueryView>
      <CustomPeriodSheet {...customSheet.sheetProps} period={period} onSelect={setSelection} />
    </Screen>
  );
}
