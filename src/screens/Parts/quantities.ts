import type Big from 'big.js';
import { limits } from '../../constants';
import { getLocalizedName, i18n } from '../../i18n';
import type { PartSummary, PartUnit } from '../../services/api/generated';
import { formatNumber, parseTypedNumber } from '../../utils';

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

export function parseTypedQuantity(text: string): Big | null {
  return parseTypedNumber(text, limits.quantityDecimals);
}
