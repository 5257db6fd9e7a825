import Big from 'big.js';

export type DecimalInputResult =
  | { status: 'valid'; value: string }
  | { status: 'empty' | 'invalid' | 'tooManyDecimals' }
  | { status: 'ambiguous'; grouped: string; decimal: string };

const PLAIN_DECIMAL = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED_DECIMAL = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const SINGLE_GROUP = /^-?[1-9]\d{0,2},\d{3}$/;
const DOT_GROUPED_DECIMAL = /^-?[1-9]\d{0,2}(\.\d{3})+,\d+$/;

/** Converts Arabic-Indic and Persian digits to ASCII digits. */
export function toLatinDigits(text: string): string {
  // Both digit blocks start at a multiple of 16.
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit => String(digit.charCodeAt(0) % 16));
}

function normalizeSymbols(text: string): string {
  return toLatinDigits(text)
    .replace(/[\s\u066C\u061C\u200E\u200F\u2066-\u2069]/g, '')
    .replace(/\u066B/g, '.')
    .replace(/\u060C/g, ',')
    .replace(/\u2212/g, '-');
}

function removeGrouping(text: string): string {
  if (GROUPED_DECIMAL.test(text)) return text.replace(/,/g, '');
  const ungrouped = DOT_GROUPED_DECIMAL.test(text) ? text.replace(/\./g, '') : text;
  return ungrouped.replace(',', '.');
}

/**
 * Parses a typed number into a decimal string without trailing zeros. It never rounds.
 * A comma that cannot be a group separator is a decimal comma. One that can be either, as in
 * `1,250` with `maxDecimals` 3, gives `ambiguous`.
 */
export function parseDecimalInput(input: string, maxDecimals: number): DecimalInputResult {
  const text = normalizeSymbols(input);
  if (text === '') return { status: 'empty' };
  if (maxDecimals >= 3 && SINGLE_GROUP.test(text)) {
    return { status: 'ambiguous', grouped: text.replace(',', ''), decimal: text.replace(',', '.') };
  }
  const decimal = removeGrouping(text);
  if (!PLAIN_DECIMAL.test(decimal)) return { status: 'invalid' };
  const value = new Big(decimal);
  if (!value.round(maxDecimals).eq(value)) return { status: 'tooManyDecimals' };
  return { status: 'valid', value: value.toFixed() };
}

/** Returns the number in a field that is being typed in, or null while it holds none. */
export function parseTypedNumber(text: string, maxDecimals: number): Big | null {
  const result = parseDecimalInput(text, maxDecimals);
  return result.status === 'valid' ? new Big(result.value) : null;
}
