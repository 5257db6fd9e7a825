import { useSessionActions } from '../../hooks';
import { getLanguage } from '../../i18n';
import {
  useSignInWithAppleMutation,
  useSignInWithGoogleMutation,
  type EmailConfirmation,
} from '../../services/api/generated';
import type { ProviderCredential } from './providerCredentials';

type ProviderSignIn = (
  credential: ProviderCredential,
  confirmation?: EmailConfirmation,
) => Promise<void>;

/** Returns a function that exchanges a provider's credential for a session. */
export function useProviderSignIn(): ProviderSignIn {
  const { startSession } = useSessionActions();
  const [signInWithGoogle] = useSignInWithGoogleMutation();
  const [signInWithApple] = useSignInWithAppleMutation();

  return async ({ provider, ...credential }, confirmation) => {
    const requestTokens = provider === 'google' ? signInWithGoogle : signInWithApple;
    const providerSignIn = {
      ...credential,
      locale: getLanguage(),
      email_confirmation: confirmation,
    };
    await startSession(await requestTokens({ providerSignIn }).unwrap());
  };
}
