import { TEST_TOKENS } from '../../../dev/testing/accounts';
import { buildRefusal, TIMEOUT } from '../../../dev/testing/fakeServer';
import { startTestApp } from '../../../dev/testing/startTestApp';

const NEW_TOKENS = { access_token: 'access-2', refresh_token: 'refresh-2' };
const PAYMENT = { url: '/payments', method: 'POST', body: { amount: '100.00' } };

function requireNewToken({ headers }) {
  return headers.Authorization === 'Bearer access-2' ? 'ok' : buildRefusal(401, 'unauthorized');
}

async function startClient(routes) {
  const app = await startTestApp({ routes });
  const send = request => app.runtime.services.apiClient.sendRequest(request, 'workshop-1');
  const sendFiveRequests = () =>
    Promise.allSettled(Array.from({ length: 5 }, () => send({ url: '/parts' })));
  const getSentKeys = () =>
    app.server.getRequests('POST /payments').map(({ headers }) => headers['Idempotency-Key']);
  return { ...app, send, sendFiveRequests, getSentKeys };
}

it('sends the access token and the workshop id', async () => {
  const { send, server } = await startClient({ 'GET /parts': [] });
  await send({ url: '/parts' });
  expect(server.getRequests('GET /parts')[0].headers).toMatchObject({
    Authorization: 'Bearer access-1',
    'X-Workshop-Id': 'workshop-1',
  });
});

describe('token refresh', () => {
  it('refreshes once for five requests that get 401, and repeats them', async () => {
    const { sendFiveRequests, server } = await startClient({
      'GET /parts': requireNewToken,
      'POST /auth/refresh': NEW_TOKENS,
    });
    expect(await sendFiveRequests()).toEqual(Array(5).fill({ status: 'fulfilled', value: 'ok' }));
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('stays signed in when the one refresh for five requests times out', async () => {
    const { sendFiveRequests, server, store, runtime } = await startClient({
      'GET /parts': requireNewToken,
      'POST /auth/refresh': TIMEOUT,
    });
    await sendFiveRequests();
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(store.getState().session.isSignedIn).toBe(true);
    expect(runtime.services.tokenStore.getTokens()).toEqual(TEST_TOKENS);
  });

  it('signs out when the refresh gets 401', async () => {
    const { sendFiveRequests, store } = await startClient({
      'GET /parts': requireNewToken,
      'POST /auth/refresh': buildRefusal(401, 'unauthorized'),
    });
    await sendFiveRequests();
    expect(store.getState().session.isSignedIn).toBe(false);
  });
});

describe('idempotency key', () => {
  it('is repeated when the same POST follows a timeout', async () => {
    const { send, getSentKeys } = await startClient({ 'POST /payments': TIMEOUT });
    await expect(send(PAYMENT)).rejects.toMatchObject({ code: 'request_timeout' });
    await expect(send(PAYMENT)).rejects.toMatchObject({ code: 'request_timeout' });
    expect(getSentKeys()).toEqual([expect.any(String), getSentKeys()[0]]);
  });

  it('changes when the body changes after a timeout', async () => {
    const { send, getSentKeys } = await startClient({ 'POST /payments': TIMEOUT });
    await Promise.allSettled([send(PAYMENT)]);
    await Promise.allSettled([send({ ...PAYMENT, body: { amount: '90.00' } })]);
    expect(new Set(getSentKeys()).size).toBe(2);
  });

  it('changes when the same POST follows a success', async () => {
    const { send, getSentKeys } = await startClient({ 'POST /payments': {} });
    await send(PAYMENT);
    await send(PAYMENT);
    expect(new Set(getSentKeys()).size).toBe(2);
  });
});
