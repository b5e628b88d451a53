import { Q, type Database } from '@nozbe/watermelondb';

import type { Exhibitor } from '../domain/exhibitor/exhibitor';
import { EMPTY_PLAN, type Hall } from '../domain/show/hall';
import { generateId } from './generateId';
import { getHallByName } from './halls';
import { prepareCreate, prepareDeleteWhere, type Operation } from './operations';
import { countEntities } from './queries';
import { exhibitorsTable, hallsTable } from './tables';

interface HallAssignment {
  readonly fields: Pick<Exhibitor, 'hallId' | 'hallName'>;
  readonly operations: readonly Operation[];
}

/** Resolves `hallName` to a hall of the show, with the operation that creates it when it is new. */
export async function prepareHallAssignment(
  database: Database,
  showId: string,
  hallName: string | null,
): Promise<HallAssignment> {
  if (hallName === null) return { fields: { hallId: null, hallName }, operations: [] };

  const storedHall = await getHallByName(database, showId, hallName);
  const hall: Hall = storedHall ?? { id: generateId(), showId, name: hallName, ...EMPTY_PLAN };
  return {
    fields: { hallId: hall.id, hallName: hall.name },
    operations: storedHall ? [] : [prepareCreate(hallsTable, hall)],
  };
}

/** Deletes the hall that an exhibitor leaves, unless it has a plan or another exhibitor. */
export async function prepareUnusedHallDelete(
  database: Database,
  { id, showId, hallId }: Exhibitor,
): Promise<Operation[]> {
  if (hallId === null) return [];
  const otherExhibitorCount = await countEntities(
    database,
    exhibitorsTable,
    Q.where('show_id', showId),
    Q.where('hall_id', hallId),
    Q.where('id', Q.notEq(id)),
  );
  if (otherExhibitorCount > 0) return [];
  return prepareDeleteWhere(
    database,
    hallsTable,
    Q.where('id', hallId),
    Q.where('plan_image_path', null),
  );
}
