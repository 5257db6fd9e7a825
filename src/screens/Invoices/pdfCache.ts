import type { PdfDescriptor, StoredFile } from '../../device';
import { selectIsOnline } from '../../redux/connectionSlice';
import { selectWorkshopId } from '../../redux/sessionSlice';
import type { AppThunk } from '../../redux/store';
import { createClientError, isRetryableError, toApiError } from '../../services/api/errors';

/**
 * A printable document that the server renders as self-contained HTML at `url`. Its `cacheKey`
 * holds the values that change its amounts or status, so that no outdated PDF is used offline.
 */
export interface ServerDocument extends PdfDescriptor {
  url: string;
}

function downloadPdf({ url, ...descriptor }: ServerDocument): AppThunk<Promise<StoredFile>> {
  return async (_dispatch, getState, { apiClient, deviceServices }) => {
    if (!selectIsOnline(getState())) throw createClientError('connection_failed');
    const html = String(await apiClient.sendRequest({ url }, selectWorkshopId(getState())));
    return deviceServices.documents.createPdf({ ...descriptor, html });
  };
}

/** Returns a new PDF of `document`, or the cached one while the server is unreachable. */
export function loadPdf(document: ServerDocument): AppThunk<Promise<StoredFile>> {
  return async (dispatch, _getState, { deviceServices }) => {
    try {
      return await dispatch(downloadPdf(document));
    } catch (error) {
      const isUnreachable = isRetryableError(toApiError(error));
      const cachedPdf = isUnreachable && (await deviceServices.documents.findCachedPdf(document));
      if (cachedPdf) return cachedPdf;
      throw error;
    }
  };
}

/** Caches `document` unless it is cached. A failure is ignored: `loadPdf` retries and reports it. */
export function prefetchPdf(document: ServerDocument): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceServices }) => {
    if (await deviceServices.documents.findCachedPdf(document)) return;
    await dispatch(downloadPdf(document)).catch(() => undefined);
  };
}
