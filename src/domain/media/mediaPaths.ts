// Every path is relative to the document directory.

/** Holds every file that a database row references. */
export const MEDIA_DIRECTORY = 'media';

/** Holds exports and intermediate files. It is deleted at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Contains all files of the visit, and is deleted with it. */
export function getVisitDirectory(visitId: string): string {
  return `${MEDIA_DIRECTORY}/visits/${visitId}`;
}

export function getClipAudioPath(visitId: string, clipId: string): string {
  return `${getVisitDirectory(visitId)}/clips/${clipId}.wav`;
}

export function getTurnAudioPath(visitId: string, turnId: string): string {
  return `${getVisitDirectory(visitId)}/turns/${turnId}.wav`;
}

export function getPhotoPath(visitId: string, photoId: string): string {
  return `${getVisitDirectory(visitId)}/photos/${photoId}.jpg`;
}

export function getThumbnailPath(visitId: string, photoId: string): string {
  return `${getVisitDirectory(visitId)}/thumbnails/${photoId}.jpg`;
}

/** `planId` is new for each image, so that a failed re-import cannot overwrite the current plan. */
export function getPlanDirectory(planId: string): string {
  return `${MEDIA_DIRECTORY}/plans/${planId}`;
}

export function getTemporaryPath(fileName: string): string {
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}
