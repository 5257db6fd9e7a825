import { capture, getButton, getField, getVisibleText, openScreen, test } from './support';

test('create a workshop', async ({ openApp, registerUser, t }) => {
  const page = await openApp(await registerUser('Khalid Al Otaibi'));
  await capture(page, 'welcome');

  await openScreen(page, 'CreateWorkshop');
  await getField(page, t('settings.workshop.name')).fill('Al Noor Auto Care');
  await getButton(page, t('settings.tax.country')).click();
  await capture(page, 'create-workshop-countries');

  await getVisibleText(page, t('regions.countries.SA')).click();
  await capture(page, 'create-workshop');

  await getButton(page, t('onboarding.create.submit')).click();
  await page.getByTestId('workshop-code').waitFor();
  await capture(page, 'create-workshop-done');
});

test('join a workshop', async ({ openApp, registerUser, workshop, t }) => {
  const page = await openApp(await registerUser('Yusuf Khan'));
  await openScreen(page, 'JoinWorkshop');
  await getField(page, t('onboarding.join.code')).fill(workshop.code);
  await capture(page, 'join-workshop');

  await getButton(page, t('onboarding.join.submit')).click();
  await getVisibleText(page, t('onboarding.pending.status')).waitFor();
  await page.reload();
  await getVisibleText(page, t('onboarding.pending.status')).waitFor();
  await capture(page, 'pending-membership');
});
