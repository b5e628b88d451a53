import { getShow, updateShow } from '../database/shows';
import { getShowVisits } from '../database/visits';
import type { ShowDetails } from '../domain/show/showDetails';
import { refreshSummary } from './refreshSummary';
import type { Services } from './Services';

/** A change of the local currency regenerates the terms and summary of each of the show's visits. */
export async function saveShowDetails(
  services: Pick<Services, 'database' | 'platform' | 'i18n'>,
  showId: string,
  details: ShowDetails,
): Promise<void> {
  const { database } = services;
  const previousShow = await getShow(database, showId);
  await updateShow(database, showId, details);
  if (details.localCurrency === previousShow?.localCurrency) return;
  for (const visit of await getShowVisits(database, showId)) {
    await refreshSummary(services, visit.id);
  }
}
