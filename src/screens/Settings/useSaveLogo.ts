import { useDeviceServices, type StoredFile } from '../../device';
import { usePhotos } from '../../hooks';
import { useUpdateWorkshopMutation } from '../../services/api/generated';

/** Returns a function that makes `file` the current workshop's logo. Null removes the logo. */
export function useSaveLogo(): (file: StoredFile | null) => Promise<void> {
  const { files } = useDeviceServices();
  const { uploadPhoto } = usePhotos();
  const [updateWorkshop] = useUpdateWorkshopMutation();
  return async file => {
    try {
      const mediaId = file && (await uploadPhoto(file)).id;
      await updateWorkshop({ workshopInput: { logo_media_id: mediaId } }).unwrap();
    } finally {
      if (file) await files.deleteFile(file);
    }
  };
}
