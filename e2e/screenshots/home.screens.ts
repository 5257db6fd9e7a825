import { capture, getButton, getVisibleText, openScreen, openTab, test } from './support';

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

test('money', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('owner'));
  await openTab(page, t('shell.tabs.money'));
  await capture(page, 'money');
});

test('reports', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('accountant'));
  await openScreen(page, 'Reports');
  await capture(page, 'reports');

  const sections = {
    tax: t('reports.metrics.tax_collected'),
    performance: t('reports.performance.title'),
  };
  for (const [name, title] of Object.entries(sections)) {
    await getVisibleText(page, title).evaluate(heading => heading.scrollIntoView());
    await capture(page, `reports-${name}`);
  }

  const rowScreens = { revenue: 'report-documents', parts_cost: 'report-parts' } as const;
  for (const metric of ['revenue', 'parts_cost'] as const) {
    await getButton(page, t('home.seeAllOf', { section: t(`reports.metrics.${metric}`) })).click();
    await capture(page, rowScreens[metric]);
    await getButton(page, t('common.actions.back')).click();
  }

  await getButton(page, t('reports.customRange.title')).click();
  await capture(page, 'reports-dates');
});

test('search', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('owner'));
  await getButton(page, t('common.actions.search')).click();
  await capture(page, 'search-empty');

  await page.getByRole('searchbox').fill('4821');
  await capture(page, 'search-results');

  await page.getByRole('searchbox').fill('zzzz');
  await capture(page, 'search-no-results');
});
