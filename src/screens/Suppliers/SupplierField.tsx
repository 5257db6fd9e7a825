import { useEffect, useState, type ReactElement } from 'react';
import { useController, type FieldValues, type PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerSheet, SelectField, useDisclosure } from '../../components';
import { QueryError } from '../../components/data';
import type { FieldBinding } from '../../forms';
import { usePagedQuery, useSearchText } from '../../hooks';
import { api, type Supplier } from '../../services/api/generated';
import { formatPhone } from '../../utils';
import { SupplierSheet } from './SupplierSheet';

export type SupplierChoice = Pick<Supplier, 'id' | 'name'>;

interface SupplierFieldProps {
  /** The name of the supplier whose id is the field's default value. */
  defaultName: string | undefined;
  /** Runs after another supplier was chosen. */
  onChange?(): void;
}

/** Holds a supplier's id, and preselects a workshop's only supplier. Its picker can add one. */
export function SupplierField<Values extends FieldValues, Output>({
  form,
  name,
  defaultName,
  onChange,
}: FieldBinding<Values, Output> & SupplierFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [supplierName, setSupplierName] = useState(defaultName);
  const picker = useDisclosure();
  const newSupplierSheet = useDisclosure();
  const search = useSearchText();
  const suppliers = usePagedQuery(api.endpoints.listSuppliers, { q: search.q });
  const items = suppliers.items ?? [];

  const soleSupplier = !search.q && items.length === 1 ? items[0] : undefined;
  const isUnset = field.value === '';

  // As a default value, the preselection does not count as an unsaved change.
  useEffect(() => {
    if (!soleSupplier || !isUnset) return;
    setSupplierName(soleSupplier.name);
    form.resetField(name, { defaultValue: soleSupplier.id as PathValue<Values, typeof name> });
  }, [form, isUnset, name, soleSupplier]);

  function chooseSupplier(supplier: SupplierChoice | undefined): void {
    if (!supplier || supplier.id === field.value) return;
    setSupplierName(supplier.name);
    field.onChange(supplier.id);
    onChange?.();
  }

  function startNewSupplier(): void {
    picker.close();
    newSupplierSheet.open();
  }

  return (
    <>
      <SelectField
        label={t('suppliers.supplier')}
        icon="business-outline"
        text={supplierName}
        error={fieldState.error?.message}
        onPress={picker.open}
      />
      <PickerSheet
        {...picker.sheetProps}
        title={t('suppliers.choose')}
        search={{ ...search.field, placeholder: t('suppliers.searchPlaceholder') }}
        options={items.map(item => ({
          value: item.id,
          label: item.name,
          description: formatPhone(item.phone),
        }))}
        value={field.value}
        onSelect={id => chooseSupplier(items.find(item => item.id === id))}
        onClosed={() => search.field.onChangeText('')}
        isLoading={!suppliers.items && !suppliers.error}
        empty={
          suppliers.items ? undefined : (
            <QueryError isCompact error={suppliers.error} onRetry={suppliers.refetch} />
          )
        }
        action={{ icon: 'add', label: t('suppliers.add'), onPress: startNewSupplier }}
        onEndReached={suppliers.fetchNextPage}
        isLoadingMore={suppliers.isFetchingNextPage}
      />
      <SupplierSheet {...newSupplierSheet.sheetProps} onSaved={chooseSupplier} />
    </>
  );
}
