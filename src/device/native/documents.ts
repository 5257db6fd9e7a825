import { exists } from '@dr.pogodin/react-native-fs';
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

let previousConversion: Promise<unknown> = Promise.resolve();

async function renderPdf(html: string, file: StoredFile): Promise<StoredFile> {
  const { filePath } = await generatePDF({ html, ...A4_PAGE_OPTIONS });
  return moveIntoStorage(filePath, file);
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
