import type { PhotoService, StoredFile } from '../../../src/device';
import { fitPhotoSize, PHOTO_JPEG_QUALITY } from '../../../src/device/photoSize';
import { describePhoto } from '../../../src/device/storedFiles';
import { chooseFiles } from './chooseFiles';
import { deviceControls } from './deviceControls';
import type { FileStore } from './FileStore';

async function storePhoto(fileStore: FileStore, source: File): Promise<StoredFile> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = fitPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const photo = describePhoto(crypto.randomUUID());
  const blob = await canvas.convertToBlob({ type: photo.mimeType, quality: PHOTO_JPEG_QUALITY });
  await fileStore.writeFile(photo.path, blob);
  return photo;
}

export function createPhotoService(fileStore: FileStore): PhotoService {
  return {
    async pickPhotos({ source, limit }) {
      if (deviceControls.isPermissionDenied()) {
        return { status: 'permissionDenied' };
      }
      const files = await chooseFiles('image/*', source === 'gallery' && limit > 1);
      const photos = await Promise.all(
        files.slice(0, limit).map(file => storePhoto(fileStore, file)),
      );
      return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
    },
  };
}
