import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime, buildRefusal, renderApp } from '../../../dev/testing';

const REDIRECT_URL = 'https://miftah.test/auth/complete';

function renderSignIn(providers: string[]) {
  const items = providers.map(provider => ({
    provider,
    authorization_url: `https://${provider}.test/authorize?client_id=1`,
    redirect_url: REDIRECT_URL,
  }));
  const refusal = buildRefusal(409, 'email_confirmation_required');
  return renderApp({
    account: null,
    routes: {
      'GET /auth/providers': { items },
      'POST /auth/google': refusal,
      'POST /auth/apple': refusal,
    },
  });
}

async function pressProvider(name: string) {
  fireEvent.press(screen.getByRole('button', { name: `Continue with ${name}` }));
  await advanceTime();
}

it('shows no button for a provider that the server has not configured', async () => {
  await renderSignIn(['apple']);

  expect(screen.getByText('Continue with Apple')).toBeTruthy();
  expect(screen.queryByText('Continue with Google')).toBeNull();
});

it('offers Google without Apple on Android only', async () => {
  await renderSignIn(['google']);

  expect(screen.queryByText('Continue with Google') !== null).toBe(Platform.OS === 'android');
});

it("gives native Apple sign-in the nonce's hash and the server the raw nonce", async () => {
  const { device, server } = await renderSignIn(['apple']);
  jest.mocked(device.identity.isNativeAppleSignInAvailable).mockResolvedValue(true);
  jest
    .mocked(device.identity.signInWithApple)
    .mockResolvedValue({ idToken: 'token', authorizationCode: 'code', displayName: 'Maha' });

  await pressProvider('Apple');

  const { body } = server.getRequests('POST /auth/apple')[0];
  expect(body).toMatchObject({
    id_token: 'token',
    authorization_code: 'code',
    display_name: 'Maha',
  });
  expect(device.identity.signInWithApple).toHaveBeenCalledWith(
    await device.crypto.hashSha256(body.nonce),
  );
});

it('does not send a token whose state belongs to another attempt', async () => {
  const { device, server } = await renderSignIn(['google', 'apple']);
  jest
    .mocked(device.identity.openAuthSession)
    .mockResolvedValue(`${REDIRECT_URL}#state=other&id_token=token`);

  await pressProvider('Google');

  expect(server.getRequests('POST /auth/google')).toHaveLength(0);
  expect(screen.getByText('Something went wrong. Try again.')).toBeTruthy();
});

it('shows no error when the user cancels at the provider', async () => {
  const { device } = await renderSignIn(['google', 'apple']);
  jest.mocked(device.identity.openAuthSession).mockResolvedValue(`${REDIRECT_URL}#error=cancelled`);

  await pressProvider('Google');

  expect(device.identity.openAuthSession).toHaveBeenCalled();
  expect(screen.queryByText('Something went wrong. Try again.')).toBeNull();
});
