import type { Exhibitor } from '../exhibitor/exhibitor';
import type { Hall } from '../show/hall';
import { buildIdentityKey } from '../show/identityKey';
import type { Visit } from '../visit/visit';
import { type BackupRecords, selectAbsent } from './backupRecords';

function getHallKey({ showId, name }: Hall): string {
  return `${showId}:${buildIdentityKey(name)}`;
}

/** Maps archived hall ids to stored halls. A hall that was deleted and recreated has a new id. */
function matchHalls(storedHalls: readonly Hall[], archivedHalls: readonly Hall[]) {
  const hallsById = new Map(storedHalls.map((hall) => [hall.id, hall]));
  const hallsByKey = new Map(storedHalls.map((hall) => [getHallKey(hall), hall]));
  const matches = new Map<string | null, { hall: Hall; hasSamePlan: boolean }>();
  for (const archivedHall of archivedHalls) {
    const hall = hallsById.get(archivedHall.id) ?? hallsByKey.get(getHallKey(archivedHall));
    if (!hall) continue;
    const hasSamePlan = hall.planImagePath === archivedHall.planImagePath;
    matches.set(archivedHall.id, { hall, hasSamePlan });
  }
  return matches;
}

/** Returns the absent shows, halls and exhibitors, and the stored exhibitors that become visited. */
export function mergeShowRecords(
  stored: BackupRecords,
  archived: BackupRecords,
  addedVisits: readonly Visit[],
) {
  const hallMatches = matchHalls(stored.halls, archived.halls);
  const visitedIds = new Set(
    addedVisits.filter(({ status }) => status === 'finished').map((visit) => visit.exhibitorId),
  );

  function assignStoredHall(exhibitor: Exhibitor): Exhibitor {
    const match = hallMatches.get(exhibitor.hallId);
    if (!match) return exhibitor;
    const position = match.hasSamePlan ? exhibitor.position : null;
    return { ...exhibitor, hallId: match.hall.id, hallName: match.hall.name, position };
  }

  return {
    added: {
      shows: selectAbsent(stored.shows, archived.shows),
      halls: archived.halls.filter(({ id }) => !hallMatches.has(id)),
      exhibitors: selectAbsent(stored.exhibitors, archived.exhibitors).map((exhibitor) =>
        assignStoredHall({ ...exhibitor, isVisited: visitedIds.has(exhibitor.id) }),
      ),
    },
    visitedExhibitors: stored.exhibitors
      .filter(({ id, isVisited }) => !isVisited && visitedIds.has(id))
      .map((exhibitor) => ({ ...exhibitor, isVisited: true })),
  };
}
