import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ListRow, PAYMENT_METHOD_APPEARANCES, Stack } from '../../components';
import { useFormatters, useWorkshop } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { Report } from '../../services/api/generated';
import { MetricCard } from './MetricCard';
import { PartUsageRow } from './PartUsageRow';

const TOP_PART_COUNT = 3;

export function ReportMetrics({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatters();
  const { from, to } = report;
  const hasTax = [useWorkshop().tax_rate, report.tax_collected].some(value => Number(value) !== 0);
  return (
    <>
      <MetricCard
        report={report}
        metric="revenue"
        onOpenRows={period =>
          navigation.navigate('ReportDocuments', { ...period, metric: 'revenue' })
        }
      />
      <MetricCard
        report={report}
        metric="collections"
        onOpenRows={period => navigation.navigate('Payments', period)}
      >
        <Stack gap="none">
          {report.collections_by_method.map(({ method, amount }) => (
            <Stack key={method} gap="none">
              <Divider />
              <ListRow
                {...PAYMENT_METHOD_APPEARANCES[method]}
                title={t(`common.paymentMethods.${method}`)}
                value={formatAmount(amount)}
                onPress={() => navigation.navigate('Payments', { from, to, method })}
              />
            </Stack>
          ))}
        </Stack>
      </MetricCard>
      {hasTax && (
        <MetricCard
          report={report}
          metric="tax_collected"
          onOpenRows={period =>
            navigation.navigate('ReportDocuments', { ...period, metric: 'tax_collected' })
          }
        />
      )}
      <MetricCard
        report={report}
        metric="parts_cost"
        onOpenRows={period => navigation.navigate('PartsUsage', period)}
      >
        {report.parts_usage.length > 0 && (
          <Stack gap="none">
            {report.parts_usage.slice(0, TOP_PART_COUNT).map(usage => (
              <Stack key={usage.part_id} gap="none">
                <Divider />
                <PartUsageRow usage={usage} />
              </Stack>
            ))}
          </Stack>
        )}
      </MetricCard>
    </>
  );
}
