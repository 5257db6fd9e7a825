import {
  DownloadError,
  type DocumentService,
  type DownloadRequest,
  type FileService,
  type SharingService,
} from '../../../src/device';
import {
  describeCachedFile,
  describePdf,
  DOCUMENT_CACHE_DIRECTORY,
} from '../../../src/device/storedFiles';
import { chooseFiles } from './chooseFiles';
import { deviceControls } from './deviceControls';
import type { FileStore } from './FileStore';
import { reportOutput } from './outputNotice';

async function fetchBlob({ url, headers }: DownloadRequest): Promise<Blob> {
  const response = deviceControls.isOnline()
    ? await fetch(url, { headers }).catch(() => null)
    : null;
  if (!response?.ok) {
    throw new DownloadError(url, response?.status ?? null);
  }
  return response.blob();
}

export function createFileService(fileStore: FileStore): FileService {
  return {
    getDisplayUri: file => fileStore.findFile(file.path)?.url ?? '',
    async appendToFormData(formData, fieldName, file) {
      formData.append(fieldName, fileStore.readFile(file.path).blob, file.name);
    },
    deleteFile: file => fileStore.deleteFile(file.path),
    async pickSpreadsheet() {
      const [source] = await chooseFiles('.csv,.tsv,.txt,.xlsx', false);
      if (!source) {
        return null;
      }
      const file = describeCachedFile(crypto.randomUUID(), source.name, source.type);
      await fileStore.writeFile(file.path, source);
      return file;
    },
    async downloadFile(request) {
      const file = describeCachedFile(request.name, request.name, request.mimeType);
      await fileStore.writeFile(file.path, await fetchBlob(request));
      return file;
    },
  };
}

/** A page cannot write a PDF, so the stored document is its HTML, which the browser can print. */
export function createDocumentService(fileStore: FileStore): DocumentService {
  return {
    async createPdf({ html, ...descriptor }) {
      const file = describePdf(descriptor);
      await fileStore.writeFile(file.path, new Blob([html], { type: 'text/html;charset=utf-8' }));
      return file;
    },
    async findCachedPdf(descriptor) {
      const file = describePdf(descriptor);
      return fileStore.findFile(file.path) ? file : null;
    },
    async printPdf({ name, path }) {
      reportOutput({ action: 'print', file: { name, url: fileStore.readFile(path).url } });
    },
    async clearCache() {
      const paths = fileStore.listPaths().filter(path => path.startsWith(DOCUMENT_CACHE_DIRECTORY));
      await Promise.all(paths.map(path => fileStore.deleteFile(path)));
    },
  };
}

export function createSharingService(fileStore: FileStore): SharingService {
  return {
    shareText: async text => reportOutput({ action: 'shareText', text }),
    async shareFile({ name, path }, text) {
      reportOutput({
        action: 'shareFile',
        text,
        file: { name, url: fileStore.readFile(path).url },
      });
    },
    async copyText(text) {
      reportOutput({ action: 'copy', text });
      // A headless browser denies clipboard access; the notice shows the text either way.
      await navigator.clipboard.writeText(text).catch(() => undefined);
    },
  };
}
