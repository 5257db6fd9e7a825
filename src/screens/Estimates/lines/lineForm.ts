import { z } from 'zod';
import { limits } from '../../../constants';
import { amountSchema, optional, quantitySchema, textSchema } from '../../../forms';
import { i18n } from '../../../i18n';
import type { LineKind, NewEstimateLine } from '../../../services/api/generated';
import { parseTypedNumber, type PricedLine } from '../../../utils';

/** A line as it is typed. */
export interface LineValues {
  kind: LineKind;
  description: string;
  description_ar: string;
  qty: string;
  unit_price: string;
  taxable: boolean;
  part_id: string | null;
  /** For display only; the schema's output leaves it out. */
  part_on_hand?: string | null;
  inspection_item_id: string | null;
}

/** The part of a form that `LineEditor` reads from its `FormProvider`. */
export interface LinesFormValues {
  lines: LineValues[];
}

export type LineSource = Partial<NewEstimateLine> & Pick<LineValues, 'kind' | 'part_on_hand'>;

export function buildLineValues(source: LineSource): LineValues {
  return {
    kind: source.kind,
    description: source.description ?? '',
    description_ar: source.description_ar ?? '',
    qty: source.qty ?? '1',
    unit_price: source.unit_price ?? '',
    taxable: source.taxable ?? true,
    part_id: source.part_id ?? null,
    part_on_hand: source.part_on_hand ?? null,
    inspection_item_id: source.inspection_item_id ?? null,
  };
}

export function buildLinesSchema(minorUnits: number): z.ZodType<NewEstimateLine[], LineValues[]> {
  const lineSchema = z.object({
    kind: z.enum(['labour', 'part']),
    description: textSchema(),
    description_ar: optional(textSchema()),
    qty: quantitySchema(),
    unit_price: amountSchema(minorUnits),
    taxable: z.boolean(),
    part_id: z.string().nullable(),
    inspection_item_id: z.string().nullable(),
  });
  return z
    .array(lineSchema)
    .min(1, { error: () => i18n.t('estimates.lines.required') })
    .max(limits.estimateLineCount);
}

/** Returns null while the quantity or the price is not a valid number. */
export function parsePricedLine(line: LineValues, minorUnits: number): PricedLine | null {
  const qty = parseTypedNumber(line.qty, limits.quantityDecimals);
  const unitPrice = parseTypedNumber(line.unit_price, minorUnits);
  return (
    qty &&
    unitPrice && { qty: qty.toFixed(), unit_price: unitPrice.toFixed(), taxable: line.taxable }
  );
}
