import type { PdfDescriptor, StoredFile } from './types';

/** Holds PDFs, downloads and picked spreadsheets: everything that sign-out deletes. */
export const DOCUMENT_CACHE_DIRECTORY = 'documents';

/** Replaces the characters that a path or a `file://` URI would interpret. */
export function sanitizeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|#%\s]+/g, '-').replace(/^\.+/, '');
}

export function describePhoto(id: string): StoredFile {
  return { path: `photos/${id}.jpg`, name: `${id}.jpg`, mimeType: 'image/jpeg' };
}

export function describeCachedFile(cacheKey: string, name: string, mimeType: string): StoredFile {
  return { path: `${DOCUMENT_CACHE_DIRECTORY}/${sanitizeFileName(cacheKey)}`, name, mimeType };
}

export function describePdf({ cacheKey, name }: PdfDescriptor): StoredFile {
  return describeCachedFile(`${cacheKey}.pdf`, name, 'application/pdf');
}
