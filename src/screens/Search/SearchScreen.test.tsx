import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, CONNECTION_FAILURE, renderScreen } from '../../../dev/testing';
import { endSession } from '../../services/session/session';

const RESULTS = {
  is_partial: false,
  work_orders: [],
  vehicles: [],
  customers: [{ id: 'customer-1', name: 'Maha Saleh', phone: null }],
  invoices: [],
  parts: [],
};

async function searchFor(text, response = RESULTS) {
  const app = await renderScreen('Search', undefined, { routes: { 'GET /search': response } });
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(300);
  await advanceTime();
  return app;
}

async function openFirstResult() {
  const app = await searchFor('maha');
  fireEvent.press(screen.getByRole('button', { name: 'Maha Saleh' }));
  await advanceTime();
  return app;
}

it('opens the record of a result', async () => {
  const { getCurrentRoute } = await openFirstResult();

  expect(getCurrentRoute()).toMatchObject({
    name: 'CustomerDetail',
    params: { customerId: 'customer-1' },
  });
});

it("opens a full group's list with the same query", async () => {
  const customers = Array.from({ length: 8 }, (_, index) => ({ id: `${index}`, name: 'Maha' }));
  const { server } = await searchFor('maha', { ...RESULTS, customers });

  fireEvent.press(screen.getByRole('button', { name: 'See all: Customers' }));
  await advanceTime();

  expect(server.getRequests('GET /customers').map(({ params }) => params.q)).toContain('maha');
});

it('offers no "See all" for a group that is shown whole', async () => {
  await searchFor('maha');

  expect(screen.queryByText('See all')).toBeNull();
});

it('removes recent items at sign-out', async () => {
  const { store } = await openFirstResult();
  expect(JSON.stringify(store.getState().drafts)).toContain('Maha Saleh');

  act(() => void store.dispatch(endSession()));
  await advanceTime();

  expect(JSON.stringify(store.getState())).not.toContain('Maha Saleh');
});

it('names the query that has no results', async () => {
  await searchFor('zzz', { ...RESULTS, customers: [] });

  expect(screen.getByText(/^Nothing matches.*zzz/)).toBeOnTheScreen();
});

it('offers Retry without a connection', async () => {
  await searchFor('maha', CONNECTION_FAILURE);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
