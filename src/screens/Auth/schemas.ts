import { z } from 'zod';
import type { FieldSchema } from '../../forms';
import { i18n } from '../../i18n';
import { toLatinDigits } from '../../utils';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export function newPasswordSchema(): FieldSchema<string> {
  return z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
}

/** Catches a mistyped length here, where it costs none of the code's five tries. */
export function emailCodeSchema(): FieldSchema<string> {
  return z
    .string()
    .transform(text => toLatinDigits(text).replace(/\D/g, ''))
    .refine(code => code.length === 8, { error: () => i18n.t('auth.code.invalidLength') });
}
