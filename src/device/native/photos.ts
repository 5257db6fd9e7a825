import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { fitPhotoSize, PHOTO_JPEG_QUALITY } from '../photoSize';
import { describePhoto } from '../storedFiles';
import type { PhotoService, PhotoSource, StoredFile } from '../types';
import { convertUriToPath, deleteIfExists, moveIntoStorage, resolvePath } from './fileSystem';

/** The gallery is the system's photo picker, which needs no permission on either platform. */
async function launchPicker(source: PhotoSource, limit: number): Promise<ImagePickerResponse> {
  if (source === 'gallery') {
    return launchImageLibrary({ mediaType: 'photo', selectionLimit: limit });
  }
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status === RESULTS.DENIED || status === RESULTS.BLOCKED) {
    return { errorCode: 'permission' };
  }
  return launchCamera({ mediaType: 'photo', cameraType: 'back', saveToPhotos: false });
}

/** Measures the decoded image, because its size reflects the EXIF orientation. */
async function storePhoto(sourceUri: string): Promise<StoredFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const original = await context.renderAsync();
    const resized = await context.resize(fitPhotoSize(original)).renderAsync();
    original.release();
    const { uri } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    resized.release();
    return await moveIntoStorage(convertUriToPath(uri), describePhoto(randomUUID()));
  } finally {
    context.release();
  }
}

/** Works sequentially, because each decoded photo takes about 50 MB. */
async function storePhotos(sourceUris: string[]): Promise<StoredFile[]> {
  const storedPhotos: StoredFile[] = [];
  try {
    for (const sourceUri of sourceUris) {
      storedPhotos.push(await storePhoto(sourceUri));
    }
    return storedPhotos;
  } catch (error) {
    await Promise.all(storedPhotos.map(photo => deleteIfExists(resolvePath(photo.path))));
    throw error;
  }
}

export const photos: PhotoService = {
  async pickPhotos({ source, limit }) {
    // The picker reads a selectionLimit of 0 as unlimited.
    if (limit < 1) {
      return { status: 'cancelled' };
    }
    const { assets = [], errorCode, errorMessage } = await launchPicker(source, limit);
    if (errorCode === 'permission') {
      return { status: 'permissionDenied' };
    }
    if (errorCode) {
      throw new Error(`image picker failed with ${errorCode}: ${errorMessage ?? 'no message'}`);
    }
    // Android's fallback picker, on devices without the photo picker, ignores selectionLimit.
    const sourceUris = assets.flatMap(asset => asset.uri ?? []).slice(0, limit);
    if (sourceUris.length === 0) {
      return { status: 'cancelled' };
    }
    return { status: 'picked', photos: await storePhotos(sourceUris) };
  },
};
