import Big from 'big.js';
import { parseDecimalInput } from '../../utils';

export function isPositive(amount: Big.BigSource): boolean {
  return new Big(amount).gt(0);
}

export function negateAmount(amount: Big.BigSource): Big {
  return new Big(0).minus(amount);
}

/** Returns the number in a field that is being typed in, or null while it holds none. */
export function parseTypedNumber(text: string, maxDecimals: number): Big | null {
  const result = parseDecimalInput(text, maxDecimals);
  return result.status === 'valid' ? new Big(result.value) : null;
}
