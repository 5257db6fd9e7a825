import { createUniqueEmail } from '../support/api';
import { signInAtProvider } from '../support/accounts';
import { capture, getButton, getField, test } from './support';

test('sign-in and registration', async ({ openApp, t }) => {
  const page = await openApp(null);
  await capture(page, 'sign-in');

  await getButton(page, t('auth.signIn')).click();
  await capture(page, 'sign-in-errors');

  await getButton(page, t('auth.startFree')).click();
  await capture(page, 'register');
});

test('a refused sign-in from an estimate link', async ({ openApp, t }) => {
  const page = await openApp(null, { path: '/approvals/token' });
  await getField(page, t('common.labels.email')).fill(createUniqueEmail());
  await getField(page, t('auth.password')).fill('wrong password');
  await getButton(page, t('auth.signIn')).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'sign-in-refused');
});

test('password reset', async ({ openApp, t }) => {
  const page = await openApp(null);
  await getButton(page, t('auth.forgotPassword')).click();
  await capture(page, 'reset-password');

  await getField(page, t('common.labels.email')).fill(createUniqueEmail());
  await getButton(page, t('auth.code.send')).click();
  await getField(page, t('auth.code.label')).fill('48210735');
  await capture(page, 'reset-password-code');
});

test('email confirmation after a provider sign-in', async ({ openApp, registerUser, t }) => {
  const page = await openApp(null);
  await signInAtProvider(page, t('auth.continueWith.google'), (await registerUser()).email);
  await getButton(page, t('auth.code.send')).waitFor();
  await capture(page, 'confirm-email');
});

test('privacy and deletion pages', async ({ openApp, serverUrl }) => {
  const page = await openApp(null);
  await page.goto(`${serverUrl}/privacy`);
  await capture(page, 'web-privacy');

  await page.goto(`${serverUrl}/account-deletion`);
  await capture(page, 'web-account-deletion');
});
