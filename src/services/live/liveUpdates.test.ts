import { FakeWebSocket } from '../../../dev/testing/FakeWebSocket';
import { startTestApp } from '../../../dev/testing/startTestApp';
import { foregroundChanged } from '../../redux/connectionSlice';
import { signOut } from '../session/session';

const advanceTime = (milliseconds = 100) => jest.advanceTimersByTimeAsync(milliseconds);

async function startConnected(routes = {}) {
  const app = await startTestApp({ routes });
  const [socket] = FakeWebSocket.instances;
  socket.onopen();
  socket.emitMessage({ type: 'ready' });
  return { ...app, socket };
}

it('sends the token and the workshop in the first message, not in the URL', async () => {
  const { socket } = await startConnected();
  expect(socket.url).toBe('wss://miftah.test/live');
  expect(socket.sentMessages).toEqual([{ access_token: 'access-1', workshop_id: 'workshop-1' }]);
});

it('reconnects with a new token when the old one expires', async () => {
  const tokens = { access_token: 'access-2', refresh_token: 'refresh-2' };
  const { socket } = await startConnected({ 'POST /auth/refresh': tokens });
  socket.close(4401);
  await advanceTime();
  FakeWebSocket.instances[1].onopen();
  expect(FakeWebSocket.instances[1].sentMessages).toMatchObject([{ access_token: 'access-2' }]);
});

it('waits before a second failed attempt is repeated', async () => {
  const { socket } = await startConnected();
  socket.close(1006);
  await advanceTime();
  FakeWebSocket.instances[1].close(1006);
  await advanceTime(400);
  expect(FakeWebSocket.instances).toHaveLength(2);
  await advanceTime(700);
  expect(FakeWebSocket.instances).toHaveLength(3);
});

it('replaces a socket that has fallen silent', async () => {
  await startConnected();
  await advanceTime(61_000);
  expect(FakeWebSocket.instances.map(socket => socket.isClosed)).toEqual([true, false]);
});

it('disconnects in the background and reconnects on return', async () => {
  const { store } = await startConnected();
  store.dispatch(foregroundChanged(false));
  store.dispatch(foregroundChanged(true));
  expect(FakeWebSocket.instances.map(socket => socket.isClosed)).toEqual([true, false]);
});

it('disconnects at sign-out', async () => {
  const { store } = await startConnected();
  await store.dispatch(signOut());
  await advanceTime();
  expect(FakeWebSocket.instances.map(socket => socket.isClosed)).toEqual([true]);
});

it('prefetches the recent customers for an offline check-in', async () => {
  const { server } = await startConnected({ 'GET /customers': { items: [] } });
  await advanceTime();
  expect(server.getRequests('GET /customers')).toMatchObject([{ params: { limit: 200 } }]);
});
