import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Screen, useDisclosure } from '../../components';
import { QueryView } from '../../components/data';
import { useFormatters } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { useGetInvoiceQuery, type Invoice } from '../../services/api/generated';
import { isPositive } from './amounts';
import { buildInvoiceMessage } from './customerMessages';
import { describeInvoiceDocument } from './documents';
import { InvoiceCard } from './InvoiceCard';
import { InvoiceMenu } from './InvoiceMenu';
import { InvoicePayments } from './InvoicePayments';
import { RelatedDocuments } from './RelatedDocuments';
import { useCustomerMessages } from './useCustomerMessages';
import { useServerDocument } from './useServerDocument';

export function InvoiceDetailScreen({ route }: RouteProps<'InvoiceDetail'>): ReactElement {
  const { invoiceId, opensPayment } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const query = useGetInvoiceQuery({ id: invoiceId });
  const { shareDocument, printDocument, isPreparing } = useServerDocument();
  const { shareCustomerMessage } = useCustomerMessages();
  const menu = useDisclosure();
  const paymentSheet = useDisclosure();
  const loadedInvoice = query.currentData;

  // The sheet reads the balance as it opens, so it waits for the refetch of a cached invoice.
  const isPaymentRequested = opensPayment && loadedInvoice !== undefined && !query.isFetching;
  useEffect(() => {
    if (!isPaymentRequested) return;
    navigation.setParams({ opensPayment: false });
    if (isPositive(loadedInvoice.balance)) paymentSheet.open();
  }, [isPaymentRequested, loadedInvoice, navigation, paymentSheet]);

  const shareInvoice = (invoice: Invoice) => () => shareDocument(describeInvoiceDocument(invoice));
  const printInvoice = (invoice: Invoice) => () => printDocument(describeInvoiceDocument(invoice));

  function renderFooter(invoice: Invoice): ReactElement {
    if (isPositive(invoice.balance)) {
      return (
        <Button
          icon="card-outline"
          label={t('invoices.payment.record')}
          onPress={paymentSheet.open}
        />
      );
    }
    if (invoice.kind === 'final' && invoice.status === 'void') {
      return (
        <Button
          icon="receipt-outline"
          label={t('invoices.detail.invoiceAgain')}
          onPress={() =>
            navigation.navigate('InvoicePreview', { workOrderId: invoice.work_order_id })
          }
        />
      );
    }
    return (
      <Row>
        <Button
          flex
          variant="outline"
          icon="print-outline"
          label={t('common.actions.print')}
          isDisabled={isPreparing}
          onPress={printInvoice(invoice)}
        />
        <Button
          flex
          icon="share-outline"
          label={t('invoices.detail.shareInvoice')}
          isLoading={isPreparing}
          onPress={shareInvoice(invoice)}
        />
      </Row>
    );
  }

  return (
    <Screen
      title={loadedInvoice?.number ?? t('invoices.titles.invoice')}
      subtitle={loadedInvoice && t(`invoices.titles.${loadedInvoice.title}`)}
      actions={
        loadedInvoice && [
          {
            icon: 'share-outline',
            label: t('common.actions.share'),
            isDisabled: isPreparing,
            onPress: shareInvoice(loadedInvoice),
          },
          { icon: 'ellipsis-horizontal', label: t('common.actions.more'), onPress: menu.open },
        ]
      }
      footer={loadedInvoice && renderFooter(loadedInvoice)}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {invoice => (
          <>
            <CancellationNotice invoice={invoice} />
            <InvoiceCard invoice={invoice} formatters={formatters} />
            {invoice.is_overdue && (
              <Button
                variant="tinted"
                icon="chatbubble-outline"
                label={t('invoices.detail.sendReminder')}
                onPress={() => shareCustomerMessage(buildInvoiceMessage(invoice))}
              />
            )}
            <InvoicePayments invoice={invoice} paymentSheet={paymentSheet} />
            <RelatedDocuments invoice={invoice} />
            <InvoiceMenu {...menu.sheetProps} invoice={invoice} onPrint={printInvoice(invoice)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Gives the reason on a void invoice and on its credit note. */
function CancellationNotice({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation();
  const { credited_invoice: creditedInvoice } = invoice;
  const reason = creditedInvoice?.reason ?? invoice.void_reason;
  if (!reason) return null;
  const title = creditedInvoice
    ? t('invoices.detail.cancels', { number: creditedInvoice.number })
    : t('invoices.detail.voided');
  return <Notice tone="amber" icon="ban-outline" title={title} message={reason} />;
}
