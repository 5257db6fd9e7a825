import { getDocumentAsync } from 'expo-document-picker';

import { downloadFile, fileContents, resetFileSystem } from '../../../dev/testing/fakeFileSystem';
import { describePhoto } from '../storedFiles';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/testing/fakeFileSystem'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const photo = describePhoto('a');
const request = {
  url: 'https://miftah.example/export',
  headers: { Authorization: 'Bearer token' },
  name: 'export.zip',
  mimeType: 'application/zip',
};

function mockDownload(settle) {
  downloadFile.mockImplementation(({ toFile }) => {
    fileContents.set(toFile, 'body');
    return { jobId: 1, promise: settle() };
  });
}

beforeEach(resetFileSystem);

it('appends a stored file as a multipart part with a file URI', async () => {
  fileContents.set('/app/documents/photos/a.jpg', 'jpeg');
  const formData = { append: jest.fn() };
  await files.appendToFormData(formData, 'file', photo);
  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'file:///app/documents/photos/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('rejects a multipart part whose file is missing', async () => {
  await expect(files.appendToFormData(new FormData(), 'file', photo)).rejects.toThrow('a.jpg');
});

it('ignores deletion of a missing file', async () => {
  await expect(files.deleteFile(photo)).resolves.toBeUndefined();
});

it('stores a picked spreadsheet with its original name', async () => {
  fileContents.set('/app/cache/picked.csv', 'rows');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///app/cache/picked.csv', name: 'العملاء.csv', mimeType: 'text/csv' }],
  });
  const file = await files.pickSpreadsheet();
  expect([file.name, fileContents.get(`/app/cache/${file.path}`)]).toEqual(['العملاء.csv', 'rows']);
});

it('returns null when the document picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await expect(files.pickSpreadsheet()).resolves.toBeNull();
});

it('downloads into the cache directory with the request headers', async () => {
  mockDownload(async () => ({ statusCode: 200 }));
  const file = await files.downloadFile(request);
  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ headers: request.headers, toFile: `/app/cache/${file.path}` }),
  );
});

it('rejects a download with its HTTP status', async () => {
  mockDownload(async () => ({ statusCode: 401 }));
  await expect(files.downloadFile(request)).rejects.toMatchObject({ status: 401 });
});

it('deletes a partial download after a connection failure', async () => {
  mockDownload(() => Promise.reject(new Error('connection reset')));
  await expect(files.downloadFile(request)).rejects.toMatchObject({ status: null });
  expect(fileContents.size).toBe(0);
});
