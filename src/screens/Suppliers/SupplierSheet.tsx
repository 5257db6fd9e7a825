import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { FormTextField, optional, phoneSchema, textSchema } from '../../forms';
import {
  useCreateSupplierMutation,
  useUpdateSupplierMutation,
  type NewSupplier,
  type Supplier,
  type SupplierUpdate,
} from '../../services/api/generated';

const supplierSchema = z.object({ name: textSchema(), phone: optional(phoneSchema()) });

type SupplierSheetProps = Disclosure['sheetProps'] & {
  /** The supplier to edit. Without it, the sheet adds one. */
  supplier?: Supplier;
  onSaved?(supplier: Supplier): void;
};

export function SupplierSheet({
  supplier,
  onSaved,
  ...sheetProps
}: SupplierSheetProps): ReactElement {
  const { t } = useTranslation();
  const [createSupplier] = useCreateSupplierMutation();
  const [updateSupplier] = useUpdateSupplierMutation();

  async function saveSupplier(
    newSupplier: NewSupplier,
    supplierUpdate: SupplierUpdate,
  ): Promise<void> {
    const request = supplier
      ? updateSupplier({ id: supplier.id, supplierUpdate })
      : createSupplier({ newSupplier });
    const savedSupplier = await request.unwrap();
    onSaved?.(savedSupplier);
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t(supplier ? 'suppliers.edit' : 'suppliers.newTitle')}
      schema={supplierSchema}
      defaultValues={{ name: supplier?.name ?? '', phone: supplier?.phone ?? '' }}
      submitLabel={t('suppliers.save')}
      successMessage={t('suppliers.saved')}
      onSubmit={saveSupplier}
    >
      {(form, submit) => (
        <>
          <FormTextField
            form={form}
            name="name"
            kind="name"
            next="phone"
            label={t('common.labels.name')}
          />
          <FormTextField
            form={form}
            name="phone"
            kind="phone"
            isOptional
            onSubmit={submit}
            label={t('common.labels.phone')}
          />
        </>
      )}
    </FormSheet>
  );
}
