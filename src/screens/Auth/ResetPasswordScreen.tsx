import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Screen } from '../../components';
import { FormTextField, useZodForm } from '../../forms';
import { useSessionActions, useSubmit } from '../../hooks';
import type { RouteProps } from '../../navigation';
import {
  useResetPasswordMutation,
  useSendPasswordResetCodeMutation,
} from '../../services/api/generated';
import { EmailCodeField } from './EmailCodeField';
import { EmailStep } from './EmailStep';
import { Intro } from './Intro';
import { emailCodeSchema, newPasswordSchema } from './schemas';
import { useFieldRefusal } from './useFieldRefusal';

const resetSchema = z.object({ code: emailCodeSchema(), password: newPasswordSchema() });

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { startSession } = useSessionActions();
  const [requestCode] = useSendPasswordResetCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useZodForm(resetSchema, { code: '', password: '' });
  const onError = useFieldRefusal(form, 'code', ['invalid_email_code']);

  async function sendCode(recipient: string): Promise<void> {
    await requestCode({ passwordResetRequest: { email: recipient } }).unwrap();
    setEmail(recipient);
    setIsCodeSent(true);
  }

  const { submit, isSubmitting } = useSubmit(
    async (values: z.output<typeof resetSchema>) =>
      startSession(await resetPassword({ passwordReset: { ...values, email } }).unwrap()),
    { form, onError, successMessage: t('auth.passwordChanged') },
  );
  const savePassword = form.handleSubmit(submit);

  if (!isCodeSent) {
    return (
      <EmailStep
        title={t('auth.reset.title')}
        message={t('auth.reset.emailMessage')}
        defaultEmail={email}
        onSubmit={sendCode}
      />
    );
  }
  return (
    <Screen
      title={t('auth.reset.title')}
      progress={{ current: 2, total: 2 }}
      onBack={() => setIsCodeSent(false)}
      footer={
        <Button label={t('auth.reset.submit')} isLoading={isSubmitting} onPress={savePassword} />
      }
    >
      <Intro
        icon="mail-unread-outline"
        title={t('auth.code.checkTitle')}
        message={t('auth.reset.codeMessage', { email })}
      />
      <EmailCodeField form={form} name="code" next="password" onResend={() => sendCode(email)} />
      <FormTextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        onSubmit={savePassword}
      />
    </Screen>
  );
}
