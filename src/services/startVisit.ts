import { getSettings } from '../database/settings';
import { getShow } from '../database/shows';
import { getCustomTemplates } from '../database/templates';
import { type NewVisit, startVisit } from '../database/visits';
import type { Exhibitor } from '../domain/exhibitor/exhibitor';
import { selectTemplate } from '../domain/template/selectTemplate';
import type { Visit } from '../domain/visit/visit';
import type { Services } from './Services';

type VisitDependencies = Pick<Services, 'database' | 'platform'>;

/** Rejects with ActiveVisitError when another visit is active. */
async function startShowVisit(
  { database, platform }: VisitDependencies,
  { showId, exhibitorId }: Pick<NewVisit, 'showId' | 'exhibitorId'>,
  categories: readonly string[],
): Promise<Visit> {
  const [show, settings, customTemplates] = await Promise.all([
    getShow(database, showId),
    getSettings(database),
    getCustomTemplates(database),
  ]);
  return startVisit(database, {
    showId,
    exhibitorId,
    template: selectTemplate(categories, customTemplates),
    startedAt: platform.clock.getTimestamp(),
    utcOffsetMinutes: platform.clock.getUtcOffsetMinutes(),
    counterpartLanguage: show?.counterpartLanguage ?? settings.defaultCounterpartLanguage,
  });
}

/** Starts a visit with the template of the exhibitor's industry and the show's language. */
export function startExhibitorVisit(
  services: VisitDependencies,
  { id, showId, categories }: Exhibitor,
): Promise<Visit> {
  return startShowVisit(services, { showId, exhibitorId: id }, categories);
}

/** Starts a visit that has no exhibitor yet, with the general template. */
export function startQuickVisit(services: VisitDependencies, showId: string): Promise<Visit> {
  return startShowVisit(services, { showId, exhibitorId: null }, []);
}
