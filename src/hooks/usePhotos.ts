import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components';
import { useDeviceServices, type PhotoSource, type StoredFile } from '../device';
import type { UploadMediaApiResponse } from '../services/api/generated';
import { useServerFiles } from './useServerFiles';

export interface Photos {
  /** Resolves to no photos if the user cancels or denies the permission. It never rejects. */
  pickPhotos(source: PhotoSource, limit?: number): Promise<StoredFile[]>;
  /** True after a denial, until a later attempt gets through. Render `PermissionDeniedNotice`. */
  isPermissionDenied: boolean;
  /** Uploads `file` now; a retry stores it once. Photos of a work order go through the queue. */
  uploadPhoto(file: StoredFile): Promise<UploadMediaApiResponse>;
}

export function usePhotos(): Photos {
  const { t } = useTranslation();
  const { photos, crypto } = useDeviceServices();
  const { uploadFile } = useServerFiles();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const mediaIdsByPath = useRef<Record<string, string>>({});

  async function pickPhotos(source: PhotoSource, limit = 1): Promise<StoredFile[]> {
    try {
      const result = await photos.pickPhotos({ source, limit });
      setIsPermissionDenied(result.status === 'permissionDenied');
      return result.status === 'picked' ? result.photos : [];
    } catch {
      showToast(t('shell.photosFailed'), 'error');
      return [];
    }
  }

  function uploadPhoto(file: StoredFile): Promise<UploadMediaApiResponse> {
    const id = (mediaIdsByPath.current[file.path] ??= crypto.generateUuid());
    return uploadFile({ url: '/media', body: { id }, file });
  }

  return { pickPhotos, isPermissionDenied, uploadPhoto };
}
