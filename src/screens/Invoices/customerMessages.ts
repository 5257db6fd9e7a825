import { i18n, type Language } from '../../i18n';
import type { Invoice, VehicleSummary, Workshop } from '../../services/api/generated';
import { formatAmount, formatDate, formatVehicleTitle, getCurrencySymbol } from '../../utils';
import { isPositive } from './amounts';

interface Recipient {
  /** The customer's language. */
  locale: Language;
  customerName: string;
  vehicle: Pick<VehicleSummary, 'make' | 'model' | 'plate' | 'vin'>;
}

export type CustomerMessage = Recipient &
  (
    | { kind: 'estimate'; total: string; url: string }
    | { kind: 'vehicleReady'; balance?: string | null }
    | {
        kind: 'invoice' | 'overdueReminder';
        number: string;
        total: string;
        balance: string;
        dueDate: string;
      }
  );

type Sender = Pick<Workshop, 'name' | 'currency' | 'minor_units' | 'time_zone'>;

/** Writes `message` in the customer's language, whatever the language of the app. */
export function composeCustomerMessage(message: CustomerMessage, workshop: Sender): string {
  const { locale, customerName, vehicle } = message;
  const t = i18n.getFixedT(locale);
  const formatMoney = (amount: string): string =>
    t('invoices.messages.money', {
      amount: formatAmount(amount, workshop.minor_units),
      symbol: getCurrencySymbol(workshop.currency, locale),
    });
  const names = {
    customer: customerName,
    vehicle: formatVehicleTitle({ ...vehicle, year: null }),
    workshop: workshop.name,
  };

  if (message.kind === 'estimate') {
    const { total, url } = message;
    return t('invoices.messages.estimate', { ...names, total: formatMoney(total), url });
  }
  const hasBalance = isPositive(message.balance ?? 0);
  const balance = formatMoney(message.balance ?? '0');
  if (message.kind === 'vehicleReady') {
    const key = hasBalance ? 'vehicleReadyWithBalance' : 'vehicleReady';
    return t(`invoices.messages.${key}`, { ...names, balance });
  }
  return t(`invoices.messages.${hasBalance ? message.kind : 'invoicePaid'}`, {
    ...names,
    balance,
    number: message.number,
    total: formatMoney(message.total),
    dueDate: formatDate(message.dueDate, workshop.time_zone, locale),
  });
}

/** A reminder once `invoice` is overdue, and its summary otherwise. */
export function buildInvoiceMessage(invoice: Invoice): CustomerMessage {
  return {
    kind: invoice.is_overdue ? 'overdueReminder' : 'invoice',
    locale: invoice.customer_locale,
    customerName: invoice.customer_name,
    vehicle: invoice.vehicle,
    number: invoice.number,
    total: invoice.total,
    balance: invoice.balance,
    dueDate: invoice.due_date,
  };
}
