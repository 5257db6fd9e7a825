import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { Invoice, InvoiceKind } from '../../services/api/generated';
import { formatVehicleTitle } from '../../utils';
import { DOCUMENT_APPEARANCES } from './appearances';

export function RelatedDocuments({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatters();

  const renderLink = (
    kind: InvoiceKind,
    { id, number, total }: { id: string; number: string; total?: string },
  ): ReactElement => (
    <ListRow
      key={id}
      {...DOCUMENT_APPEARANCES[kind]}
      title={t(`invoices.kinds.${kind}`)}
      subtitle={number}
      value={total && formatAmount(total)}
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: id })}
    />
  );
  const { credit_note_id: creditNoteId, credit_note_number: creditNoteNumber } = invoice;

  return (
    <Section title={t('invoices.detail.related')}>
      <RowGroup>
        {creditNoteId &&
          creditNoteNumber &&
          renderLink('credit_note', { id: creditNoteId, number: creditNoteNumber })}
        {invoice.credited_invoice && renderLink('final', invoice.credited_invoice)}
        {invoice.prepayments.map(prepayment => renderLink('prepayment', prepayment))}
        <ListRow
          icon="car-outline"
          tone="gray"
          title={t('invoices.detail.order', { number: invoice.work_order_number })}
          subtitle={formatVehicleTitle(invoice.vehicle)}
          onPress={() =>
            navigation.navigate('WorkOrderDetail', { workOrderId: invoice.work_order_id })
          }
        />
      </RowGroup>
    </Section>
  );
}
