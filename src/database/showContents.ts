import { type Database, Q } from '@nozbe/watermelondb';

import { countEntities } from './queries';
import { clipsTable, exhibitorsTable, interpreterTurnsTable, photosTable } from './tables';
import { getShowVisits } from './visits';

export interface ShowContentCounts {
  readonly exhibitorCount: number;
  readonly visitCount: number;
  readonly clipCount: number;
  readonly turnCount: number;
  readonly photoCount: number;
}

export async function countVisitContents(
  database: Database,
  visitIds: string[],
): Promise<Omit<ShowContentCounts, 'exhibitorCount'>> {
  const inVisits = Q.where('visit_id', Q.oneOf(visitIds));
  const [clipCount, turnCount, photoCount] = await Promise.all([
    countEntities(database, clipsTable, inVisits),
    countEntities(database, interpreterTurnsTable, inVisits),
    countEntities(database, photosTable, inVisits),
  ]);
  return { visitCount: visitIds.length, clipCount, turnCount, photoCount };
}

export async function countShowContents(
  database: Database,
  showId: string,
): Promise<ShowContentCounts> {
  const visitIds = (await getShowVisits(database, showId)).map((visit) => visit.id);
  return {
    exhibitorCount: await countEntities(database, exhibitorsTable, Q.where('show_id', showId)),
    ...(await countVisitContents(database, visitIds)),
  };
}
