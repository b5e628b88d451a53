/** At least 300 dpi for a 4:3 photo at its printed size. */
const FULL_RESOLUTION_EDGE_PX = 600;

export const FULL_RESOLUTION_PHOTO_COUNT = 300;

/**
 * Returns the longer edge of each photo in a report. A report is assembled in memory, so its total
 * pixel count stays constant once `photoCount` exceeds FULL_RESOLUTION_PHOTO_COUNT.
 */
export function calculatePhotoEdgePx(photoCount: number): number {
  const areaFraction = Math.min(1, FULL_RESOLUTION_PHOTO_COUNT / photoCount);
  return Math.floor(FULL_RESOLUTION_EDGE_PX * Math.sqrt(areaFraction));
}
