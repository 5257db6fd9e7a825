import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Screen } from '../../components';
import { useZodForm } from '../../forms';
import { useSubmit } from '../../hooks';
import { getLanguage } from '../../i18n';
import type { RouteProps } from '../../navigation';
import { useSendProviderEmailCodeMutation } from '../../services/api/generated';
import { EmailCodeField } from './EmailCodeField';
import { EmailStep } from './EmailStep';
import { Intro } from './Intro';
import { emailCodeSchema } from './schemas';
import { useFieldRefusal } from './useFieldRefusal';
import { useProviderSignIn } from './useProviderSignIn';

const confirmationSchema = z.object({ code: emailCodeSchema() });

/** Finishes a provider sign-in whose token proves no email. */
export function ConfirmEmailScreen({ route }: RouteProps<'ConfirmEmail'>): ReactElement {
  const { t } = useTranslation();
  const { credential } = route.params;
  const signInWithProvider = useProviderSignIn();
  const [requestCode] = useSendProviderEmailCodeMutation();
  const [email, setEmail] = useState(route.params.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useZodForm(confirmationSchema, { code: '' });
  const onError = useFieldRefusal(form, 'code', ['invalid_email_code']);

  async function sendCode(recipient: string): Promise<void> {
    const providerEmailCodeRequest = { ...credential, email: recipient, locale: getLanguage() };
    await requestCode({ providerEmailCodeRequest }).unwrap();
    setEmail(recipient);
    setIsCodeSent(true);
  }

  const { submit, isSubmitting } = useSubmit(
    ({ code }: { code: string }) => signInWithProvider(credential, { email, code }),
    { form, onError },
  );
  const confirmCode = form.handleSubmit(submit);

  if (!isCodeSent) {
    return (
      <EmailStep
        title={t('auth.confirm.title')}
        message={t(route.params.email ? 'auth.confirm.existingAccount' : 'auth.confirm.noEmail')}
        defaultEmail={email}
        onSubmit={sendCode}
      />
    );
  }
  return (
    <Screen
      title={t('auth.confirm.title')}
      progress={{ current: 2, total: 2 }}
      onBack={() => setIsCodeSent(false)}
      footer={
        <Button
          label={t('common.actions.confirm')}
          isLoading={isSubmitting}
          onPress={confirmCode}
        />
      }
    >
      <Intro
        icon="mail-unread-outline"
        title={t('auth.code.checkTitle')}
        message={t('auth.code.sentTo', { email })}
      />
      <EmailCodeField
        form={form}
        name="code"
        onSubmit={confirmCode}
        onResend={() => sendCode(email)}
      />
    </Screen>
  );
}
