import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildRefusal,
  CONNECTION_FAILURE,
  FakeWebSocket,
  renderScreen,
  renderWithProviders,
} from '../../../dev/testing';
import { AppText } from '../../components';
import { QueryView } from '../../components/data';
import { navigationRef } from '../../navigation/navigationRef';
import { foregroundChanged } from '../../redux/connectionSlice';
import { api, useGetCustomerQuery } from './generated';

const CUSTOMER_ROUTE = 'GET /customers/customer-1';

function CustomerName() {
  const query = useGetCustomerQuery({ id: 'customer-1' });
  return <QueryView query={query}>{customer => <AppText>{customer.name}</AppText>}</QueryView>;
}

function sendWrite({ store }) {
  store.dispatch(api.endpoints.createCustomer.initiate({ newCustomer: { name: 'Omar' } }));
}

/** Shows a customer named Maha, changes the server's response, and then runs `trigger`. */
async function changeCustomer(response, trigger) {
  const routes = { [CUSTOMER_ROUTE]: { name: 'Maha' }, 'POST /customers': {} };
  const app = await renderWithProviders(<CustomerName />, { routes });
  app.server.routes[CUSTOMER_ROUTE] = response;
  await act(async () => trigger(app));
  await advanceTime(300);
  await advanceTime();
}

it.each([
  ['any write', sendWrite],
  ['a live event', () => FakeWebSocket.instances[0].emitMessage({ type: 'change' })],
  ['a new live connection', () => FakeWebSocket.instances[0].emitMessage({ type: 'ready' })],
  ['a reconnect', ({ device }) => [false, true].forEach(device.setOnline)],
  ['a return to the foreground', ({ store }) => store.dispatch(foregroundChanged(true))],
])('refetches the shown screen after %s', async (_name, trigger) => {
  await changeCustomer({ name: 'Maha Saleh' }, trigger);
  expect(screen.getByText('Maha Saleh')).toBeOnTheScreen();
});

it('keeps cached content when the refetch cannot connect', async () => {
  await changeCustomer(CONNECTION_FAILURE, sendWrite);
  expect(screen.getByText('Maha')).toBeOnTheScreen();
});

it('removes cached content when the record no longer exists', async () => {
  await changeCustomer(buildRefusal(404, 'not_found'), sendWrite);
  expect(screen.queryByText('Maha')).toBeNull();
});

it('refetches a covered screen only when it is shown again', async () => {
  const routes = { 'GET /notifications': { items: [], unread_count: 0 }, 'POST /customers': {} };
  const app = await renderScreen('Notifications', undefined, { routes });
  const countListRequests = () =>
    app.server.getRequests('GET /notifications').filter(({ params }) => !params.limit).length;

  act(() => navigationRef.navigate('Uploads'));
  await act(async () => sendWrite(app));
  await advanceTime();
  await advanceTime();
  expect(countListRequests()).toBe(1);

  act(() => navigationRef.goBack());
  await advanceTime();
  expect(countListRequests()).toBe(2);
});
