import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Row } from '../components';
import { i18n } from '../i18n';
import type { Address } from '../services/api/generated';
import { toLatinDigits } from '../utils';
import { FormTextField } from './FormTextField';
import { optional, textSchema, type FieldSchema } from './schemas';

export type AddressValues = Record<keyof Address, string>;

const FIELD_ROWS: (keyof Address)[][] = [
  ['street'],
  ['building_number', 'district'],
  ['city', 'postal_code'],
];

export const ADDRESS_FIELDS = FIELD_ROWS.flat();

/** An optional identifier. Saudi ones have exactly `digitCount` digits. */
export function identifierSchema(isSaudi: boolean, digitCount: number): FieldSchema<string | null> {
  const pattern = new RegExp(`^\\d{${digitCount}}$`);
  return optional(
    textSchema().refine(text => !isSaudi || pattern.test(toLatinDigits(text)), {
      error: () => i18n.t('settings.address.digitCount', { count: digitCount }),
    }),
  );
}

export function addressSchema(isSaudi: boolean): z.ZodType<Address, AddressValues> {
  return z.object({
    building_number: identifierSchema(isSaudi, 4),
    street: optional(textSchema()),
    district: optional(textSchema()),
    city: optional(textSchema()),
    postal_code: identifierSchema(isSaudi, 5),
  });
}

export function toAddressValues(address: Address | undefined): AddressValues {
  return {
    building_number: address?.building_number ?? '',
    street: address?.street ?? '',
    district: address?.district ?? '',
    city: address?.city ?? '',
    postal_code: address?.postal_code ?? '',
  };
}

interface AddressFieldsProps {
  isSaudi: boolean;
  /** The fields to show. Defaults to all. */
  names?: readonly (keyof Address)[];
}

/** The `address` of the form in the nearest `FormProvider`, in the order of `ADDRESS_FIELDS`. */
export function AddressFields({
  isSaudi,
  names = ADDRESS_FIELDS,
}: AddressFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ address: AddressValues }>();
  const numberKind = isSaudi ? 'integer' : 'code';

  function renderField(name: keyof Address): ReactElement {
    const isNumber = name === 'building_number' || name === 'postal_code';
    const next = names[names.indexOf(name) + 1];
    return (
      <FormTextField
        key={name}
        form={form}
        name={`address.${name}`}
        kind={isNumber ? numberKind : 'name'}
        flex
        label={t(`settings.address.${name}`)}
        next={next && `address.${next}`}
      />
    );
  }

  const rows = FIELD_ROWS.map(row => row.filter(name => names.includes(name)));
  return (
    <>
      {rows.map(
        (row, index) =>
          row.length > 0 && (
            <Row key={index} gap="md" align="flex-start">
              {row.map(renderField)}
            </Row>
          ),
      )}
    </>
  );
}
