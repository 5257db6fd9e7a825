import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildRefusal, CONNECTION_FAILURE, renderScreen } from '../../../dev/testing';

const shortRequest = {
  id: 'request-1',
  work_order_id: 'order-1',
  work_order_number: 7,
  vehicle: { make: 'Ford', model: 'Taurus' },
  part_id: 'part-1',
  part: { id: 'part-1', sku: 'SP-1', name: 'Spark plug', unit: 'piece' },
  qty: '5',
  returned_qty: '0',
  on_hand: '3',
  on_order: '0',
  status: 'requested',
  is_short: true,
  created_at: '2027-01-10T09:00:00Z',
};

async function pressIssue(response) {
  await renderScreen('PartRequests', undefined, {
    roles: ['storekeeper'],
    routes: {
      'GET /part-requests': { items: [shortRequest] },
      'POST /part-requests/request-1/issue': response,
    },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Issue' }));
  await advanceTime();
}

it('shows both quantities of a shortage on the card', async () => {
  await pressIssue(buildRefusal(409, 'insufficient_stock', { params: { qty: '5', on_hand: '3' } }));
  expect(screen.getByText(/5 needed, only 3 in stock/)).toBeOnTheScreen();
});

it('says that issuing needs a connection', async () => {
  await pressIssue(CONNECTION_FAILURE);
  expect(screen.getByText(/^Connection needed/)).toBeOnTheScreen();
});

it('shows a technician the shortage without the store actions', async () => {
  await renderScreen('MyPartRequests', undefined, {
    roles: ['technician'],
    routes: { 'GET /my-part-requests': { items: [shortRequest] } },
  });
  expect(screen.getByText('Waiting for stock')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Issue' })).toBeNull();
});

it.each([
  ['1', 1],
  ['2', 0],
])('with 2 short and %s on order, shows %i Order buttons', async (onOrder, expectedCount) => {
  const routes = { 'GET /part-requests': { items: [{ ...shortRequest, on_order: onOrder }] } };
  await renderScreen('PartRequests', undefined, { roles: ['storekeeper'], routes });

  expect(screen.queryAllByRole('button', { name: 'Order' })).toHaveLength(expectedCount);
});
