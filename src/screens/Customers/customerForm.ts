import { z } from 'zod';
import {
  addressSchema,
  choiceSchema,
  identifierSchema,
  integerSchema,
  optional,
  toAddressValues,
  type AddressValues,
} from '../../forms';
import type { Customer, Locale, NewCustomer } from '../../services/api/generated';
import { parseSearchText } from './customerSearch';
import {
  contactSchema,
  toVehicleValues,
  vehicleSchema,
  type ContactValues,
  type VehicleValues,
} from './schemas';

export type CustomerValues = ContactValues & {
  locale: string;
  vehicle: VehicleValues;
  tax_number: string;
  address: AddressValues;
  payment_terms_days: string;
};

interface SchemaOptions {
  hasVehicle: boolean;
  isBusiness: boolean;
  isSaudi: boolean;
}

/** The update that makes a business customer a private one. */
export const NO_BUYER_DETAILS = {
  tax_number: null,
  address: { building_number: null, street: null, district: null, city: null, postal_code: null },
};

const MAX_PAYMENT_TERMS_DAYS = 365;
const SAUDI_TAX_NUMBER_DIGIT_COUNT = 15;

/** The fields of a section that is switched off keep their text, but are neither checked nor saved. */
export function buildCustomerSchema({
  hasVehicle,
  isBusiness,
  isSaudi,
}: SchemaOptions): z.ZodType<NewCustomer, CustomerValues> {
  return contactSchema.extend({
    locale: choiceSchema(['ar', 'en']),
    vehicle: hasVehicle ? vehicleSchema : z.custom<VehicleValues>().transform(() => null),
    tax_number: isBusiness
      ? identifierSchema(isSaudi, SAUDI_TAX_NUMBER_DIGIT_COUNT)
      : z.string().transform(() => null),
    address: isBusiness ? addressSchema(isSaudi) : z.custom<AddressValues>().transform(() => ({})),
    payment_terms_days: optional(integerSchema({ max: MAX_PAYMENT_TERMS_DAYS })),
  });
}

export function toCustomerValues(
  customer: Customer | undefined,
  defaultLocale: Locale,
  searchText = '',
): CustomerValues {
  const { contact, plate } = parseSearchText(searchText);
  return {
    name: customer?.name ?? contact.name,
    phone: customer?.phone ?? contact.phone,
    email: customer?.email ?? contact.email,
    locale: customer?.locale ?? defaultLocale,
    vehicle: { ...toVehicleValues(), plate },
    tax_number: customer?.tax_number ?? '',
    address: toAddressValues(customer?.address),
    payment_terms_days: customer?.payment_terms_days ? String(customer.payment_terms_days) : '',
  };
}

export function hasBuyerDetails({ tax_number, address }: Customer): boolean {
  return [tax_number, ...Object.values(address)].some(Boolean);
}
