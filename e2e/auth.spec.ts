import {
  createUniqueEmail,
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  test,
  TEST_PASSWORD,
  waitForOutput,
} from './support';
import { signIn, signInAtProvider, signUp, waitForEmailedCode } from './support/accounts';

test('signs in by email and stays signed in after a restart', async ({ workshop, openApp }) => {
  const page = await openApp(null);
  await signIn(page, workshop.owner.email, workshop.owner.password);
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('refuses a wrong password and keeps the email', async ({ workshop, openApp }) => {
  const page = await openApp(null);
  await signIn(page, workshop.owner.email, 'wrong password');

  await expect(getVisibleText(page, "That email and password don't match.")).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(workshop.owner.email);
});

test('refuses to register an email that has an account', async ({ registerUser, openApp }) => {
  const { email } = await registerUser();
  const page = await openApp(null);

  await signUp(page, 'Maha', email, TEST_PASSWORD);

  await expect(getVisibleText(page, /already has an account/)).toBeVisible();
  await expect(getField(page, 'Your name')).toHaveValue('Maha');
});

test('signs out, also after a restart', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openTab(page, 'More');

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('resets a forgotten password with the emailed code', async ({
  registerUser,
  openApp,
  readMailbox,
}) => {
  const { email } = await registerUser();
  const page = await openApp(null);
  await getField(page, 'Email').fill(email);

  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill(await waitForEmailedCode(readMailbox, email));
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Set password').click();

  await expect(getVisibleText(page, 'Welcome to Miftah')).toBeVisible();
});

for (const provider of ['Google', 'Apple']) {
  test(`creates an account with ${provider}`, async ({ openApp }) => {
    const page = await openApp(null);

    await signInAtProvider(page, `Continue with ${provider}`, createUniqueEmail());

    await expect(getButton(page, 'Profile, Maha Al Qahtani')).toBeVisible();
  });
}

test('joins an existing account by emailed code when Google does not vouch for the email', async ({
  registerUser,
  openApp,
  readMailbox,
}) => {
  const { email } = await registerUser('Faisal Al Harbi');
  const page = await openApp(null);

  await signInAtProvider(page, 'Continue with Google', email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill(await waitForEmailedCode(readMailbox, email));
  await getButton(page, 'Confirm').click();

  await expect(getButton(page, 'Profile, Faisal Al Harbi')).toBeVisible();
});

test('links to the privacy page from Sign in', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByRole('link', { name: 'Privacy policy' }).click();
  await page.goto((await waitForOutput(page, 'openUrl')).text!);

  await expect(page.getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
});

test('offers Arabic before sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'العربية').click();

  await expect(getButton(page, 'تسجيل الدخول')).toHaveCSS('direction', 'rtl');
});
