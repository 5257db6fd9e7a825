import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { DOCUMENT_CACHE_DIRECTORY } from '../storedFiles';
import type { StoredFile } from '../types';

/**
 * Documents can be fetched again, so they live in the cache directory, which the system trims when
 * storage runs low. A queued photo is the only copy, so it lives in the documents directory.
 */
export function resolvePath(relativePath: string): string {
  const isCached = relativePath.startsWith(DOCUMENT_CACHE_DIRECTORY);
  return `${isCached ? CachesDirectoryPath : DocumentDirectoryPath}/${relativePath}`;
}

export function getFileUri(file: StoredFile): string {
  return `file://${encodeURI(resolvePath(file.path))}`;
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

/** `unlink` rejects for a missing path. */
export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Creates the directory of `file` and deletes an earlier version, which iOS does not overwrite. */
export async function prepareDestination(file: StoredFile): Promise<string> {
  const absolutePath = resolvePath(file.path);
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  await deleteIfExists(absolutePath);
  return absolutePath;
}

export async function moveIntoStorage(sourcePath: string, file: StoredFile): Promise<StoredFile> {
  await moveFile(sourcePath, await prepareDestination(file));
  return file;
}
