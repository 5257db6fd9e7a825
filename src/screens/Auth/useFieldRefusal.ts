import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslateError } from '../../hooks';
import type { ApiError } from '../../services/api/errors';

/** Returns an `onError` for `useSubmit` that shows a refusal with one of `codes` under a field. */
export function useFieldRefusal<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError'>,
  name: Path<Values>,
  codes: readonly ApiError['code'][],
): (error: ApiError) => boolean {
  const translateError = useTranslateError();
  return error => {
    if (!codes.includes(error.code)) return false;
    form.setError(name, { type: 'server', message: translateError(error) }, { shouldFocus: true });
    return true;
  };
}
