import {
  createUniqueEmail,
  expect,
  getButton,
  getField,
  getVisibleText,
  openScreen,
  test,
} from './support';
import { signIn, signInAtProvider, waitForEmailedCode } from './support/accounts';

test('changes the name', async ({ registerUser, openApp }) => {
  const page = await openApp(await registerUser());
  await openScreen(page, 'Profile');

  await getButton(page, 'Edit name').click();
  await getField(page, 'Your name').fill('Abu Saad');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Abu Saad')).toBeVisible();
});

test('verifies the email, and then connects Apple', async ({
  registerUser,
  openApp,
  readMailbox,
}) => {
  const user = await registerUser();
  const page = await openApp(user);
  await openScreen(page, 'Profile');
  await expect(getButton(page, 'Connect Apple')).toBeDisabled();

  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill(await waitForEmailedCode(readMailbox, user.email));
  await getButton(page, 'Verify').click();
  await signInAtProvider(page, 'Connect Apple', createUniqueEmail());

  await expect(getVisibleText(page, 'Connected')).toBeVisible();
});

test('signs in with the changed password', async ({ registerUser, openApp }) => {
  const user = await registerUser();
  const page = await openApp(user);
  await openScreen(page, 'Profile');

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(user.password);
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Password saved')).toBeVisible();

  const otherDevice = await openApp(null);
  await signIn(otherDevice, user.email, 'a new password');
  await expect(getVisibleText(otherDevice, 'Welcome to Miftah')).toBeVisible();
});

test('the last owner deletes the account by also closing the workshop', async ({
  workshop,
  openApp,
}) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Profile');
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();

  await page.getByRole('switch', { name: 'Close with my account' }).click();
  await getButton(page, 'Delete my account').click();
  await getField(page, 'Password').fill(workshop.owner.password);
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(workshop.owner.signIn()).rejects.toThrow('invalid_credentials');
});

test('the last owner reaches Team from the deletion screen', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'DeleteAccount');

  await getButton(page, /Choose another owner/).click();

  await expect(getButton(page, 'Share code')).toBeVisible();
});

test('deletes the account on the web page, without the app', async ({
  registerUser,
  page,
  serverUrl,
  readMailbox,
}) => {
  const user = await registerUser();
  await page.goto(`${serverUrl}/account-deletion`);

  await page.getByLabel("Your account's email").fill(user.email);
  await getButton(page, 'Send me a code').click();
  await page.getByLabel('Code').fill(await waitForEmailedCode(readMailbox, user.email));
  await getButton(page, 'Delete my account').click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(user.signIn()).rejects.toThrow('invalid_credentials');
});
