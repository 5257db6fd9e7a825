import { capture, getButton, getVisibleText, openScreen, openTab, test } from './support';

test('More and workshop settings', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('owner'));
  await openTab(page, t('shell.tabs.more'));
  await capture(page, 'more-owner');

  await getButton(page, t('shell.signOut')).scrollIntoViewIfNeeded();
  await capture(page, 'more-owner-end');

  await openScreen(page, 'TaxSettings');
  await capture(page, 'tax-settings');

  await getVisibleText(page, t('settings.tax.eInvoicingMessage')).scrollIntoViewIfNeeded();
  await capture(page, 'tax-settings-end');

  await openScreen(page, 'WorkshopSettings');
  await capture(page, 'workshop-settings');

  await getButton(page, t('settings.close.label')).click();
  await capture(page, 'workshop-close');
});

test("a customer's account", async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('customer'));
  await openTab(page, t('shell.tabs.account'));
  await capture(page, 'more-customer');
  await getButton(page, t('shell.signOut')).click();
  await capture(page, 'sign-out-sheet');
});

test('team', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('owner'));
  await openScreen(page, 'Team');
  await capture(page, 'team');

  await getVisibleText(page, t('team.pending')).first().click();
  await page.getByRole('switch', { name: t('common.roles.reception') }).click();
  await capture(page, 'team-request');

  await getButton(page, t('team.decline.label')).click();
  await capture(page, 'team-decline');
});

test('profile', async ({ openApp, workshop, t }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'DeleteAccount');
  await capture(page, 'delete-account');

  await openScreen(page, 'Profile');
  await capture(page, 'profile');
  await getButton(page, t('settings.password.change')).click();
  await capture(page, 'password-sheet');
  await getButton(page, t('common.actions.close')).click();

  await getButton(page, t('auth.code.send')).click();
  await getButton(page, t('settings.verify.submit')).waitFor();
  await capture(page, 'verify-email');
});
