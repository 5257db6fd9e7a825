import { screen } from '@testing-library/react-native';
import { buildRefusal, renderApp } from '../../../dev/testing';

it.each([
  ['owner', 'Invoiced today'],
  ['accountant', 'Collected today'],
  ['storekeeper', 'Low stock'],
])('omits the %s header figure "%s" when the home fails to load', async (role, label) => {
  await renderApp({ roles: [role], routes: { 'GET /home': buildRefusal(500, 'internal_error') } });

  expect(await screen.findByRole('button', { name: /Retry|Try again/ })).toBeOnTheScreen();
  expect(screen.queryByText(label)).toBeNull();
});
