import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow, Stack } from '../../components';
import { useFormatters } from '../../hooks';
import type { Workshop } from '../../services/api/generated';
import { formatPercent, type Totals } from '../../utils';

export type PricingWorkshop = Pick<Workshop, 'currency' | 'minor_units' | 'tax_name' | 'time_zone'>;

interface TotalsSummaryProps {
  totals: Totals;
  workshop: PricingWorkshop;
  taxRate: string;
  subtotalLabel?: string;
  /** Sets the total in body size, for a card. */
  isCompact?: boolean;
  isTotalOnly?: boolean;
}

export function TotalsSummary({
  totals,
  workshop,
  taxRate,
  subtotalLabel,
  isCompact,
  isTotalOnly,
}: TotalsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatters(workshop);
  const taxName = workshop.tax_name === 'VAT' ? t('estimates.totals.vat') : workshop.tax_name;
  return (
    <Stack gap="xs">
      {!isTotalOnly && (
        <KeyValueRow
          label={subtotalLabel ?? t('common.labels.subtotal')}
          value={formatAmount(totals.subtotal)}
        />
      )}
      {!isTotalOnly && Number(taxRate) > 0 && (
        <KeyValueRow
          label={t('estimates.totals.tax', { name: taxName, rate: formatPercent(taxRate) })}
          value={formatAmount(totals.tax)}
        />
      )}
      <KeyValueRow
        testID="estimate-total"
        emphasis={isCompact ? 'strong' : 'total'}
        label={t('common.labels.total')}
        value={formatMoney(totals.total)}
      />
    </Stack>
  );
}
