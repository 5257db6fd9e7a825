import { buildStoredPhoto } from '../../../dev/testing/fakeDeviceServices';
import { startTestApp } from '../../../dev/testing/startTestApp';
import { buildPhotoWrite } from '../../../dev/testing/writes';
import { draftSaved } from '../../redux/draftsSlice';
import { queueWrite } from '../queue/writes';
import { forgetDeletedAccount, signOut } from './session';

function saveDraftWithPhoto({ store }, file) {
  store.dispatch(draftSaved({ key: 'checkIn', entry: { values: {}, files: [file] } }));
}

async function startWithQueuedPhoto() {
  const app = await startTestApp();
  const write = buildPhotoWrite('a');
  app.device.setOnline(false);
  await app.store.dispatch(queueWrite(write));
  return { ...app, queuedFile: write.summary.file };
}

it("deletes a draft's photos at sign-out", async () => {
  const app = await startTestApp();
  const file = buildStoredPhoto();
  saveDraftWithPhoto(app, file);
  await app.store.dispatch(signOut());
  expect(app.device.files.deleteFile).toHaveBeenCalledWith(file);
});

it("keeps a draft's photo at sign-out if a queued write needs it", async () => {
  const app = await startWithQueuedPhoto();
  saveDraftWithPhoto(app, app.queuedFile);
  await app.store.dispatch(signOut());
  expect(app.device.files.deleteFile).not.toHaveBeenCalled();
});

it('removes the queued writes of a deleted account', async () => {
  const { store } = await startWithQueuedPhoto();
  await store.dispatch(forgetDeletedAccount());
  expect(store.getState().queue.writes).toEqual([]);
});
