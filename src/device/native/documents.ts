import { exists, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { printAsync } from 'expo-print';
import { generatePDF } from 'react-native-html-to-pdf';

import { describePdf, DOCUMENT_CACHE_DIRECTORY } from '../storedFiles';
import type { DocumentService, StoredFile } from '../types';
import { hasErrorCode } from './errorCode';
import { deleteIfExists, getFileUri, moveIntoStorage, resolvePath } from './fileSystem';

// Sizes are in points. The defaults are US Letter and, on iOS, a beige page without CSS
// backgrounds. Android ignores `padding` and takes its margins from the document's @page rule.
const A4_PAGE_OPTIONS = {
  width: 595,
  height: 842,
  padding: 28,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

/** Every opened invoice is cached, so the cache needs a bound. */
const MAX_CACHED_PDF_COUNT = 50;

let previousConversion: Promise<unknown> = Promise.resolve();

async function evictOldestPdfs(): Promise<void> {
  const entries = await readDir(resolvePath(DOCUMENT_CACHE_DIRECTORY));
  const evictedEntries = entries
    .filter(entry => entry.name.endsWith('.pdf'))
    .sort((first, second) => Number(second.mtime) - Number(first.mtime))
    .slice(MAX_CACHED_PDF_COUNT);
  await Promise.all(evictedEntries.map(entry => unlink(entry.path)));
}

async function renderPdf(html: string, file: StoredFile): Promise<StoredFile> {
  const { filePath } = await generatePDF({ html, ...A4_PAGE_OPTIONS });
  await moveIntoStorage(filePath, file);
  await evictOldestPdfs();
  return file;
}

export const documents: DocumentService = {
  // Conversions are serialized: with two at once, Android rejects the second and iOS never
  // settles the first.
  createPdf({ html, ...descriptor }) {
    const conversion = previousConversion.then(() => renderPdf(html, describePdf(descriptor)));
    previousConversion = conversion.catch(() => undefined);
    return conversion;
  },

  async findCachedPdf(descriptor) {
    const file = describePdf(descriptor);
    return (await exists(resolvePath(file.path))) ? file : null;
  },

  async printPdf(file) {
    try {
      await printAsync({ uri: getFileUri(file) });
    } catch (error) {
      // iOS rejects with this code when the user closes the dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) {
        throw error;
      }
    }
  },

  clearCache: () => deleteIfExists(resolvePath(DOCUMENT_CACHE_DIRECTORY)),
};
