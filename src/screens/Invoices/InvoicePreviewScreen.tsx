import { skipToken } from '@reduxjs/toolkit/query';
import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  EmptyState,
  KeyValueRow,
  Notice,
  Screen,
  showToast,
} from '../../components';
import { QueryScreen } from '../../components/data';
import { DiscardGuard } from '../../forms';
import { useFormatters, useSubmit, useTranslateError } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useGetInvoicePreviewQuery,
  useIssueInvoiceMutation,
  type InvoiceErrorCode,
  type InvoicePreview,
} from '../../services/api/generated';
import { isPositive } from './amounts';
import { DiscountField } from './DiscountField';
import { PreviewCard } from './PreviewCard';
import { PreviewWarnings } from './PreviewWarnings';
import { ReinvoicingNotice } from './ReinvoicingNotice';
import { useDiscountInput } from './useDiscountInput';
import { useTaxProfilePrompt } from './useTaxProfilePrompt';

export function InvoicePreviewScreen({ route }: RouteProps<'InvoicePreview'>): ReactElement {
  const { workOrderId } = route.params;
  const { t } = useTranslation();
  const query = useGetInvoicePreviewQuery({ id: workOrderId });
  return (
    <QueryScreen title={t('invoices.preview.title')} query={query}>
      {preview => (
        <InvoiceDraft workOrderId={workOrderId} undiscounted={preview} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}

interface InvoiceDraftProps {
  workOrderId: string;
  undiscounted: InvoicePreview;
  onRefresh(): unknown;
}

function InvoiceDraft({
  workOrderId: id,
  undiscounted,
  onRefresh,
}: InvoiceDraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const translateError = useTranslateError();
  const [issueInvoice] = useIssueInvoiceMutation();
  const { runWithTaxProfile, isRetrying, taxProfileSheet } = useTaxProfilePrompt();

  const discount = useDiscountInput(undiscounted.subtotal);
  const { discountAmount, discountPercent } = discount;
  const hasDiscount = Boolean(discountAmount ?? discountPercent);
  const discounted = useGetInvoicePreviewQuery(
    hasDiscount ? { id, discountAmount, discountPercent } : skipToken,
  );
  const preview = (hasDiscount && discounted.data) || undiscounted;
  const isTotalCurrent = discount.isSettled && (!hasDiscount || Boolean(discounted.currentData));
  const isOverpaid = new Big(preview.amount_due).lt(0);

  async function issueAndOpen(): Promise<void> {
    const newInvoice = {
      discount_amount: discountAmount,
      discount_percent: discountPercent,
      expected_total: preview.total,
    };
    const invoice = await issueInvoice({ id, newInvoice }).unwrap();
    showToast(t('invoices.preview.issued'));
    navigation.replace('InvoiceDetail', { invoiceId: invoice.id });
  }
  const { submit, isSubmitting } = useSubmit(() => runWithTaxProfile(issueAndOpen));
  const isIssuing = isSubmitting || isRetrying;

  if (undiscounted.blocker && !isIssuing) {
    return <BlockedPreview code={undiscounted.blocker} invoiceId={undiscounted.final_invoice_id} />;
  }

  const footer = (
    <>
      <KeyValueRow
        emphasis="total"
        label={t('invoices.bill.amountDue')}
        value={formatMoney(preview.amount_due)}
        testID="amount-due"
      />
      <Button
        icon="receipt-outline"
        label={t('invoices.preview.issue')}
        isLoading={isIssuing}
        isDisabled={!isTotalCurrent || isOverpaid}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen
      title={t('invoices.preview.title')}
      subtitle={t('invoices.detail.order', { number: preview.work_order_number })}
      footer={footer}
      onRefresh={onRefresh}
    >
      <ReinvoicingNotice workOrderId={id} />
      <PreviewWarnings workOrderId={id} preview={preview} />
      <PreviewCard preview={preview} />
      {isOverpaid && (
        <Notice
          tone="red"
          message={t('errors.prepayments_exceed_total', {
            prepaid_amount: preview.prepaid,
            total_amount: preview.total,
            formatMoney,
          })}
        />
      )}
      <DiscountField input={discount} isTaxed={isPositive(preview.tax_rate)} />
      {discounted.error ? (
        <Notice
          tone="red"
          message={translateError(discounted.error)}
          action={{ label: t('common.actions.retry'), onPress: discounted.refetch }}
        />
      ) : null}
      <AppText variant="caption" tone="secondary" isCentered>
        {t('invoices.preview.immutable')}
      </AppText>
      {taxProfileSheet}
      <DiscardGuard isDirty={discount.text !== '' && !isIssuing} />
    </Screen>
  );
}

interface BlockedPreviewProps {
  code: InvoiceErrorCode;
  invoiceId?: string | null;
}

function BlockedPreview({ code, invoiceId }: BlockedPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const action = invoiceId
    ? {
        label: t('invoices.preview.openInvoice'),
        onPress: () => navigation.replace('InvoiceDetail', { invoiceId }),
      }
    : { label: t('common.actions.back'), onPress: navigation.goBack };
  return (
    <Screen title={t('invoices.preview.title')}>
      <EmptyState
        icon="receipt-outline"
        tone="amber"
        title={t('invoices.preview.blockedTitle')}
        message={t(`errors.${code}`)}
        action={action}
      />
    </Screen>
  );
}
