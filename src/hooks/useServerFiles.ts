import type { StoredFile } from '../device';
import { useAppSelector } from '../redux/hooks';
import { selectWorkshopId } from '../redux/sessionSlice';
import type { ApiRequest, FileDownload } from '../services/api/ApiClient';
import { extendedApi } from '../services/api/extendedApi';
import { useAppServices } from './useAppServices';

/** The functions that send requests reject with an `ApiError`, so call them inside `useSubmit`. */
export interface ServerFiles {
  /** Turns a path from a response, such as a photo's, into a URL for an `Image`. */
  resolveUrl(path: string): string;
  uploadFile<Response>(request: Omit<ApiRequest, 'method'>): Promise<Response>;
  downloadFile(download: FileDownload): Promise<StoredFile>;
}

export function useServerFiles(): ServerFiles {
  const { apiClient } = useAppServices();
  const workshopId = useAppSelector(selectWorkshopId);
  const [sendFile] = extendedApi.useSendFileMutation();
  return {
    resolveUrl: path => apiClient.resolveUrl(path),
    uploadFile: <Response>(request: Omit<ApiRequest, 'method'>) =>
      sendFile(request).unwrap() as Promise<Response>,
    downloadFile: download => apiClient.downloadFile(download, workshopId),
  };
}
