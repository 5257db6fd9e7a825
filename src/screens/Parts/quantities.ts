import Big from 'big.js';
import { limits } from '../../constants';
import { getLocalizedName, i18n } from '../../i18n';
import type { PartSummary, PartUnit } from '../../services/api/generated';
import { formatNumber, parseDecimalInput } from '../../utils';

/** `4` for pieces, `4.5 L` for litres. */
export function formatQuantity(qty: Big.BigSource, unit: PartUnit): string {
  const digits = formatNumber(qty);
  return unit === 'litre' ? i18n.t('parts.litres', { qty: digits }) : digits;
}

/** `5 × Spark plug` */
export function formatPartQuantity(qty: Big.BigSource, part: PartSummary): string {
  return i18n.t('parts.quantityOfPart', {
    qty: formatQuantity(qty, part.unit),
    name: getLocalizedName(part),
  });
}

/** Reads a field while it is typed, for a live preview. Null until `text` is a valid number. */
export function readTypedDecimal(text: string, maxDecimals = limits.quantityDecimals): Big | null {
  const result = parseDecimalInput(text, maxDecimals);
  return result.status === 'valid' ? new Big(result.value) : null;
}
