import type { ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../components';
import { getCurrencySymbol, type CurrencyFormat } from '../utils';
import type { FieldBinding } from './useZodForm';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, isLtr: true } as const;
const PASSWORD = { ...VERBATIM, icon: 'lock-closed-outline', secureTextEntry: true } as const;

const INPUT_KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: { multiline: true, returnKeyType: 'default', submitBehavior: 'newline' },
  email: {
    ...VERBATIM,
    icon: 'mail-outline',
    keyboardType: 'email-address',
    autoComplete: 'email',
  },
  password: { ...PASSWORD, autoComplete: 'current-password' },
  newPassword: { ...PASSWORD, autoComplete: 'new-password' },
  phone: { ...VERBATIM, icon: 'call-outline', keyboardType: 'phone-pad' },
  integer: { ...VERBATIM, keyboardType: 'number-pad' },
  decimal: { ...VERBATIM, keyboardType: 'decimal-pad', selectTextOnFocus: true },
  code: { ...VERBATIM, autoCapitalize: 'characters' },
  oneTimeCode: { ...VERBATIM, keyboardType: 'number-pad', autoComplete: 'one-time-code' },
} satisfies Record<string, Partial<TextFieldProps>>;

export interface FormTextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, Omit<TextFieldProps, 'value' | 'error' | 'ref'> {
  /** Selects the keyboard, autofill and direction. */
  kind?: keyof typeof INPUT_KINDS;
  /** The field that the return key focuses. */
  next?: Path<Values>;
  /** Runs on the return key of the last field. */
  onSubmit?: () => void;
}

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  kind = 'text',
  next,
  onSubmit,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
      returnKeyType={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => (next ? form.setFocus(next) : onSubmit?.())}
      {...INPUT_KINDS[kind]}
      {...fieldProps}
    />
  );
}

export function FormMoneyField<Values extends FieldValues, Output>({
  currency,
  minorUnits,
  ...fieldProps
}: Omit<FormTextFieldProps<Values, Output>, 'kind'> & CurrencyFormat): ReactElement {
  return (
    <FormTextField
      kind={minorUnits > 0 ? 'decimal' : 'integer'}
      prefix={getCurrencySymbol(currency)}
      placeholder={(0).toFixed(minorUnits)}
      {...fieldProps}
    />
  );
}
