import { capture, getButton, test } from './support';

test('sign-in', async ({ openApp, t }) => {
  const page = await openApp(null);
  await capture(page, 'sign-in');

  await getButton(page, t('auth.signIn')).click();
  await capture(page, 'sign-in-errors');
});
