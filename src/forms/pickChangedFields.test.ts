import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { pickChangedFields } from './pickChangedFields';

const defaultValues = { name: 'Omar', phone: '0501', address: { street: 'Olaya', city: 'Riyadh' } };

const renderForm = () => renderHook(() => useForm({ defaultValues })).result.current;

describe('pickChangedFields', () => {
  it('keeps only the edited field, with its output value', () => {
    const form = renderForm();
    act(() => form.setValue('phone', ''));

    expect(pickChangedFields(form, { ...defaultValues, phone: null })).toEqual({ phone: null });
  });

  it('keeps a nested object whole when one of its values changed', () => {
    const form = renderForm();
    act(() => form.setValue('address.city', 'Jeddah'));

    expect(pickChangedFields(form, form.getValues())).toEqual({
      address: { street: 'Olaya', city: 'Jeddah' },
    });
  });

  it('keeps a key that names no form field', () => {
    expect(pickChangedFields(renderForm(), { name: 'Omar', version: 2 })).toEqual({ version: 2 });
  });
});
