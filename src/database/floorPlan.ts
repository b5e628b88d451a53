import { Q, type Database } from '@nozbe/watermelondb';
import { of, type Observable } from 'rxjs';

import type { BoothPosition, Exhibitor } from '../domain/exhibitor/exhibitor';
import { getBoothId } from '../domain/plan/booths';
import type { Hall } from '../domain/show/hall';
import { observeExhibitor } from './exhibitors';
import { prepareUpdate } from './operations';
import { getEntities, observeEntities } from './queries';
import { exhibitorsTable } from './tables';
import { writeForEntity } from './writers';

export function observeHallExhibitors(
  database: Database,
  showId: string,
  hallId: string,
): Observable<Exhibitor[]> {
  return observeEntities(
    database,
    exhibitorsTable,
    Q.where('show_id', showId),
    Q.where('hall_id', hallId),
    Q.sortBy('sort_key'),
  );
}

export function observeSelectedExhibitor(
  database: Database,
  id: string | undefined,
): Observable<Exhibitor | null> {
  return id ? observeExhibitor(database, id) : of(null);
}

/** Includes `exhibitor`. The same code at another position is a separate booth. */
async function getBoothExhibitors(database: Database, exhibitor: Exhibitor): Promise<Exhibitor[]> {
  if (!/\d/.test(exhibitor.boothCode)) return [exhibitor];
  const candidates = await getEntities(
    database,
    exhibitorsTable,
    Q.where('show_id', exhibitor.showId),
    Q.where('hall_id', exhibitor.hallId),
    Q.where('booth_code', exhibitor.boothCode),
  );
  return candidates.filter(
    (candidate) => !candidate.position || getBoothId(candidate) === getBoothId(exhibitor),
  );
}

/**
 * Positions the exhibitor, and the others at its booth, on the plan of `hall`. A booth code with
 * no digit, such as `TBD`, identifies no booth.
 */
export function setBoothPosition(
  database: Database,
  exhibitorId: string,
  hall: Hall,
  { x, y }: Pick<BoothPosition, 'x' | 'y'>,
): Promise<void> {
  const position: BoothPosition = { x, y, source: 'manual' };
  const location = { hallId: hall.id, hallName: hall.name, position };
  return writeForEntity(database, exhibitorsTable, exhibitorId, async (stored) =>
    (await getBoothExhibitors(database, stored)).map((exhibitor) =>
      prepareUpdate(exhibitorsTable, { ...exhibitor, ...location }),
    ),
  );
}
