import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, RowGroup, Screen, Section } from '../../components';
import { QueryScreen } from '../../components/data';
import { useFormatters } from '../../hooks';
import type { RouteProps } from '../../navigation';
import { useGetPortalInvoiceQuery, type PortalInvoiceDetail } from '../../services/api/generated';
import { describeInvoiceDocument, describeReceiptDocument } from '../Invoices/documents';
import { InvoiceCard } from '../Invoices/InvoiceCard';
import { PaymentRow } from '../Invoices/PaymentRow';
import { usePdfPrefetch } from '../Invoices/usePdfPrefetch';
import { useServerDocument } from '../Invoices/useServerDocument';
import { WorkshopRow } from './WorkshopRow';

const PORTAL_PATH = '/portal';

interface CustomerInvoiceProps extends PortalInvoiceDetail {
  onRefresh(): unknown;
}

function CustomerInvoice({ invoice, workshop, onRefresh }: CustomerInvoiceProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(workshop);
  const { shareDocument, printDocument, isPreparing } = useServerDocument();
  const invoiceDocument = describeInvoiceDocument(invoice, PORTAL_PATH);
  usePdfPrefetch(invoiceDocument);
  return (
    <Screen
      title={invoice.number}
      subtitle={t(`invoices.titles.${invoice.title}`)}
      onRefresh={onRefresh}
      footer={
        <Row>
          <Button
            flex
            variant="outline"
            icon="print-outline"
            label={t('common.actions.print')}
            isDisabled={isPreparing}
            onPress={() => printDocument(invoiceDocument)}
          />
          <Button
            flex
            icon="share-outline"
            label={t('portal.invoices.sharePdf')}
            isLoading={isPreparing}
            onPress={() => shareDocument(invoiceDocument)}
          />
        </Row>
      }
    >
      <InvoiceCard invoice={invoice} formatters={formatters} />
      {invoice.payments.length > 0 && (
        <Section title={t('portal.invoices.receipts')}>
          <RowGroup>
            {invoice.payments.map(payment => (
              <PaymentRow
                key={payment.id}
                payment={payment}
                formatters={formatters}
                onPress={() => shareDocument(describeReceiptDocument(payment, PORTAL_PATH))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <WorkshopRow workshop={workshop} />
      </RowGroup>
    </Screen>
  );
}

export function CustomerInvoiceDetailScreen({
  route,
}: RouteProps<'CustomerInvoiceDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetPortalInvoiceQuery({ id: route.params.invoiceId });
  return (
    <QueryScreen title={t('invoices.titles.invoice')} query={query}>
      {detail => <CustomerInvoice {...detail} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
