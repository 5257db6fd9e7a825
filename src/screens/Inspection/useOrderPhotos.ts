import type { PhotoItem } from '../../components';
import { useDeviceServices } from '../../device';
import { useQueuedWrites, useServerFiles } from '../../hooks';
import type { MediaUrls } from '../../services/api/generated';

/**
 * Returns a function that appends the order's queued photos to `stored` ones: those of the
 * inspection item `inspectionItemId`, or else those of the check-in.
 */
export function useOrderPhotos(
  workOrderId: string,
): (stored: MediaUrls[], inspectionItemId?: string) => PhotoItem[] {
  const { files } = useDeviceServices();
  const { resolveUrl } = useServerFiles();
  const writes = useQueuedWrites('photo', workOrderId);
  return (stored, inspectionItemId) => [
    ...stored.map(photo => ({
      id: photo.id,
      uri: resolveUrl(photo.url),
      thumbnailUri: resolveUrl(photo.thumbnail_url),
    })),
    ...writes
      .filter(
        ({ summary, requests }) =>
          summary.inspectionItemId === inspectionItemId && requests.length > 0,
      )
      .map(({ id, summary }) => ({ id, uri: files.getDisplayUri(summary.file), isPending: true })),
  ];
}
