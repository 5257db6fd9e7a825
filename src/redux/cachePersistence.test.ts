import { buildAccount, buildMembership } from '../../dev/testing/accounts';
import { startTestApp } from '../../dev/testing/startTestApp';
import { createClientError } from '../services/api/errors';
import { api } from '../services/api/generated';
import { RECENT_CUSTOMERS } from '../services/api/prefetch';
import { signOut } from '../services/session/session';
import { MAX_CACHE_LENGTH, selectEntriesToPersist } from './cachePersistence';
import { accountLoaded, modeChosen } from './sessionSlice';

const CUSTOMER = { id: 'customer-1', name: 'Maha Saleh' };
const selectCustomer = api.endpoints.getCustomer.select({ id: CUSTOMER.id });

function buildLargeEntries(entryCount) {
  const data = 'x'.repeat(MAX_CACHE_LENGTH / 3.5);
  const entries = Array.from({ length: entryCount }, (_, index) => [
    `entry-${index}`,
    { data, fulfilledTimeStamp: index },
  ]);
  return Object.fromEntries(entries);
}

async function startWithCachedCustomer(options = {}) {
  const app = await startTestApp({ ...options, routes: { 'GET /customers/customer-1': CUSTOMER } });
  await app.store.dispatch(api.endpoints.getCustomer.initiate({ id: CUSTOMER.id }));
  await jest.advanceTimersByTimeAsync(2000);
  return app;
}

describe('selectEntriesToPersist', () => {
  it('keeps the newest entries that fit the limit', () => {
    expect(Object.keys(selectEntriesToPersist(buildLargeEntries(5)))).toEqual([
      'entry-4',
      'entry-3',
      'entry-2',
    ]);
  });

  it('keeps the recent customers however old they are', () => {
    const entries = buildLargeEntries(5);
    entries['entry-0'].originalArgs = RECENT_CUSTOMERS;
    expect(selectEntriesToPersist(entries)).toHaveProperty('entry-0');
  });

  it('leaves out search results', () => {
    expect(selectEntriesToPersist({ search: { data: [], originalArgs: { q: 'maha' } } })).toEqual(
      {},
    );
  });

  it('leaves out an entry whose refetch was refused', () => {
    const error = createClientError('unexpected_error', 404);
    expect(selectEntriesToPersist({ order: { data: {}, error } })).toEqual({});
  });

  it('stores an entry that was refetching as fulfilled', () => {
    const entries = selectEntriesToPersist({ list: { data: [], status: 'pending' } });
    expect(entries.list.status).toBe('fulfilled');
  });
});

it('restores cached data after a restart', async () => {
  const { device, stop } = await startWithCachedCustomer();
  stop();
  const { store } = await startTestApp({ device });
  expect(selectCustomer(store.getState()).data).toEqual(CUSTOMER);
});

it('shows the next user no cached row of the one who signed out', async () => {
  const first = await startWithCachedCustomer();
  await first.store.dispatch(signOut());
  first.stop();
  const { store } = await startTestApp({
    device: first.device,
    account: buildAccount({ id: 'user-2' }),
  });
  expect(selectCustomer(store.getState()).data).toBeUndefined();
});

it('deletes cached documents at sign-out', async () => {
  const { store, device } = await startTestApp();
  await store.dispatch(signOut());
  expect(device.documents.clearCache).toHaveBeenCalled();
});

it("drops a workshop's data when the user switches to another", async () => {
  const memberships = [
    buildMembership(['owner']),
    buildMembership(['reception'], { id: 'workshop-2' }),
  ];
  const { store } = await startWithCachedCustomer({ account: buildAccount({ memberships }) });
  store.dispatch(modeChosen({ mode: 'reception', workshopId: 'workshop-2' }));
  expect(selectCustomer(store.getState()).data).toBeUndefined();
});

describe('a change of roles', () => {
  async function changeRoles(roles, nextRoles) {
    const app = await startWithCachedCustomer({ roles });
    app.store.dispatch(accountLoaded(buildAccount({ memberships: [buildMembership(nextRoles)] })));
    return app;
  }

  it('drops cached data when the user loses a role', async () => {
    const { store } = await changeRoles(['reception', 'technician'], ['technician']);
    expect(selectCustomer(store.getState()).data).toBeUndefined();
  });

  it('deletes cached documents when the user loses a role', async () => {
    const { device } = await changeRoles(['accountant'], ['technician']);
    expect(device.documents.clearCache).toHaveBeenCalled();
  });

  it('keeps cached data when the user gains a role', async () => {
    const { store } = await changeRoles(['reception'], ['reception', 'accountant']);
    expect(selectCustomer(store.getState()).data).toEqual(CUSTOMER);
  });
});
