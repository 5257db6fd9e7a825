import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Screen, useDisclosure } from '../../components';
import { QueryScreen } from '../../components/data';
import { useFormatters, useHasRole } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { useGetInvoiceQuery, type Invoice } from '../../services/api/generated';
import { isPositive } from './amounts';
import { buildInvoiceMessage } from './customerMessages';
import { describeInvoiceDocument } from './documents';
import { HandoverButton } from './HandoverButton';
import { InvoiceCard } from './InvoiceCard';
import { InvoiceMenu } from './InvoiceMenu';
import { InvoicePayments } from './InvoicePayments';
import { RelatedDocuments } from './RelatedDocuments';
import { useCustomerMessages } from './useCustomerMessages';
import { usePdfPrefetch } from './usePdfPrefetch';
import { useServerDocument } from './useServerDocument';

export function InvoiceDetailScreen({ route }: RouteProps<'InvoiceDetail'>): ReactElement {
  const { invoiceId, opensPayment } = route.params;
  const { t } = useTranslation();
  const query = useGetInvoiceQuery({ id: invoiceId });
  return (
    <QueryScreen title={t('invoices.titles.invoice')} query={query}>
      {invoice => (
        <InvoiceDetail
          invoice={invoice}
          // The sheet reads the balance as it opens, so it waits for the refetch of a cached invoice.
          isPaymentRequested={Boolean(opensPayment) && !query.isFetching}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}

interface InvoiceDetailProps {
  invoice: Invoice;
  isPaymentRequested: boolean;
  onRefresh(): unknown;
}

function InvoiceDetail({
  invoice,
  isPaymentRequested,
  onRefresh,
}: InvoiceDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { shareDocument, printDocument, isPreparing } = useServerDocument();
  const { shareCustomerMessage } = useCustomerMessages();
  const menu = useDisclosure();
  const paymentSheet = useDisclosure();
  const isOpen = isPositive(invoice.balance);
  const canHandOver = useHasRole()('reception') && invoice.kind === 'final';
  const document = describeInvoiceDocument(invoice);
  usePdfPrefetch(document);

  useEffect(() => {
    if (!isPaymentRequested) return;
    navigation.setParams({ opensPayment: false });
    if (isOpen) paymentSheet.open();
  }, [isPaymentRequested, isOpen, navigation, paymentSheet]);

  const shareInvoice = (): unknown => shareDocument(document);
  const printInvoice = (): unknown => printDocument(document);

  function renderFooter(): ReactElement {
    if (isOpen) {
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
      <>
        {canHandOver && <HandoverButton workOrderId={invoice.work_order_id} />}
        <Row>
          <Button
            flex
            variant="outline"
            icon="print-outline"
            label={t('common.actions.print')}
            isDisabled={isPreparing}
            onPress={printInvoice}
          />
          <Button
            flex
            icon="share-outline"
            label={t('invoices.detail.shareInvoice')}
            isLoading={isPreparing}
            onPress={shareInvoice}
          />
        </Row>
      </>
    );
  }

  return (
    <Screen
      title={invoice.number}
      subtitle={t(`invoices.titles.${invoice.title}`)}
      actions={[
        {
          icon: 'share-outline',
          label: t('common.actions.share'),
          isDisabled: isPreparing,
          onPress: shareInvoice,
        },
        { icon: 'ellipsis-horizontal', label: t('common.actions.more'), onPress: menu.open },
      ]}
      footer={renderFooter()}
      onRefresh={onRefresh}
    >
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
      <InvoiceMenu {...menu.sheetProps} invoice={invoice} onPrint={printInvoice} />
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
