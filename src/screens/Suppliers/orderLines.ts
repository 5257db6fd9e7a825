import Big from 'big.js';
import type { SupplierOrderDetail, SupplierOrderLine } from '../../services/api/generated';
import { parseTypedNumber } from '../../utils';
import { parseTypedQuantity } from '../Parts/quantities';

/** The text of one line's fields. */
export interface TypedLine {
  qty: string;
  cost: string;
}

/** Sums the lines as the server does, rounding each. A line that is not yet valid counts as zero. */
export function sumTypedLines(lines: TypedLine[], minorUnits: number): Big {
  return lines.reduce((total, line) => {
    const cost = parseTypedNumber(line.cost, minorUnits) ?? 0;
    const lineTotal = parseTypedQuantity(line.qty)?.times(cost);
    return total.plus(lineTotal?.round(minorUnits, Big.roundHalfUp) ?? 0);
  }, new Big(0));
}

/** Returns the lines that are not fully received, each with the outstanding quantity as `qty`. */
export function listOutstandingLines(order: SupplierOrderDetail): SupplierOrderLine[] {
  return order.lines
    .map(line => ({ ...line, qty: new Big(line.qty).minus(line.received_qty).toFixed() }))
    .filter(line => Number(line.qty) > 0);
}
