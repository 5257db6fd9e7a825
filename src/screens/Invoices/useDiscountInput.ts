import { useState } from 'react';
import { amountSchema, decimalSchema, optional } from '../../forms';
import { useCurrencyFormat, useDebouncedValue } from '../../hooks';

export type DiscountUnit = 'amount' | 'percent';

export interface DiscountInput {
  text: string;
  setText(text: string): void;
  unit: DiscountUnit;
  setUnit(unit: DiscountUnit): void;
  error: string | undefined;
  /** The valid discount as it stood when typing last paused. */
  discountAmount: string | undefined;
  discountPercent: string | undefined;
  /** False while the text is invalid or newer than the discount. */
  isSettled: boolean;
}

const percentSchema = decimalSchema({ maxDecimals: 3, max: 100 });

export function useDiscountInput(subtotal: string): DiscountInput {
  const { minorUnits } = useCurrencyFormat();
  const [text, setText] = useState('');
  const [unit, setUnit] = useState<DiscountUnit>('amount');
  const settledText = useDebouncedValue(text);

  const schema = unit === 'amount' ? amountSchema(minorUnits, { max: subtotal }) : percentSchema;
  const result = optional(schema).safeParse(settledText);
  const value = result.data ?? undefined;
  return {
    text,
    setText,
    unit,
    setUnit,
    error: result.error?.issues[0]?.message,
    discountAmount: unit === 'amount' ? value : undefined,
    discountPercent: unit === 'percent' ? value : undefined,
    isSettled: result.success && text === settledText,
  };
}
