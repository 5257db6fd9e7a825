import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, Screen } from '../../components';
import { PagedList } from '../../components/data';
import { useFormatters, usePagedQuery } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { api } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { ListTotalCard } from '../Invoices/ListTotalCard';
import { formatPeriod } from './periods';

export function ReportDocumentsScreen({ route }: RouteProps<'ReportDocuments'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { metric } = route.params;
  const documents = usePagedQuery(api.endpoints.listReportDocuments, route.params);
  const { firstPage } = documents;

  return (
    <Screen
      title={t(`reports.metrics.${metric}`)}
      subtitle={formatPeriod(route.params, formatters)}
      isScrollable={false}
    >
      <PagedList
        query={documents}
        variant="rows"
        header={
          firstPage?.items.length ? (
            <ListTotalCard
              label={t(`reports.descriptions.${metric}`)}
              amount={firstPage.total_amount}
            />
          ) : undefined
        }
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('reports.documents.emptyTitle')}
            message={t('reports.documents.emptyMessage')}
          />
        }
        renderItem={document => (
          <ListRow
            title={document.number}
            subtitle={joinDetails(
              document.kind !== 'final' && t(`invoices.kinds.${document.kind}`),
              document.customer_name,
              formatters.formatShortDate(document.issued_at),
            )}
            value={formatters.formatAmount(document.amount)}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: document.id })}
          />
        )}
      />
    </Screen>
  );
}
