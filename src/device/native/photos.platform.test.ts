import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { fileContents, resetFileSystem } from '../../../dev/testing/fakeFileSystem';
import { photos } from './photos';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/testing/fakeFileSystem'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: uri => mockManipulate(uri) },
}));

/** Decodes `file:///<width>x<height>` and saves a file whose content names its format and size. */
function mockManipulate(uri) {
  const [width, height] = uri.match(/\d+/g) ?? [];
  let size = { width: Number(width), height: Number(height) };
  const saveAsync = async ({ format }) => {
    fileContents.set('/app/cache/saved photo.jpg', `${format} ${size.width}x${size.height}`);
    return { uri: 'file:///app/cache/saved%20photo.jpg' };
  };
  const context = {
    release() {},
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    async renderAsync() {
      if (!width) throw new Error('image could not be decoded');
      return { ...size, saveAsync, release() {} };
    },
  };
  return context;
}

function pickFromGallery(names, limit = 20) {
  const assets = names.map(name => ({ uri: `file:///${name}` }));
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
  return photos.pickPhotos({ source: 'gallery', limit });
}

function takePhoto(response) {
  jest.mocked(launchCamera).mockResolvedValue(response);
  return photos.pickPhotos({ source: 'camera', limit: 20 });
}

beforeEach(resetFileSystem);

it.each([
  ['4000x3000', '1600x1200'],
  ['3000x4000', '1200x1600'],
  ['800x600', '800x600'],
])('stores a %s photo as a %s JPEG', async (sourceSize, expectedSize) => {
  await pickFromGallery([sourceSize]);
  expect([...fileContents.values()]).toEqual([`jpeg ${expectedSize}`]);
});

it('stores a photo in the documents directory under a relative path', async () => {
  const result = await takePhoto({ assets: [{ uri: 'file:///800x600' }] });
  expect([...fileContents.keys()]).toEqual([`/app/documents/${result.photos[0].path}`]);
});

it('keeps only limit photos when the picker returns more', async () => {
  const result = await pickFromGallery(['1x1', '2x2', '3x3'], 2);
  expect(result.photos).toHaveLength(2);
});

it('opens no picker when limit is 0', async () => {
  await pickFromGallery(['1x1'], 0);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

it('requests no permission for the gallery', async () => {
  await pickFromGallery(['1x1']);
  expect(request).not.toHaveBeenCalled();
});

it("requests the platform's camera permission", async () => {
  await takePhoto({ didCancel: true });
  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
});

it.each(['denied', 'blocked'])('reports a %s camera permission', async status => {
  jest.mocked(request).mockResolvedValueOnce(status);
  await expect(takePhoto({ didCancel: true })).resolves.toEqual({ status: 'permissionDenied' });
});

it('reports cancellation', async () => {
  await expect(takePhoto({ didCancel: true })).resolves.toEqual({ status: 'cancelled' });
});

it('rejects when the device has no camera', async () => {
  await expect(takePhoto({ errorCode: 'camera_unavailable' })).rejects.toThrow(
    'camera_unavailable',
  );
});

it('leaves no file behind when one photo cannot be decoded', async () => {
  await expect(pickFromGallery(['1x1', 'corrupt'])).rejects.toThrow('decoded');
  expect(fileContents.size).toBe(0);
});
