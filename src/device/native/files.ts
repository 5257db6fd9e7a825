import { downloadFile, exists } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';

import { DownloadError } from '../DownloadError';
import { describeCachedFile } from '../storedFiles';
import type { FileService } from '../types';
import {
  convertUriToPath,
  deleteIfExists,
  getFileUri,
  moveIntoStorage,
  prepareDestination,
  resolvePath,
} from './fileSystem';

const CONNECTION_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 120_000;

// Android's file providers label a CSV file with any of the first five.
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const files: FileService = {
  getDisplayUri: getFileUri,

  async appendToFormData(formData, fieldName, file) {
    // A missing file would otherwise surface as a network error, which callers retry.
    if (!(await exists(resolvePath(file.path)))) {
      throw new Error(`stored file ${file.path} does not exist`);
    }
    formData.append(fieldName, { uri: getFileUri(file), name: file.name, type: file.mimeType });
  },

  deleteFile: file => deleteIfExists(resolvePath(file.path)),

  async pickSpreadsheet() {
    const result = await getDocumentAsync({
      type: SPREADSHEET_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    const asset = result.assets?.[0];
    if (!asset) {
      return null;
    }
    const mimeType = asset.mimeType ?? 'application/octet-stream';
    return moveIntoStorage(
      convertUriToPath(asset.uri),
      describeCachedFile(randomUUID(), asset.name, mimeType),
    );
  },

  async downloadFile({ url, headers, name, mimeType }) {
    const file = describeCachedFile(name, name, mimeType);
    const toFile = await prepareDestination(file);
    // The library resolves for any HTTP status and rejects only without a complete response.
    const result = await downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
    }).promise.catch(() => null);
    if (result?.statusCode !== 200) {
      await deleteIfExists(toFile);
      throw new DownloadError(url, result?.statusCode ?? null);
    }
    return file;
  },
};
