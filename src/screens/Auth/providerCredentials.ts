import { Platform } from 'react-native';
import type { DeviceServices } from '../../device';
import { createClientError } from '../../services/api/errors';
import {
  useListIdentityProvidersQuery,
  type ConfiguredProvider,
  type IdentityProvider,
} from '../../services/api/generated';

export interface ProviderCredential {
  provider: IdentityProvider;
  id_token: string;
  nonce: string;
  authorization_code?: string;
  display_name?: string | null;
}

/** Returns the providers to offer. On iOS, App Store guideline 4.8 allows Google only with Apple. */
export function useOfferedProviders(): ConfiguredProvider[] {
  const providers = useListIdentityProvidersQuery().data?.items ?? [];
  const hasApple = providers.some(({ provider }) => provider === 'apple');
  return Platform.OS === 'ios' && !hasApple ? [] : providers;
}

/** Runs the provider's sign-in on the device. Resolves to null if the user cancels. */
export async function requestCredential(
  { crypto, identity }: DeviceServices,
  { provider, authorization_url, redirect_url }: ConfiguredProvider,
): Promise<ProviderCredential | null> {
  const nonce = crypto.generateUuid();
  const nonceHash = await crypto.hashSha256(nonce);

  if (provider === 'apple' && (await identity.isNativeAppleSignInAvailable())) {
    const credential = await identity.signInWithApple(nonceHash);
    return (
      credential && {
        provider,
        nonce,
        id_token: credential.idToken,
        authorization_code: credential.authorizationCode,
        display_name: credential.displayName,
      }
    );
  }

  const state = crypto.generateUuid();
  const url = `${authorization_url}&nonce=${nonceHash}&state=${state}`;
  const resultUrl = await identity.openAuthSession(url, redirect_url);
  const result = new URLSearchParams(resultUrl?.split('#')[1]);
  if (resultUrl === null || result.get('error') === 'cancelled') return null;

  const idToken = result.get('id_token');
  if (!idToken || result.get('state') !== state) throw createClientError('unexpected_error');
  return { provider, nonce, id_token: idToken, display_name: result.get('display_name') };
}
