import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { PagedList } from '../../components/data';
import { usePagedQuery } from '../../hooks';
import { api } from '../../services/api/generated';
import { PortalInvoiceRow } from './PortalInvoiceRow';

export function CustomerInvoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const invoices = usePagedQuery(api.endpoints.listPortalInvoices, {});
  return (
    <Screen title={t('portal.invoices.title')} isScrollable={false}>
      <PagedList
        query={invoices}
        variant="rows"
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('portal.invoices.emptyTitle')}
            message={t('portal.invoices.emptyMessage')}
          />
        }
        renderItem={invoice => <PortalInvoiceRow invoice={invoice} />}
      />
    </Screen>
  );
}
