import Big from 'big.js';
import { z } from 'zod';

import { limits } from '../constants';
import { i18n } from '../i18n';
import { parseDecimalInput, toLatinDigits } from '../utils';
import { translateFieldError, type ServerFieldError } from './fieldErrors';

/** Validates the text of a field and outputs the value that the API takes. */
export type FieldSchema<Output> = z.ZodType<Output, string>;

function describeIssue(issue: z.core.$ZodRawIssue): Omit<ServerFieldError, 'field'> {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { code: 'required' };
  }
  switch (issue.code) {
    case 'too_big': {
      const params = { max: Number(issue.maximum) };
      if (issue.origin === 'string') return { code: 'too_long', params };
      return { code: issue.origin === 'array' ? 'too_many_items' : 'out_of_range', params };
    }
    case 'too_small': {
      if (issue.origin === 'array') return { code: 'required' };
      return {
        code: issue.origin === 'string' ? 'too_short' : 'out_of_range',
        params: { min: Number(issue.minimum) },
      };
    }
    case 'invalid_format':
      return { code: issue.format === 'email' ? 'invalid_email' : 'invalid_format' };
    default:
      return { code: 'invalid_value' };
  }
}

// Gives zod's built-in checks the same translated messages as the server's field errors.
z.config({ customError: issue => translateFieldError(describeIssue(issue)) });

/** Lets the field stay blank, and then outputs null. */
export function optional<Output>(schema: FieldSchema<Output>): FieldSchema<Output | null> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export function textSchema(maxLength = limits.nameLength): FieldSchema<string> {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(text => !text.includes('\0'), {
      error: () => translateFieldError({ code: 'invalid_characters' }),
    });
}

export function noteSchema(): FieldSchema<string> {
  return textSchema(limits.noteLength);
}

export function emailSchema(): FieldSchema<string> {
  return textSchema(limits.emailLength).pipe(z.email({ pattern: z.regexes.unicodeEmail }));
}

/** The server normalizes the number, and keeps one that it cannot parse as typed. */
export function phoneSchema(): FieldSchema<string> {
  return textSchema(limits.phoneLength).transform(toLatinDigits);
}

export function choiceSchema<const Value extends string>(
  values: readonly Value[],
): FieldSchema<Value> {
  return z.string().pipe(z.enum(values));
}

interface DecimalRules {
  maxDecimals: number;
  /** Defaults to 0. */
  min?: Big.BigSource;
  max: Big.BigSource;
  /** Refuses zero. */
  isPositive?: boolean;
}

function findRangeError(value: Big, rules: DecimalRules): string | undefined {
  const { min = 0, max, maxDecimals, isPositive } = rules;
  const translateBound = (name: 'min' | 'max', bound: Big): string => {
    const text = bound.toFixed(bound.round().eq(bound) ? 0 : maxDecimals);
    return translateFieldError({ code: 'out_of_range', params: { [name]: text } });
  };
  if (isPositive && value.lte(0)) return i18n.t('common.validation.positive');
  if (value.lt(min)) return translateBound('min', new Big(min));
  if (value.gt(max)) return translateBound('max', new Big(max));
  return undefined;
}

function validateDecimal(text: string, rules: DecimalRules): { value: string } | { error: string } {
  const result = parseDecimalInput(text, rules.maxDecimals);
  switch (result.status) {
    case 'empty':
      return { error: translateFieldError({ code: 'required' }) };
    case 'invalid':
      return { error: i18n.t('common.validation.invalidNumber') };
    case 'ambiguous':
      return {
        error: i18n.t('common.validation.ambiguousNumber', {
          grouped: result.grouped,
          decimal: result.decimal,
        }),
      };
    case 'tooManyDecimals':
      return {
        error: translateFieldError({
          code: 'too_many_decimals',
          params: { max: rules.maxDecimals },
        }),
      };
    case 'valid': {
      const error = findRangeError(new Big(result.value), rules);
      return error ? { error } : result;
    }
  }
}

/** Outputs a decimal string. */
export function decimalSchema(rules: DecimalRules): FieldSchema<string> {
  return z.string().transform((text, context) => {
    const result = validateDecimal(text, rules);
    if ('value' in result) return result.value;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
}

function getLargestDecimal(integerDigits: number, decimals: number): Big {
  return new Big(10).pow(integerDigits).minus(new Big(10).pow(-decimals));
}

/** Outputs a decimal string with exactly `minorUnits` decimals. */
export function amountSchema(
  minorUnits: number,
  rules?: Partial<DecimalRules>,
): FieldSchema<string> {
  const max = getLargestDecimal(limits.amountIntegerDigits, minorUnits);
  return decimalSchema({ maxDecimals: minorUnits, max, ...rules }).transform(amount =>
    new Big(amount).toFixed(minorUnits),
  );
}

/** Refuses zero unless `rules.isPositive` is false. */
export function quantitySchema(rules?: Partial<DecimalRules>): FieldSchema<string> {
  const maxDecimals = limits.quantityDecimals;
  const max = getLargestDecimal(limits.quantityIntegerDigits, maxDecimals);
  return decimalSchema({ maxDecimals, max, isPositive: true, ...rules });
}

export function integerSchema(range: { min?: number; max: number }): FieldSchema<number> {
  return decimalSchema({ maxDecimals: 0, ...range }).transform(Number);
}

export function yearSchema(): FieldSchema<number> {
  const range = { min: String(limits.minYear), max: String(limits.maxYear) };
  return integerSchema({ max: Number.MAX_SAFE_INTEGER }).refine(
    year => year >= limits.minYear && year <= limits.maxYear,
    {
      error: () => i18n.t('common.validation.between', range),
    },
  );
}
