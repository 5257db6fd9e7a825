import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useFormatters } from '../../hooks';
import { useVoidInvoiceMutation, type Invoice } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { isPositive } from './amounts';
import { ReasonSheet } from './ReasonSheet';

interface VoidInvoiceSheetProps {
  isVisible: boolean;
  onClose(): void;
  invoice: Invoice;
}

export function VoidInvoiceSheet({ invoice, ...sheetProps }: VoidInvoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [voidInvoice] = useVoidInvoiceMutation();
  const refunds = invoice.payments
    .filter(payment => payment.kind === 'payment' && !payment.undone_by)
    .map(({ amount, method }) =>
      joinDetails(t(`common.paymentMethods.${method}`), formatMoney(amount)),
    );

  return (
    <ReasonSheet
      {...sheetProps}
      title={t('invoices.void.title', { number: invoice.number })}
      subtitle={t('invoices.void.consequence')}
      submitLabel={t('invoices.void.action')}
      successMessage={t('invoices.void.done')}
      onSubmit={invoiceVoidRequest => voidInvoice({ id: invoice.id, invoiceVoidRequest }).unwrap()}
    >
      {refunds.length > 0 && (
        <Notice
          tone="amber"
          icon="arrow-undo-outline"
          title={t('invoices.void.refundTitle')}
          message={refunds.join('\n')}
        />
      )}
      {isPositive(invoice.prepaid) && (
        <Notice
          message={t('invoices.void.depositsStay', { amount: formatMoney(invoice.prepaid) })}
        />
      )}
    </ReasonSheet>
  );
}
