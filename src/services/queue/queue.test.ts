import { buildAccount } from '../../../dev/testing/accounts';
import { buildRefusal, CONNECTION_FAILURE, TIMEOUT } from '../../../dev/testing/fakeServer';
import { startTestApp } from '../../../dev/testing/startTestApp';
import {
  buildCheckInWrite,
  buildPhotoWrite,
  buildTaskWrite,
  WRITE_ROUTES,
} from '../../../dev/testing/writes';
import { selectUserWrites, writeRetried } from '../../redux/queueSlice';
import { signOut } from '../session/session';
import { discardWrite, queueWrite, sendOrQueueWrite } from './writes';

const REFUSAL = buildRefusal(409, 'work_order_closed');

const advanceTime = (milliseconds = 1000) => jest.advanceTimersByTimeAsync(milliseconds);

async function startQueue({ routes = {}, ...options } = {}) {
  const app = await startTestApp({ ...options, routes: { ...WRITE_ROUTES, ...routes } });
  return {
    ...app,
    getWrites: () => selectUserWrites(app.store.getState()),
    listPosts: () =>
      app.server.requests.map(({ route }) => route).filter(route => route.startsWith('POST')),
  };
}

/** Queues `writes` while offline. */
async function startOffline(writes, routes = {}) {
  const app = await startQueue({ routes });
  app.device.setOnline(false);
  for (const write of writes) await app.store.dispatch(queueWrite(write));
  return app;
}

async function replayWrites(writes, routes = {}) {
  const app = await startOffline(writes, routes);
  app.device.setOnline(true);
  await advanceTime(400);
  return app;
}

describe('sendOrQueueWrite', () => {
  it('sends at once while online, without the replay body', async () => {
    const { store, server } = await startQueue();
    const outcome = store.dispatch(sendOrQueueWrite(buildCheckInWrite()));
    await advanceTime();
    expect(await outcome).toBe('sent');
    expect(server.getRequests('POST /work-orders').map(({ body }) => body)).toEqual([{}]);
  });

  it('rejects with a refusal and queues nothing', async () => {
    const { store, getWrites } = await startQueue({ routes: { 'POST /work-orders': REFUSAL } });
    await expect(store.dispatch(sendOrQueueWrite(buildCheckInWrite()))).rejects.toMatchObject({
      status: 409,
    });
    expect(getWrites()).toEqual([]);
  });

  it('queues the steps that remain when the connection fails', async () => {
    const { store, getWrites } = await startQueue({
      routes: { 'POST /work-orders': CONNECTION_FAILURE },
    });
    const outcome = store.dispatch(sendOrQueueWrite(buildCheckInWrite()));
    await advanceTime();
    expect(await outcome).toBe('queued');
    expect(getWrites()[0].requests).toMatchObject([
      { url: '/work-orders', body: { allow_duplicate: true } },
    ]);
  });

  it('does not overtake a queued write of the same work order', async () => {
    const { store, listPosts } = await replayWrites([buildTaskWrite('start')], {
      'POST /tasks/task-1/start': TIMEOUT,
    });
    void store.dispatch(sendOrQueueWrite(buildTaskWrite('complete')));
    await advanceTime();
    expect(listPosts()).not.toContain('POST /tasks/task-1/complete');
  });
});

describe('replay', () => {
  it('sends a check-in and its photos once, in order, across three restarts', async () => {
    const photos = ['a', 'b', 'c'].map(buildPhotoWrite);
    let app = await startOffline([buildCheckInWrite(), ...photos]);
    const posts = [];
    for (let restartCount = 0; restartCount < 3; restartCount += 1) {
      app.stop();
      app.device.setOnline(true);
      app = await startQueue({ device: app.device });
      await advanceTime();
      posts.push(...app.listPosts());
    }
    const photoPosts = photos.flatMap(() => ['POST /media', 'POST /photos']);
    expect(posts).toEqual(['POST /customers', 'POST /work-orders', ...photoPosts]);
  });

  it('repeats the idempotency key of a request whose response was lost, also after a restart', async () => {
    const first = await replayWrites([buildTaskWrite('start')], {
      'POST /tasks/task-1/start': TIMEOUT,
    });
    first.stop();
    const second = await startQueue({ device: first.device });
    await advanceTime();
    const getKey = ({ server }) =>
      server.getRequests('POST /tasks/task-1/start')[0].headers['Idempotency-Key'];
    expect([getKey(first), getKey(second)]).toEqual([expect.any(String), getKey(first)]);
  });

  it('backs off while the server is unavailable', async () => {
    const { listPosts, getWrites } = await replayWrites([buildTaskWrite('start')], {
      'POST /tasks/task-1/start': buildRefusal(503, 'service_unavailable'),
    });
    await advanceTime(120_000);
    expect(listPosts().length).toBeGreaterThanOrEqual(7);
    expect(listPosts().length).toBeLessThanOrEqual(9);
    expect(getWrites()[0].refusal).toBeNull();
  });

  it('uploads a valid write that follows a refused one, and keeps the refused one', async () => {
    const { listPosts, getWrites } = await replayWrites(
      [buildCheckInWrite(), buildTaskWrite('start')],
      {
        'POST /work-orders': REFUSAL,
      },
    );
    expect(listPosts()).toContain('POST /tasks/task-1/start');
    expect(getWrites()).toMatchObject([
      { summary: { kind: 'check_in' }, refusal: { status: 409 } },
    ]);
  });

  it('sets aside a write that keeps failing with 500', async () => {
    const { getWrites } = await replayWrites([buildCheckInWrite(), buildTaskWrite('start')], {
      'POST /customers': buildRefusal(500, 'internal_error'),
    });
    await advanceTime(30_000);
    expect(getWrites()).toMatchObject([{ refusal: { code: 'internal_error' } }]);
  });

  it('does not count connection failures towards the limit of 500s', async () => {
    const responses = [...Array(4).fill(CONNECTION_FAILURE), buildRefusal(500, 'internal_error')];
    const { getWrites } = await replayWrites([buildTaskWrite('start')], {
      'POST /tasks/task-1/start': () => responses.shift() ?? {},
    });
    await advanceTime(60_000);
    expect(getWrites()).toEqual([]);
  });

  it('deletes a photo from the device after its upload', async () => {
    const write = buildPhotoWrite('a');
    const { device } = await replayWrites([write]);
    expect(device.files.deleteFile).toHaveBeenCalledWith(write.summary.file);
  });
});

describe('a refused check-in', () => {
  const startRefused = () =>
    replayWrites([buildCheckInWrite(), buildPhotoWrite('a')], { 'POST /work-orders': REFUSAL });

  it('holds back its photos', async () => {
    const { listPosts } = await startRefused();
    expect(listPosts()).not.toContain('POST /media');
  });

  it('resumes at the refused request on a retry', async () => {
    const { store, server, getWrites } = await startRefused();
    server.routes['POST /work-orders'] = {};
    store.dispatch(writeRetried(getWrites()[0].id));
    await advanceTime();
    expect(server.getRequests('POST /customers')).toHaveLength(1);
    expect(getWrites()).toEqual([]);
  });

  it('is replaced by its correction, which stays ahead of the photos', async () => {
    const { store, device, getWrites } = await startRefused();
    device.setOnline(false);
    void store.dispatch(sendOrQueueWrite(buildCheckInWrite('Omar Al Nasser')));
    expect(getWrites()).toMatchObject([
      { summary: { customerName: 'Omar Al Nasser' }, refusal: null },
      { summary: { kind: 'photo' } },
    ]);
  });

  it('takes its photos with it when discarded', async () => {
    const { store, getWrites } = await startRefused();
    await store.dispatch(discardWrite(getWrites()[0]));
    expect(getWrites()).toEqual([]);
  });
});

describe('after sign-out', () => {
  async function signInAgain(account) {
    const { store, device, stop } = await startOffline([buildTaskWrite('start')]);
    await store.dispatch(signOut());
    stop();
    device.setOnline(true);
    const app = await startQueue({ device, account });
    await advanceTime();
    return app;
  }

  it('neither shows nor replays the write for another user', async () => {
    const { listPosts, getWrites } = await signInAgain(buildAccount({ id: 'user-2' }));
    expect(getWrites()).toEqual([]);
    expect(listPosts()).toEqual([]);
  });

  it('replays the write when its user returns', async () => {
    const { listPosts } = await signInAgain(buildAccount());
    expect(listPosts()).toEqual(['POST /tasks/task-1/start']);
  });
});
