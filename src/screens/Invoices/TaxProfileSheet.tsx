import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '../../components/data';
import { FormTextField, textSchema, type FieldSchema } from '../../forms';
import { useUpdateTaxProfileMutation } from '../../services/api/generated';

interface TaxProfileSheetProps {
  isVisible: boolean;
  onClose(): void;
  /** The request paths that the server named, such as `address.street`. */
  missingFields: string[];
  onSaved(): void;
}

const FIELDS = [
  { path: 'tax_number', key: 'tax_number', isNumeric: true },
  { path: 'address.building_number', key: 'building_number', isNumeric: true },
  { path: 'address.street', key: 'street', isNumeric: false },
  { path: 'address.district', key: 'district', isNumeric: false },
  { path: 'address.city', key: 'city', isNumeric: false },
  { path: 'address.postal_code', key: 'postal_code', isNumeric: true },
] as const;

const EMPTY_VALUES = {
  tax_number: '',
  address: { building_number: '', street: '', district: '', city: '', postal_code: '' },
};

/** Asks for only the tax details that are missing. The server checks their formats. */
export function TaxProfileSheet({
  missingFields,
  onSaved,
  ...sheetProps
}: TaxProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const [updateTaxProfile] = useUpdateTaxProfileMutation();
  const fields = FIELDS.filter(field => missingFields.includes(field.path));

  const buildFieldSchema = (path: string): FieldSchema<string | undefined> =>
    missingFields.includes(path) ? textSchema() : z.string().transform(() => undefined);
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
      defaultValues={EMPTY_VALUES}
      onSubmit={taxProfileUpdate => updateTaxProfile({ taxProfileUpdate }).unwrap().then(onSaved)}
    >
      {(form, submit) =>
        fields.map((field, index) => (
          <FormTextField
            key={field.path}
            form={form}
            name={field.path}
            kind={field.isNumeric ? 'integer' : 'name'}
            label={t(`invoices.taxProfile.fields.${field.key}`)}
            hint={field.isNumeric ? t(`invoices.taxProfile.hints.${field.key}`) : undefined}
            next={fields[index + 1]?.path}
            onSubmit={submit}
          />
        ))
      }
    </FormSheet>
  );
}
