import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '../../forms';

export function EmailField<Values extends FieldValues, Output>(
  fieldProps: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      kind="email"
      label={t('common.labels.email')}
      placeholder="name@example.com"
    />
  );
}
