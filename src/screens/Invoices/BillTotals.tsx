import type Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow, Stack } from '../../components';
import type { Formatters } from '../../hooks';
import { formatPercent } from '../../utils';
import { isPositive, negateAmount } from './amounts';

interface BillTotalsProps {
  amounts: Record<'subtotal' | 'discount' | 'tax' | 'total' | 'prepaid', Big.BigSource>;
  /** Null leaves the tax row out. */
  tax: { name: string; rate: string } | null;
  formatters: Formatters;
}

export function BillTotals({ amounts, tax, formatters }: BillTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = formatters;
  const renderDeduction = (label: string, amount: Big.BigSource): ReactElement | false =>
    isPositive(amount) && <KeyValueRow label={label} value={formatAmount(negateAmount(amount))} />;
  return (
    <Stack gap="xs">
      <KeyValueRow label={t('common.labels.subtotal')} value={formatAmount(amounts.subtotal)} />
      {renderDeduction(t('invoices.bill.discount'), amounts.discount)}
      {tax && (
        <KeyValueRow
          label={t('invoices.bill.tax', {
            name: tax.name === 'VAT' ? t('invoices.bill.vat') : tax.name,
            rate: formatPercent(tax.rate),
          })}
          value={formatAmount(amounts.tax)}
        />
      )}
      <KeyValueRow
        emphasis="strong"
        label={t('common.labels.total')}
        value={formatAmount(amounts.total)}
        testID="invoice-total"
      />
      {renderDeduction(t('invoices.bill.deposits'), amounts.prepaid)}
    </Stack>
  );
}
