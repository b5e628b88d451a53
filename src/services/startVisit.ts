import { getSettings } from '../database/settings';
import { getShow } from '../database/shows';
import { startVisit } from '../database/visits';
import type { Exhibitor } from '../domain/exhibitor/exhibitor';
import { selectTemplate } from '../domain/template/selectTemplate';
import type { Visit } from '../domain/visit/visit';
import type { Services } from './Services';

/**
 * Starts a visit with the template of the exhibitor's industry and the show's language.
 * Rejects with ActiveVisitError when another visit is active.
 */
export async function startExhibitorVisit(
  { database, platform }: Pick<Services, 'database' | 'platform'>,
  exhibitor: Exhibitor,
): Promise<Visit> {
  const [show, settings] = await Promise.all([
    getShow(database, exhibitor.showId),
    getSettings(database),
  ]);
  return startVisit(database, {
    showId: exhibitor.showId,
    exhibitorId: exhibitor.id,
    template: selectTemplate(exhibitor.categories),
    startedAt: platform.clock.getTimestamp(),
    utcOffsetMinutes: platform.clock.getUtcOffsetMinutes(),
    counterpartLanguage: show?.counterpartLanguage ?? settings.defaultCounterpartLanguage,
  });
}
