import { type Database, Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { BoothPosition, Exhibitor } from '../domain/exhibitor/exhibitor';
import { isPlanResized, scalePosition } from '../domain/plan/planPositions';
import { EMPTY_PLAN, type Hall, type StoredPlan } from '../domain/show/hall';
import { generateId } from './generateId';
import { getHallByName } from './halls';
import {
  commitOperations,
  type Operation,
  prepareCreate,
  prepareDelete,
  prepareUpdate,
} from './operations';
import { preparePendingDeletion } from './pendingDeletions';
import { countEntities, getEntities, observeQuery } from './queries';
import { exhibitorsTable, hallsTable } from './tables';
import { writeForEntity } from './writers';

export interface PlanDestination {
  readonly showId: string;
  /** The hall is created when the show has none of this name. */
  readonly hallName: string;
  /** True scales the hall's booth positions to the new plan; false clears them. */
  readonly shouldKeepPositions: boolean;
}

function getHallExhibitors(database: Database, hallId: string): Promise<Exhibitor[]> {
  return getEntities(database, exhibitorsTable, Q.where('hall_id', hallId));
}

/** Emits the number of the hall's exhibitors that have a position. */
export function observePositionCount(database: Database, hallId: string): Observable<number> {
  return observeQuery(database, [exhibitorsTable], async () => {
    const exhibitors = await getHallExhibitors(database, hallId);
    return exhibitors.filter(({ position }) => position).length;
  });
}

async function preparePositionUpdates(
  database: Database,
  hallId: string,
  mapPosition: (position: BoothPosition) => BoothPosition | null,
): Promise<Operation[]> {
  return (await getHallExhibitors(database, hallId)).flatMap((exhibitor) =>
    exhibitor.position
      ? prepareUpdate(exhibitorsTable, { ...exhibitor, position: mapPosition(exhibitor.position) })
      : [],
  );
}

/** Schedules the files of the `previous` plan for deletion and adapts the hall's positions. */
async function preparePlanChange(
  database: Database,
  previous: Hall,
  next: Hall,
  shouldKeepPositions: boolean,
): Promise<Operation[]> {
  const deletions = previous.planImagePath ? [preparePendingDeletion(previous.planImagePath)] : [];
  if (shouldKeepPositions && !isPlanResized(previous, next)) return deletions;
  const positionUpdates = await preparePositionUpdates(database, previous.id, (position) =>
    shouldKeepPositions ? scalePosition(position, previous, next) : null,
  );
  return [...deletions, ...positionUpdates];
}

/** Assigns a plan that the user added and commits `otherOperations`, all in one transaction. */
export function commitManualPlan(
  database: Database,
  { showId, hallName, shouldKeepPositions }: PlanDestination,
  plan: StoredPlan,
  otherOperations: readonly Operation[],
): Promise<Hall> {
  return database.write(async () => {
    const storedHall = await getHallByName(database, showId, hallName);
    const hall: Hall = {
      ...(storedHall ?? { id: generateId(), showId, name: hallName }),
      ...plan,
      planSource: 'manual',
    };
    const operations = storedHall
      ? [
          prepareUpdate(hallsTable, hall),
          ...(await preparePlanChange(database, storedHall, hall, shouldKeepPositions)),
        ]
      : [prepareCreate(hallsTable, hall)];
    await commitOperations(database, [...operations, ...otherOperations]);
    return hall;
  });
}

/** Clears the hall's plan and positions, and deletes the hall when it has no exhibitors. */
export function clearHallPlan(database: Database, hallId: string): Promise<void> {
  return writeForEntity(database, hallsTable, hallId, async (storedHall) => {
    const hall = { ...storedHall, ...EMPTY_PLAN };
    const exhibitorCount = await countEntities(
      database,
      exhibitorsTable,
      Q.where('hall_id', hallId),
    );
    return [
      exhibitorCount > 0 ? prepareUpdate(hallsTable, hall) : prepareDelete(hallsTable, hallId),
      ...(await preparePlanChange(database, storedHall, hall, false)),
    ];
  });
}
