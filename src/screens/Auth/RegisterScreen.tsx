import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BrandScreen, Button, Notice } from '../../components';
import { emailSchema, FormTextField, textSchema, useZodForm } from '../../forms';
import { useSessionActions, useSubmit } from '../../hooks';
import { getLanguage } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAppSelector } from '../../redux/hooks';
import { useRegisterUserMutation } from '../../services/api/generated';
import { AuthFooter } from './AuthFooter';
import { EmailField } from './EmailField';
import { ProviderButtons } from './ProviderButtons';
import { newPasswordSchema } from './schemas';
import { useFieldRefusal } from './useFieldRefusal';

const registrationSchema = z.object({
  display_name: textSchema(),
  email: emailSchema(),
  password: newPasswordSchema(),
});

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasApprovalLink = useAppSelector(state => Boolean(state.session.approvalToken));
  const { startSession } = useSessionActions();
  const [registerUser] = useRegisterUserMutation();
  const form = useZodForm(registrationSchema, { display_name: '', email: '', password: '' });
  const onError = useFieldRefusal(form, 'email', ['email_taken']);

  const { submit, isSubmitting, errorMessage } = useSubmit(
    async (values: z.output<typeof registrationSchema>) => {
      const registration = { ...values, locale: getLanguage() };
      await startSession(await registerUser({ registration }).unwrap());
    },
    { form, errorDisplay: 'inline', onError },
  );
  const createAccount = form.handleSubmit(submit);

  return (
    <BrandScreen
      title={t('auth.startFree')}
      subtitle={t(hasApprovalLink ? 'auth.approvalPrompt' : 'auth.register.subtitle')}
      onBack={() => navigation.goBack()}
    >
      <FormTextField
        form={form}
        name="display_name"
        kind="name"
        icon="person-outline"
        autoComplete="name"
        label={t('auth.yourName')}
        next="email"
      />
      <EmailField form={form} name="email" next="password" />
      <FormTextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        onSubmit={createAccount}
      />
      {errorMessage && <Notice tone="red" message={errorMessage} />}
      <Button label={t('auth.register.submit')} isLoading={isSubmitting} onPress={createAccount} />
      <ProviderButtons />
      <AuthFooter
        prompt={t('auth.register.hasAccount')}
        action={{ label: t('auth.signIn'), onPress: () => navigation.popTo('SignIn') }}
      />
    </BrandScreen>
  );
}
