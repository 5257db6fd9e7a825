import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '../../../dev/testing';
import { api } from '../../services/api/generated';

const ROUTES = {
  'GET /notifications': { items: [], unread_count: 0 },
  'GET /customers/customer-1': { name: 'Maha Saleh' },
};

/** Loads the screen at 08:00, fetches an unrelated record at 11:00, and goes offline. */
async function renderOffline(screenName) {
  jest.setSystemTime(new Date('2027-01-18T08:00:00+03:00'));
  const { store, device } = await renderScreen(screenName, undefined, { routes: ROUTES });
  jest.setSystemTime(new Date('2027-01-18T11:00:00+03:00'));
  await act(() => store.dispatch(api.endpoints.getCustomer.initiate({ id: 'customer-1' })));
  act(() => device.setOnline(false));
  await advanceTime();
}

it("gives the fetch time of its own screen's data", async () => {
  await renderOffline('Notifications');
  expect(screen.getByText('Offline · saved at 08:00')).toBeOnTheScreen();
});

it('gives no time on a screen without server data', async () => {
  await renderOffline('Uploads');
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
