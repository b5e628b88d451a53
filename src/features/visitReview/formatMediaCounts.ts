import type { TFunction } from 'i18next';

import type { VisitRecord } from '../../domain/visit/visitRecord';

/** Returns the clip and photo counts as text, omitting a count of 0. */
export function formatMediaCounts(t: TFunction, { clips, photos }: VisitRecord): string[] {
  return [
    clips.length > 0 && t('visits.clipCount', { count: clips.length }),
    photos.length > 0 && t('photos.photoCount', { count: photos.length }),
  ].filter((text) => text !== false);
}
