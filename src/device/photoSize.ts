const MAX_PHOTO_SIDE_PX = 1600;

export const PHOTO_JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** Scales a size down, never up, so that its longer side is at most 1,600 px. */
export function fitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
