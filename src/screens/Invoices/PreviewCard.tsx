import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DashedRule, LicensePlate, Summary } from '../../components';
import { useFormatters } from '../../hooks';
import type { InvoicePreview } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';
import { isPositive } from './amounts';
import { BillLines } from './BillLines';
import { BillTotals } from './BillTotals';

export function PreviewCard({ preview }: { preview: InvoicePreview }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { vehicle, payment_terms_days: count } = preview;
  const hasTax = isPositive(preview.tax_rate);
  return (
    <Card>
      <Summary
        title={preview.customer_name}
        subtitle={joinDetails(
          formatVehicleTitle(vehicle),
          count > 0 ? t('invoices.preview.dueInDays', { count }) : t('invoices.preview.dueOnIssue'),
        )}
        trailing={vehicle.plate && <LicensePlate plate={vehicle.plate} />}
      />
      <DashedRule />
      <BillLines lines={preview.lines} marksUntaxedLines={hasTax} formatters={formatters} />
      <DashedRule />
      <BillTotals
        amounts={preview}
        tax={hasTax ? { name: preview.tax_name, rate: preview.tax_rate } : null}
        formatters={formatters}
      />
    </Card>
  );
}
