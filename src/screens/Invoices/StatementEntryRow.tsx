import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowValue } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { StatementEntry } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { DOCUMENT_APPEARANCES } from './appearances';

export function StatementEntryRow({ entry }: { entry: StatementEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount, formatDay } = useFormatters();
  const subtitle = joinDetails(t(`invoices.kinds.${entry.kind}`), formatDay(entry.occurred_at));
  const amount = formatAmount(entry.amount);
  const balance = t('invoices.statement.balanceAfter', { amount: formatAmount(entry.balance) });
  return (
    <ListRow
      {...DOCUMENT_APPEARANCES[entry.kind]}
      title={entry.number}
      subtitle={subtitle}
      accessibilityLabel={[entry.number, subtitle, amount].join(', ')}
      hasChevron={false}
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: entry.invoice_id })}
      trailing={<RowValue value={amount} caption={balance} />}
    />
  );
}
