import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

/**
 * Returns `fields` without those that the user left at their default value, so that a PATCH does
 * not overwrite another phone's edit. A nested object is kept whole if any of its values changed,
 * and a key that names no form field is always kept. With `groupName`, `fields` are those of that
 * nested object.
 */
export function pickChangedFields<Values extends FieldValues, Fields extends object>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'formState'>,
  fields: Fields,
  groupName?: Path<Values>,
): Partial<Fields> {
  const selectGroup = (formValues: FieldValues = {}): FieldValues =>
    groupName ? get(formValues, groupName) : formValues;
  const values = selectGroup(form.getValues());
  const defaultValues = selectGroup(form.formState.defaultValues);
  const isChanged = (name: string): boolean =>
    !(name in values) || JSON.stringify(values[name]) !== JSON.stringify(get(defaultValues, name));
  const changedEntries = Object.entries(fields).filter(([name]) => isChanged(name));
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
