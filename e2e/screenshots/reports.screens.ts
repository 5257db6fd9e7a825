import { capture, getButton, getVisibleText, openScreen, test } from './support';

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
    await getButton(
      page,
      t('common.actions.seeAllOf', { section: t(`reports.metrics.${metric}`) }),
    ).click();
    await capture(page, rowScreens[metric]);
    await getButton(page, t('common.actions.back')).click();
  }

  await getButton(page, t('reports.customRange.title')).click();
  await capture(page, 'reports-dates');
});

test('reports of a new workshop', async ({ openApp, workshop }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Reports');
  await capture(page, 'reports-empty');
});
