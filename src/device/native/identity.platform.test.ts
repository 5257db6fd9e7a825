import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';

import { identity } from './identity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));

const redirectUrl = 'https://miftah.example/auth/complete';
const openAuthSession = () => identity.openAuthSession('https://provider.example', redirectUrl);

it.each([
  [{ givenName: 'Sara', familyName: 'Omar' }, 'Sara Omar'],
  [{ givenName: null, familyName: null }, null],
])('maps the Apple name %j to %j', async (fullName, displayName) => {
  jest
    .mocked(signInAsync)
    .mockResolvedValue({ identityToken: 'token', authorizationCode: 'code', fullName });
  await expect(identity.signInWithApple('hash')).resolves.toEqual({
    idToken: 'token',
    authorizationCode: 'code',
    displayName,
  });
});

it('returns null when Apple sign-in is cancelled', async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  await expect(identity.signInWithApple('hash')).resolves.toBeNull();
});

it('rejects when Apple sign-in fails', async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
  await expect(identity.signInWithApple('hash')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});

it('returns the redirect URL with its fragment', async () => {
  const url = `${redirectUrl}#id_token=token`;
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url });
  await expect(openAuthSession()).resolves.toBe(url);
});

it.each(['cancel', 'dismiss'])('returns null when the browser session ends with %s', async type => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });
  await expect(openAuthSession()).resolves.toBeNull();
});
