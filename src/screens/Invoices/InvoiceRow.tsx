import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowValue, StatusChip } from '../../components';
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

  const isOpen = isPositive(invoice.balance);
  const amount = isOpen ? invoice.balance : invoice.billed_amount;
  const isPartOfTotal = !new Big(amount).abs().eq(invoice.total);
  const amountText = formatAmount(amount);
  const totalText = isOpen
    ? t('invoices.list.ofTotal', { total: formatAmount(invoice.total) })
    : t('invoices.list.afterDeposit');
  const chipProps = getDocumentChipProps(invoice);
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
      accessibilityLabel={[title, subtitle, amountText, chipProps.label].join(', ')}
      hasChevron={false}
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
      trailing={
        <RowValue value={amountText} caption={isPartOfTotal && totalText}>
          <StatusChip {...chipProps} />
        </RowValue>
      }
    />
  );
}
