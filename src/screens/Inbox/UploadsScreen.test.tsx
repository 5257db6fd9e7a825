import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildRefusal, renderScreen } from '../../../dev/testing';
import { buildCheckInWrite, WRITE_ROUTES } from '../../../dev/testing/writes';
import { queueWrite } from '../../services/queue/writes';

async function renderRefusedCheckIn() {
  const routes = { ...WRITE_ROUTES, 'POST /work-orders': buildRefusal(404, 'not_found') };
  const app = await renderScreen('Uploads', undefined, { routes });
  await act(() => app.store.dispatch(queueWrite(buildCheckInWrite())));
  await advanceTime();
  return app;
}

async function pressLastButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(500);
}

it('shows why the server refused a write', async () => {
  await renderRefusedCheckIn();
  expect(screen.getByText(/^Its customer, car or booking was deleted/)).toBeOnTheScreen();
});

it('announces the refusal in a toast', async () => {
  await renderRefusedCheckIn();
  expect(screen.getByText(/couldn't be uploaded/)).toBeOnTheScreen();
});

it('uploads the write on Retry', async () => {
  const { server } = await renderRefusedCheckIn();
  server.routes['POST /work-orders'] = {};
  await pressLastButton('Retry');
  expect(screen.getByText('Everything is uploaded')).toBeOnTheScreen();
});

it('discards the write only after a confirmation', async () => {
  const { store } = await renderRefusedCheckIn();
  await pressLastButton('Discard');
  expect(store.getState().queue.writes).toHaveLength(1);
  await pressLastButton('Discard');
  expect(store.getState().queue.writes).toEqual([]);
});
