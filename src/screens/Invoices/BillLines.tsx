import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, KeyValueRow, Stack } from '../../components';
import type { Formatters } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import type { InvoiceLine } from '../../services/api/generated';
import { formatNumber, joinDetails } from '../../utils';

interface BillLinesProps {
  lines: InvoiceLine[];
  marksUntaxedLines: boolean;
  formatters: Formatters;
}

export function BillLines({ lines, marksUntaxedLines, formatters }: BillLinesProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = formatters;
  return (
    <Stack>
      {lines.map((line, index) => {
        const details = joinDetails(
          line.qty !== '1' &&
            t('invoices.bill.unitPrice', {
              qty: formatNumber(line.qty),
              price: formatAmount(line.unit_price),
            }),
          marksUntaxedLines && !line.taxable && t('invoices.bill.notTaxed'),
        );
        return (
          <Stack key={index} gap="none">
            <KeyValueRow
              label={getLocalizedName({ name: line.description, name_ar: line.description_ar })}
              value={formatAmount(line.line_total)}
            />
            {details ? (
              <AppText variant="caption" tone="secondary">
                {details}
              </AppText>
            ) : null}
          </Stack>
        );
      })}
    </Stack>
  );
}
