import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DashedRule,
  HeroAmount,
  LicensePlate,
  Row,
  Stack,
  StatusChip,
  Summary,
} from '../../components';
import type { Formatters } from '../../hooks';
import type { Invoice } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { isPositive, negateAmount } from './amounts';
import { getDocumentChipProps } from './appearances';
import { BillLines } from './BillLines';
import { BillTotals } from './BillTotals';
import { TaxQrCode } from './TaxQrCode';

const MAX_TOTAL_LENGTH_BESIDE_QR_CODE = '9,999.99'.length;

interface InvoiceCardProps {
  invoice: Invoice;
  /** Those of the workshop that issued the invoice. */
  formatters: Formatters;
}

/** The bill as staff and customers both see it. */
export function InvoiceCard({ invoice, formatters }: InvoiceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatShortDate, getToday } = formatters;
  const isOpen = isPositive(invoice.balance);

  function getHeadline(): { label: string; amount: string } {
    if (isOpen) return { label: t('invoices.bill.balanceDue'), amount: invoice.balance };
    if (invoice.kind !== 'credit_note') {
      return { label: t('common.labels.total'), amount: invoice.total };
    }
    const amount = negateAmount(invoice.prepaid).plus(invoice.total).toFixed();
    return { label: t('invoices.bill.credited'), amount };
  }

  const dueText =
    invoice.due_date === getToday()
      ? t('invoices.bill.dueToday')
      : t('invoices.bill.due', { date: formatShortDate(invoice.due_date) });

  const isTotalLong =
    formatters.formatAmount(invoice.total).length > MAX_TOTAL_LENGTH_BESIDE_QR_CODE;
  const qrCode = invoice.qr_payload ? <TaxQrCode payload={invoice.qr_payload} /> : null;
  const totals = (
    <BillTotals
      amounts={invoice}
      tax={invoice.has_tax_row ? { name: invoice.tax_name, rate: invoice.tax_rate } : null}
      formatters={formatters}
    />
  );

  return (
    <Card testID="invoice-card">
      <Row justify="space-between" wrap>
        <HeroAmount
          {...getHeadline()}
          currency={invoice.currency}
          minorUnits={invoice.minor_units}
        />
        <StatusChip {...getDocumentChipProps(invoice)} />
      </Row>
      <Summary
        title={invoice.customer_name}
        subtitle={joinDetails(
          t('invoices.bill.issued', { date: formatDate(invoice.issued_at) }),
          isOpen && dueText,
        )}
        trailing={invoice.vehicle.plate && <LicensePlate plate={invoice.vehicle.plate} />}
      />
      <DashedRule />
      <BillLines
        lines={invoice.lines}
        marksUntaxedLines={invoice.has_tax_row}
        formatters={formatters}
      />
      <DashedRule />
      {isTotalLong ? (
        <>
          {totals}
          {qrCode && <Stack align="center">{qrCode}</Stack>}
        </>
      ) : (
        <Row gap="md">
          {qrCode}
          <Stack flex>{totals}</Stack>
        </Row>
      )}
    </Card>
  );
}
