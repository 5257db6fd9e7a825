import { expect, test } from './support';
import { readCapturedRoutes } from './support/capturedRoutes';

test('every registered route has a capture', async ({ openApp, getSeededUser }) => {
  const capturedRoutes = ['Main', ...readCapturedRoutes()];

  // The owner holds every role, so these two sessions register every route.
  for (const user of [null, await getSeededUser('owner')]) {
    const page = await openApp(user);
    const routeNames = await page.evaluate(
      () => window.miftahNavigation.getRootState()!.routeNames,
    );

    const missingRoutes = routeNames.filter(name => !capturedRoutes.includes(name));
    expect.soft(missingRoutes, 'routes without a capture').toEqual([]);
  }
});
