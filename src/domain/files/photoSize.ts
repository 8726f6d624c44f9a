const MAX_PHOTO_PIXELS = 2048 * 1536;
// A long screenshot may exceed MAX_PHOTO_PIXELS to keep this width, up to the server's own limit.
const LEGIBLE_SHORT_SIDE = 1080;
const MAX_STORED_PIXELS = 4096 * 4096;

/** Returns the factor, at most 1, by which to scale a picked photo before its upload. */
export function getPhotoScale({ width, height }: { width: number; height: number }): number {
  const pixelCount = width * height;
  const legibleScale = Math.min(
    LEGIBLE_SHORT_SIDE / Math.min(width, height),
    Math.sqrt(MAX_STORED_PIXELS / pixelCount),
  );
  return Math.min(1, Math.max(Math.sqrt(MAX_PHOTO_PIXELS / pixelCount), legibleScale));
}
