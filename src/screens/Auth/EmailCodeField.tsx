import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice, Stack } from '../../components';
import { FormTextField, type FormTextFieldProps } from '../../forms';
import { useSubmit } from '../../hooks';

/** The field for an emailed code, with the button that sends another. */
export function EmailCodeField<Values extends FieldValues, Output>({
  onResend,
  ...fieldProps
}: Omit<FormTextFieldProps<Values, Output>, 'label'> & {
  onResend(): Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const [isResent, setIsResent] = useState(false);
  const { submit, isSubmitting, errorMessage } = useSubmit(onResend, { errorDisplay: 'inline' });

  return (
    <Stack gap="xs">
      <FormTextField
        {...fieldProps}
        kind="oneTimeCode"
        isLarge
        isCentered
        label={t('auth.code.label')}
      />
      <Button
        variant="text"
        isCompact
        label={t('auth.code.resend')}
        isLoading={isSubmitting}
        onPress={async () => setIsResent(await submit())}
        style={styles.resend}
      />
      {isResent && <Notice tone="green" message={t('auth.code.resent')} />}
      {errorMessage && <Notice tone="red" message={errorMessage} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ resend: { alignSelf: 'center' } });
