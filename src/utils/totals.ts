import Big from 'big.js';

export interface PricedLine {
  qty: Big.BigSource;
  unit_price: Big.BigSource;
  taxable: boolean;
}

export interface Totals {
  subtotal: string;
  tax: string;
  total: string;
}

export function calculateLineTotal(line: PricedLine, minorUnits: number): Big {
  return new Big(line.qty).times(line.unit_price).round(minorUnits, Big.roundHalfUp);
}

function sumLines(lines: readonly PricedLine[], minorUnits: number): Big {
  return lines.reduce((sum, line) => sum.plus(calculateLineTotal(line, minorUnits)), new Big(0));
}

/**
 * Rounds each line, then the tax once. `discount` applies before tax, split between the taxable and
 * other lines in proportion. `server/tests/totals_cases.json` tests this and the server's function.
 */
export function calculateTotals(
  lines: readonly PricedLine[],
  taxRate: Big.BigSource,
  minorUnits: number,
  discount: Big.BigSource = 0,
): Totals {
  const roundAmount = (amount: Big): Big => amount.round(minorUnits, Big.roundHalfUp);
  const subtotal = sumLines(lines, minorUnits);
  const taxableSubtotal = sumLines(
    lines.filter(line => line.taxable),
    minorUnits,
  );
  const taxableDiscount = subtotal.eq(0)
    ? 0
    : roundAmount(taxableSubtotal.times(discount).div(subtotal));
  const tax = roundAmount(taxableSubtotal.minus(taxableDiscount).times(taxRate).div(100));
  return {
    subtotal: subtotal.toFixed(minorUnits),
    tax: tax.toFixed(minorUnits),
    total: subtotal.minus(discount).plus(tax).toFixed(minorUnits),
  };
}
