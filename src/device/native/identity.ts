import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AppleCredential, IdentityService } from '../types';
import { hasErrorCode } from './errorCode';

async function requestAppleCredential(hashedNonce: string): Promise<AppleCredential> {
  const { identityToken, authorizationCode, fullName } = await signInAsync({
    nonce: hashedNonce,
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
  });
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple credential has no identityToken or no authorizationCode');
  }
  const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
  return { idToken: identityToken, authorizationCode, displayName: displayName || null };
}

export const identity: IdentityService = {
  isNativeAppleSignInAvailable: isAvailableAsync,

  async signInWithApple(hashedNonce) {
    try {
      return await requestAppleCredential(hashedNonce);
    } catch (error) {
      if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) {
        return null;
      }
      throw error;
    }
  },

  async openAuthSession(authorizationUrl, redirectUrl) {
    const result = await openAuthSessionAsync(authorizationUrl, redirectUrl, {
      preferUniversalLinks: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
