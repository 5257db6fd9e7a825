import type { ReactElement } from 'react';
import { FormProvider, get } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '../../components/data';
import {
  ADDRESS_FIELDS,
  AddressFields,
  addressSchema,
  FormTextField,
  toAddressValues,
} from '../../forms';
import { useUpdateTaxProfileMutation } from '../../services/api/generated';
import { taxNumberSchema } from '../Settings/taxForm';

interface TaxProfileSheetProps {
  isVisible: boolean;
  onClose(): void;
  /** The request paths that the server named, such as `address.street`. */
  missingFields: string[];
  onSaved(): void;
}

/** Asks for only the Saudi tax details that are missing. */
export function TaxProfileSheet({
  missingFields,
  onSaved,
  ...sheetProps
}: TaxProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const [updateTaxProfile] = useUpdateTaxProfileMutation();
  const addressNames = ADDRESS_FIELDS.filter(name => missingFields.includes(`address.${name}`));
  const schema = z
    .object({ tax_number: taxNumberSchema(true), address: addressSchema(true) })
    .superRefine((values, context) => {
      for (const field of missingFields.filter(path => get(values, path) === null)) {
        context.addIssue({
          code: 'custom',
          path: field.split('.'),
          message: t('common.validation.required'),
        });
      }
    });

  async function saveDetails({ tax_number, address }: z.output<typeof schema>): Promise<void> {
    const taxProfileUpdate = {
      tax_number: tax_number ?? undefined,
      address: Object.fromEntries(addressNames.map(name => [name, address[name]])),
    };
    await updateTaxProfile({ taxProfileUpdate }).unwrap();
    onSaved();
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t('invoices.taxProfile.title')}
      subtitle={t('invoices.taxProfile.subtitle')}
      submitLabel={t('invoices.taxProfile.submit')}
      schema={schema}
      defaultValues={{ tax_number: '', address: toAddressValues(undefined) }}
      onSubmit={saveDetails}
    >
      {(form, submit) => (
        <FormProvider {...form}>
          {missingFields.includes('tax_number') && (
            <FormTextField
              form={form}
              name="tax_number"
              kind="integer"
              label={t('settings.tax.saudiTaxNumber')}
              hint={t('settings.tax.saudiTaxNumberFormat')}
              next={addressNames[0] && `address.${addressNames[0]}`}
              onSubmit={submit}
            />
          )}
          <AddressFields isSaudi names={addressNames} />
        </FormProvider>
      )}
    </FormSheet>
  );
}
