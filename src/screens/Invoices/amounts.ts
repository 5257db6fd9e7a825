import Big from 'big.js';

export function isPositive(amount: Big.BigSource): boolean {
  return new Big(amount).gt(0);
}

export function negateAmount(amount: Big.BigSource): Big {
  return new Big(0).minus(amount);
}
