import type { TFunction } from 'i18next';

import { MS_PER_MINUTE } from '../../domain/time/time';
import type { Visit } from '../../domain/visit/visit';

/** Returns null for an active visit. */
export function formatVisitDuration(t: TFunction, { startedAt, finishedAt }: Visit): string | null {
  if (finishedAt === null) return null;
  return t('visits.duration', {
    minutes: Math.max(1, Math.round((finishedAt - startedAt) / MS_PER_MINUTE)),
  });
}
