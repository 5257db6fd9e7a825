import { copyFile } from '@dr.pogodin/react-native-fs';
import { setStringAsync } from 'expo-clipboard';
import Share from 'react-native-share';

import { DOCUMENT_CACHE_DIRECTORY, sanitizeFileName } from '../storedFiles';
import type { SharingService } from '../types';
import { getFileUri, prepareDestination, resolvePath } from './fileSystem';

export const sharing: SharingService = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  // Android shares only from the cache directory, and the recipient sees the name on disk.
  async shareFile(file, message) {
    const sharedFile = {
      ...file,
      path: `${DOCUMENT_CACHE_DIRECTORY}/shared/${sanitizeFileName(file.name)}`,
    };
    await copyFile(resolvePath(file.path), await prepareDestination(sharedFile));
    await Share.open({
      url: getFileUri(sharedFile),
      type: file.mimeType,
      message,
      failOnCancel: false,
    });
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
