import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SegmentedControl, TextField } from '../../components';
import { useCurrencyFormat } from '../../hooks';
import { getCurrencySymbol } from '../../utils';
import type { DiscountInput } from './useDiscountInput';

interface DiscountFieldProps {
  input: DiscountInput;
  isTaxed: boolean;
}

export function DiscountField({ input, isTaxed }: DiscountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useCurrencyFormat();
  return (
    <Card>
      <TextField
        label={t('invoices.bill.discount')}
        hint={isTaxed ? t('invoices.preview.discountHint') : undefined}
        prefix={input.unit === 'amount' ? getCurrencySymbol(currency) : '%'}
        placeholder="0"
        keyboardType="decimal-pad"
        returnKeyType="done"
        isOptional
        isLtr
        value={input.text}
        error={input.error}
        onChangeText={input.setText}
      />
      <SegmentedControl
        options={[
          { value: 'amount', label: t('invoices.preview.byAmount') },
          { value: 'percent', label: t('invoices.preview.byPercent') },
        ]}
        value={input.unit}
        onChange={input.setUnit}
      />
    </Card>
  );
}
