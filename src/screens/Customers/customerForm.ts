import { z } from 'zod';
import { choiceSchema, integerSchema, optional, textSchema } from '../../forms';
import type { Customer, Locale, VehicleDetails } from '../../services/api/generated';
import { parseSearchText } from './customerSearch';
import { contactSchema, toVehicleValues, vehicleSchema, type VehicleValues } from './schemas';

const MAX_PAYMENT_TERMS_DAYS = 365;

const customerSchema = contactSchema.extend({
  locale: choiceSchema(['ar', 'en']),
  tax_number: optional(textSchema()),
  address: z.object({
    building_number: optional(textSchema()),
    street: optional(textSchema()),
    district: optional(textSchema()),
    city: optional(textSchema()),
    postal_code: optional(textSchema()),
  }),
  payment_terms_days: optional(integerSchema({ max: MAX_PAYMENT_TERMS_DAYS })),
});

export type CustomerValues = z.input<typeof customerSchema> & { vehicle: VehicleValues };
export type CustomerOutput = z.output<typeof customerSchema> & { vehicle: VehicleDetails | null };

/** Without `hasVehicle`, the vehicle's fields keep their text and are not validated. */
export function buildCustomerSchema(
  hasVehicle: boolean,
): z.ZodType<CustomerOutput, CustomerValues> {
  const ignoredVehicle = z.custom<VehicleValues>().transform(() => null);
  return customerSchema.extend({ vehicle: hasVehicle ? vehicleSchema : ignoredVehicle });
}

export function toCustomerValues(
  customer: Customer | undefined,
  defaultLocale: Locale,
  searchText = '',
): CustomerValues {
  const { contact, plate } = parseSearchText(searchText);
  const address = customer?.address;
  return {
    name: customer?.name ?? contact.name,
    phone: customer?.phone ?? contact.phone,
    email: customer?.email ?? contact.email,
    locale: customer?.locale ?? defaultLocale,
    vehicle: { ...toVehicleValues(), plate },
    tax_number: customer?.tax_number ?? '',
    address: {
      building_number: address?.building_number ?? '',
      street: address?.street ?? '',
      district: address?.district ?? '',
      city: address?.city ?? '',
      postal_code: address?.postal_code ?? '',
    },
    payment_terms_days: customer?.payment_terms_days ? String(customer.payment_terms_days) : '',
  };
}

export function hasBuyerDetails({ tax_number, address }: Customer): boolean {
  return [tax_number, ...Object.values(address)].some(Boolean);
}
