import { useCallback } from 'react';
import { i18n, isolateText } from '../i18n';
import { errors } from '../i18n/en/errors';
import { toApiError } from '../services/api/errors';
import { formatNumber } from '../utils';
import { useFormatters } from './useFormatters';

// An error text shows a param as `{{balance, money}}` or `{{on_hand, quantity}}`.
i18n.services.formatter?.add('money', (value, _language, options) => options.formatMoney(value));
i18n.services.formatter?.add('quantity', value => isolateText(formatNumber(value)));

/** Returns a function that turns anything a request throws into a sentence for the user. */
export function useTranslateError(): (error: unknown) => string {
  const { formatMoney } = useFormatters();
  return useCallback(
    error => {
      const { code, params } = toApiError(error);
      // A newer server may send a code that this version of the app does not know.
      const knownCode = code in errors ? (code as keyof typeof errors) : 'unexpected_error';
      return i18n.t(`errors.${knownCode}`, { replace: params, formatMoney });
    },
    [formatMoney],
  );
}
