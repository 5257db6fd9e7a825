import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '../../components/data';
import { FormTextField, textSchema, toAddressValues, type FieldSchema } from '../../forms';
import { useUpdateTaxProfileMutation, type Address } from '../../services/api/generated';

interface TaxProfileSheetProps {
  isVisible: boolean;
  onClose(): void;
  /** The request paths that the server named, such as `address.street`. */
  missingFields: string[];
  onSaved(): void;
}

interface TaxField {
  name: 'tax_number' | `address.${keyof Address}`;
  label: string;
  /** The format of a field that holds digits. */
  digitsHint?: string;
}

/** Asks for only the tax details that are missing. The server checks their formats. */
export function TaxProfileSheet({
  missingFields,
  onSaved,
  ...sheetProps
}: TaxProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const [updateTaxProfile] = useUpdateTaxProfileMutation();

  const describeAddressField = (key: keyof Address, digitCount?: number): TaxField => ({
    name: `address.${key}`,
    label: t(`settings.address.${key}`),
    digitsHint: digitCount ? t('settings.address.digitCount', { count: digitCount }) : undefined,
  });
  const allFields: TaxField[] = [
    {
      name: 'tax_number',
      label: t('settings.tax.saudiTaxNumber'),
      digitsHint: t('settings.tax.saudiTaxNumberFormat'),
    },
    describeAddressField('building_number', 4),
    describeAddressField('street'),
    describeAddressField('district'),
    describeAddressField('city'),
    describeAddressField('postal_code', 5),
  ];
  const fields = allFields.filter(field => missingFields.includes(field.name));

  const buildFieldSchema = (name: TaxField['name']): FieldSchema<string | undefined> =>
    missingFields.includes(name) ? textSchema() : z.string().transform(() => undefined);
  const schema = z.object({
    tax_number: buildFieldSchema('tax_number'),
    address: z.object({
      building_number: buildFieldSchema('address.building_number'),
      street: buildFieldSchema('address.street'),
      district: buildFieldSchema('address.district'),
      city: buildFieldSchema('address.city'),
      postal_code: buildFieldSchema('address.postal_code'),
    }),
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('invoices.taxProfile.title')}
      subtitle={t('invoices.taxProfile.subtitle')}
      submitLabel={t('invoices.taxProfile.submit')}
      schema={schema}
      defaultValues={{ tax_number: '', address: toAddressValues(undefined) }}
      onSubmit={taxProfileUpdate => updateTaxProfile({ taxProfileUpdate }).unwrap().then(onSaved)}
    >
      {(form, submit) =>
        fields.map(({ name, label, digitsHint }, index) => (
          <FormTextField
            key={name}
            form={form}
            name={name}
            kind={digitsHint ? 'integer' : 'name'}
            label={label}
            hint={digitsHint}
            next={fields[index + 1]?.name}
            onSubmit={submit}
          />
        ))
      }
    </FormSheet>
  );
}
