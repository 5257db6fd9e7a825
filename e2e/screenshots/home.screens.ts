import { capture, getButton, getVisibleText, openTab, test } from './support';

for (const role of ['owner', 'reception', 'storekeeper', 'accountant'] as const) {
  test(`${role} home`, async ({ openApp, getSeededUser, t }) => {
    const page = await openApp(await getSeededUser(role));
    await getButton(page, t('common.actions.search')).waitFor();
    await capture(page, `home-${role}`);

    await page.mouse.move(180, 500);
    await page.mouse.wheel(0, 2000);
    await capture(page, `home-${role}-end`);
  });

  test(`${role} home of a new workshop`, async ({ openApp, workshop, t }) => {
    const page = await openApp(role === 'owner' ? workshop.owner : await workshop.addMember(role));
    await getButton(page, t('common.actions.search')).waitFor();
    await capture(page, `home-${role}-empty`);
  });
}

test('owner home while loading', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('owner'), {
    prepare: async newPage => void (await newPage.route('**/home?*', () => {})),
  });
  await getVisibleText(page, t('home.collectedToday')).waitFor();
  await capture(page, 'home-loading', { isLoading: true });
});

test('owner home that failed to load', async ({ openApp, workshop, t }) => {
  const timeoutResponse = { status: 408, json: { code: 'request_timeout' } };
  const page = await openApp(workshop.owner, {
    prepare: newPage => newPage.route('**/home?*', route => route.fulfill(timeoutResponse)),
  });
  await getButton(page, t('common.actions.retry')).waitFor();
  await capture(page, 'home-error');
});

test('money', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('owner'));
  await openTab(page, t('shell.tabs.money'));
  await capture(page, 'money');
});

test('search', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('owner'));
  await getButton(page, t('common.actions.search')).click();
  await capture(page, 'search-empty');

  await page.getByRole('searchbox').fill('4821');
  await capture(page, 'search-results');

  await getButton(page, /^Toyota Camry/)
    .first()
    .click();
  await getButton(page, t('common.actions.back')).click();
  await page.getByRole('searchbox').clear();
  await capture(page, 'search-recent');

  await page.getByRole('searchbox').fill('Toyota');
  await capture(page, 'search-full-group');

  await page.getByRole('searchbox').fill('zzzz');
  await capture(page, 'search-no-results');
});
