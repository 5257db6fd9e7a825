import { PAYMENT_METHOD_APPEARANCES, type Option } from '../../components';
import { i18n } from '../../i18n';
import type { PaymentMethod } from '../../services/api/generated';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const satisfies PaymentMethod[];

export function listPaymentMethodOptions(): Option<PaymentMethod>[] {
  return PAYMENT_METHODS.map(value => ({
    ...PAYMENT_METHOD_APPEARANCES[value],
    value,
    label: i18n.t(`common.paymentMethods.${value}`),
  }));
}
