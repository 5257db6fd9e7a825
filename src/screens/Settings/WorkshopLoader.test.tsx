import { act, screen } from '@testing-library/react-native';
import { advanceTime, buildAccount, buildMembership, renderApp } from '../../../dev/testing';
import { navigationRef } from '../../navigation/navigationRef';

it.each([
  ['WorkshopSettings', { name: 'Al Noor Motors' }, 'Al Noor Motors'],
  ['TaxSettings', { tax_number: '310122393500003' }, '310122393500003'],
])('%s starts from the workshop as the server has it now', async (name, changes, expectedValue) => {
  const { server } = await renderApp({ routes: { 'GET /countries': { items: [] } } });
  server.routes['GET /me'] = buildAccount({ memberships: [buildMembership(['owner'], changes)] });

  act(() => navigationRef.navigate(name));
  await advanceTime();

  expect(screen.getByDisplayValue(expectedValue)).toBeOnTheScreen();
});
