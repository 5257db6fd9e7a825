import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow, Row, Stack, StatusChip } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { InvoiceListItem } from '../../services/api/generated';
import { formatVehicleTitle, getDaysFromToday, joinDetails } from '../../utils';
import { isPositive } from './amounts';
import { getDocumentChipProps } from './appearances';

interface InvoiceRowProps {
  invoice: InvoiceListItem;
  /** For a list of one customer's or one order's documents. */
  hidesCustomer?: boolean;
}

/** Shows an open invoice's balance, and what any other document billed. */
export function InvoiceRow({ invoice, hidesCustomer }: InvoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount, formatDay, timeZone } = useFormatters();

  const amount = isPositive(invoice.balance) ? invoice.balance : invoice.billed_amount;
  const isPartOfTotal = !new Big(amount).abs().eq(invoice.total);
  const timing = invoice.is_overdue
    ? t('invoices.list.daysLate', { count: -getDaysFromToday(invoice.due_date, timeZone) })
    : formatDay(invoice.issued_at);
  const title = hidesCustomer ? invoice.number : invoice.customer_name;
  const subtitle = joinDetails(
    hidesCustomer ? formatVehicleTitle(invoice.vehicle) : invoice.number,
    timing,
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[
        title,
        subtitle,
        formatAmount(amount),
        getDocumentChipProps(invoice).label,
      ].join(', ')}
      hasChevron={false}
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Row gap="xs" align="baseline" justify="flex-end" wrap>
            <AppText variant="bodyStrong">{formatAmount(amount)}</AppText>
            {isPartOfTotal && (
              <AppText variant="caption" tone="secondary">
                {t('invoices.list.ofTotal', { total: formatAmount(invoice.total) })}
              </AppText>
            )}
          </Row>
          <Row>
            <StatusChip {...getDocumentChipProps(invoice)} />
          </Row>
        </Stack>
      }
    />
  );
}
