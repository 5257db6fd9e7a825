import { z } from 'zod';
import {
  addressSchema,
  decimalSchema,
  identifierSchema,
  optional,
  textSchema,
  toAddressValues,
  type AddressValues,
  type FieldSchema,
} from '../../forms';
import { i18n } from '../../i18n';
import type { Workshop, WorkshopInput } from '../../services/api/generated';
import { toLatinDigits } from '../../utils';
import { OTHER_COUNTRY, SAUDI_ARABIA } from './regions';

const SAUDI_TAX_NUMBER = /^3\d{13}3$/;
const COMMERCIAL_REGISTRATION_DIGIT_COUNT = 10;

export type TaxValues = {
  country: string;
  currency: string;
  tax_name: string;
  tax_rate: string;
  time_zone: string;
  tax_number: string;
  commercial_registration: string;
  address: AddressValues;
};

export function taxNumberSchema(isSaudi: boolean): FieldSchema<string | null> {
  return optional(
    textSchema().refine(text => !isSaudi || SAUDI_TAX_NUMBER.test(toLatinDigits(text)), {
      error: () => i18n.t('settings.tax.saudiTaxNumberFormat'),
    }),
  );
}

export function buildTaxSchema(country: string): z.ZodType<WorkshopInput, TaxValues> {
  const isSaudi = country === SAUDI_ARABIA;
  return z.object({
    country: textSchema().transform(value => (value === OTHER_COUNTRY ? null : value)),
    currency: textSchema().refine(code => /^[a-z]{3}$/i.test(code), {
      error: () => i18n.t('settings.tax.currencyFormat'),
    }),
    tax_name: textSchema(),
    tax_rate: decimalSchema({ maxDecimals: 3, max: 100 }),
    time_zone: textSchema(),
    tax_number: taxNumberSchema(isSaudi),
    commercial_registration: identifierSchema(isSaudi, COMMERCIAL_REGISTRATION_DIGIT_COUNT),
    address: addressSchema(isSaudi),
  });
}

export function toTaxValues(workshop?: Workshop): TaxValues {
  return {
    country: workshop ? (workshop.country ?? OTHER_COUNTRY) : '',
    currency: workshop?.currency ?? '',
    tax_name: workshop?.tax_name ?? '',
    tax_rate: workshop?.tax_rate ?? '',
    time_zone: workshop?.time_zone ?? '',
    tax_number: workshop?.tax_number ?? '',
    commercial_registration: workshop?.commercial_registration ?? '',
    address: toAddressValues(workshop?.address),
  };
}
