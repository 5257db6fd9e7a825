import type { ReactElement } from 'react';
import { PhotoStrip } from '../../components';
import { useServerFiles } from '../../hooks';
import type { MediaUrls } from '../../services/api/generated';

const THUMBNAIL_SIZE = 92;

/** Renders nothing without photos. */
export function ServerPhotoStrip({ photos }: { photos: MediaUrls[] }): ReactElement | null {
  const { resolveUrl } = useServerFiles();
  if (photos.length === 0) return null;
  return (
    <PhotoStrip
      size={THUMBNAIL_SIZE}
      photos={photos.map(({ id, url, thumbnail_url }) => ({
        id,
        uri: resolveUrl(url),
        thumbnailUri: resolveUrl(thumbnail_url),
      }))}
    />
  );
}
