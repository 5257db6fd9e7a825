import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, ListSkeleton, Screen } from '../../components';
import { QueryView } from '../../components/data';
import { useFormatters } from '../../hooks';
import type { RouteProps } from '../../navigation';
import { useGetReportQuery } from '../../services/api/generated';
import { ListTotalCard } from '../Invoices/ListTotalCard';
import { PartUsageRow } from './PartUsageRow';
import { formatPeriod } from './periods';

export function PartsUsageScreen({ route }: RouteProps<'PartsUsage'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const query = useGetReportQuery(route.params);
  const report = query.currentData;

  return (
    <Screen
      title={t('reports.metrics.parts_cost')}
      subtitle={formatPeriod(route.params, formatters)}
      isScrollable={false}
    >
      <List
        variant="rows"
        items={report?.parts_usage ?? []}
        keyExtractor={usage => usage.part_id}
        renderItem={usage => <PartUsageRow usage={usage} />}
        onRefresh={query.refetch}
        header={
          report?.parts_usage.length ? (
            <ListTotalCard
              label={t('reports.descriptions.parts_cost')}
              amount={report.parts_cost}
            />
          ) : undefined
        }
        empty={
          <QueryView query={query} skeleton={<ListSkeleton variant="rows" />}>
            {() => (
              <EmptyState
                icon="cube-outline"
                title={t('reports.parts.emptyTitle')}
                message={t('reports.documents.emptyMessage')}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
