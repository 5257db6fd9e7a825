import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { i18n } from '../i18n';
import { formatAmount } from '../utils';

/** An entry of an error response's `field_errors`. `field` is a dotted path like `lines.0.qty`. */
export interface ServerFieldError {
  field: string;
  code: string;
  params?: unknown;
}

/** Reads a numeric parameter, which is a JSON number or a decimal string. */
function readBound(params: unknown, name: 'min' | 'max'): string | undefined {
  const bound = String(get(params, name));
  return /^-?\d+(\.\d+)?$/.test(bound) ? bound : undefined;
}

function translateRange(min: string | undefined, max: string | undefined): string {
  const [minText, maxText] = [min, max].map(
    bound => bound && formatAmount(bound, bound.split('.')[1]?.length ?? 0),
  );
  if (minText && maxText) {
    return i18n.t('common.validation.between', { min: minText, max: maxText });
  }
  if (minText) return i18n.t('common.validation.atLeast', { min: minText });
  if (maxText) return i18n.t('common.validation.atMost', { max: maxText });
  return i18n.t('common.validation.outOfRange');
}

function translateLimit(
  key: 'tooLong' | 'tooShort' | 'tooManyDecimals' | 'tooManyItems',
  limit: string | undefined,
): string {
  return limit === undefined
    ? i18n.t('common.validation.invalidValue')
    : i18n.t(`common.validation.${key}`, { count: Number(limit) });
}

/** Returns the message for a field error `code`, from the server or from a client-side schema. */
export function translateFieldError({ code, params }: Omit<ServerFieldError, 'field'>): string {
  const min = readBound(params, 'min');
  const max = readBound(params, 'max');
  switch (code) {
    case 'required':
      return i18n.t('common.validation.required');
    case 'too_long':
      return translateLimit('tooLong', max);
    case 'too_short':
      return translateLimit('tooShort', min);
    case 'out_of_range':
      return translateRange(min, max);
    case 'too_many_decimals':
      return Number(max) === 0
        ? i18n.t('common.validation.wholeNumber')
        : translateLimit('tooManyDecimals', max);
    case 'too_many_items':
      return translateLimit('tooManyItems', max);
    case 'invalid_email':
      return i18n.t('common.validation.invalidEmail');
    case 'invalid_format':
      return i18n.t('common.validation.invalidFormat');
    case 'invalid_characters':
      return i18n.t('common.validation.invalidCharacters');
    case 'already_exists':
      return i18n.t('common.validation.alreadyExists');
    default:
      return i18n.t('common.validation.invalidValue');
  }
}

/**
 * Shows each error under the form field with the same path and focuses the first.
 * Returns false if no error matched a field, so that the caller reports the failure another way.
 */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldErrors: readonly ServerFieldError[] | null | undefined,
): boolean {
  const values = form.getValues();
  const matchedErrors = (fieldErrors ?? []).filter(({ field }) => get(values, field) !== undefined);
  matchedErrors.forEach((error, index) =>
    form.setError(
      error.field as Path<Values>,
      { type: 'server', message: translateFieldError(error) },
      { shouldFocus: index === 0 },
    ),
  );
  return matchedErrors.length > 0;
}
