import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import {
  ChoiceButtons,
  DateTimeField,
  Field,
  PickerSheet,
  SelectField,
  SwitchRow,
  useDisclosure,
  type DateTimeFieldProps,
  type FieldProps,
  type Option,
  type PickerOption,
  type SelectFieldProps,
  type SwitchRowProps,
} from '../components';
import type { FieldBinding } from './useZodForm';

interface SelectProps extends Omit<SelectFieldProps, 'text' | 'error' | 'onPress' | 'onClear'> {
  options: readonly PickerOption[];
  /** Runs after the value changed, for example to fill dependent fields. */
  onSelect?: (value: string) => void;
}

/** Holds an option's value, or an empty string. A long list is searchable. */
export function FormSelectField<Values extends FieldValues, Output>({
  form,
  name,
  options,
  onSelect,
  ...fieldProps
}: FieldBinding<Values, Output> & SelectProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const picker = useDisclosure();
  const selectValue = (value: string): void => {
    field.onChange(value);
    onSelect?.(value);
  };
  return (
    <>
      <SelectField
        {...fieldProps}
        text={options.find(option => option.value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={picker.open}
        onClear={fieldProps.isOptional ? () => selectValue('') : undefined}
      />
      <PickerSheet
        {...picker.sheetProps}
        title={fieldProps.label}
        options={options}
        value={field.value}
        onSelect={selectValue}
      />
    </>
  );
}

interface ChoiceProps extends Omit<FieldProps, 'error'> {
  options: readonly Option[];
  isDisabled?: boolean;
}

export function FormChoiceField<Values extends FieldValues, Output>({
  form,
  name,
  options,
  isDisabled,
  ...fieldProps
}: FieldBinding<Values, Output> & ChoiceProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChoiceButtons
        options={options}
        value={field.value}
        isDisabled={isDisabled}
        accessibilityLabel={fieldProps.label}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  form,
  name,
  ...fieldProps
}: FieldBinding<Values, Output> &
  Omit<DateTimeFieldProps, 'value' | 'error' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DateTimeField
      {...fieldProps}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  form,
  name,
  ...rowProps
}: FieldBinding<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
