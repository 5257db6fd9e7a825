import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { BrandScreen, Button, Notice } from '../../components';
import { spacing } from '../../constants';
import { emailSchema, FormTextField, useZodForm } from '../../forms';
import { useSessionActions, useSubmit } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { useAppSelector } from '../../redux/hooks';
import { useSignInMutation } from '../../services/api/generated';
import { AuthFooter } from './AuthFooter';
import { EmailField } from './EmailField';
import { ProviderButtons } from './ProviderButtons';
import { useLanguageToggle } from './useLanguageChange';

const signInSchema = z.object({ email: emailSchema(), password: z.string().min(1) });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const languageToggle = useLanguageToggle();
  const hasApprovalLink = useAppSelector(state => Boolean(state.session.approvalToken));
  const { startSession } = useSessionActions();
  const [requestTokens] = useSignInMutation();
  const form = useZodForm(signInSchema, { email: '', password: '' });

  const { submit, isSubmitting, errorMessage } = useSubmit(
    async (credentials: z.output<typeof signInSchema>) =>
      startSession(await requestTokens({ credentials }).unwrap()),
    { form, errorDisplay: 'inline' },
  );
  const signIn = form.handleSubmit(submit);

  return (
    <BrandScreen
      title={t('common.appName')}
      subtitle={t(hasApprovalLink ? 'auth.approvalPrompt' : 'auth.tagline')}
      cornerAction={languageToggle}
    >
      <EmailField form={form} name="email" next="password" />
      <FormTextField
        form={form}
        name="password"
        kind="password"
        label={t('auth.password')}
        onSubmit={signIn}
      />
      <Button
        variant="text"
        isCompact
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        style={styles.forgotPassword}
      />
      {errorMessage && <Notice tone="red" message={errorMessage} />}
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={signIn} />
      <ProviderButtons />
      <AuthFooter
        prompt={t('auth.newHere')}
        action={{ label: t('auth.startFree'), onPress: () => navigation.navigate('Register') }}
      />
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm, marginEnd: -spacing.sm },
});
