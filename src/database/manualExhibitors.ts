import { Q, type Database } from '@nozbe/watermelondb';

import type { Exhibitor } from '../domain/exhibitor/exhibitor';
import type { ExhibitorDetails } from '../domain/exhibitor/exhibitorDetails';
import { buildIdentityKey } from '../domain/show/identityKey';
import { prepareHallAssignment, prepareUnusedHallDelete } from './exhibitorHalls';
import { generateId } from './generateId';
import { commitOperations, prepareCreate, prepareUpdate } from './operations';
import { getEntities } from './queries';
import { exhibitorsTable } from './tables';
import { writeForEntity } from './writers';

export class DuplicateExhibitorError extends Error {
  constructor(exhibitorId: string) {
    super(`Exhibitor ${exhibitorId} has the same name, hallId and boothCode`);
    this.name = 'DuplicateExhibitorError';
  }
}

async function assertUniqueExhibitor(database: Database, exhibitor: Exhibitor): Promise<void> {
  const candidates = await getEntities(
    database,
    exhibitorsTable,
    Q.where('show_id', exhibitor.showId),
    Q.where('hall_id', exhibitor.hallId),
    Q.where('id', Q.notEq(exhibitor.id)),
    // Only a prefilter: sanitizing turns every non-ASCII character into a wildcard.
    Q.where('name', Q.like(Q.sanitizeLikeString(exhibitor.name))),
  );
  const key = buildIdentityKey(exhibitor.name, exhibitor.boothCode);
  const duplicate = candidates.find(
    ({ name, boothCode }) => buildIdentityKey(name, boothCode) === key,
  );
  if (duplicate) throw new DuplicateExhibitorError(duplicate.id);
}

/** Rejects with DuplicateExhibitorError when the show has that name at that hall and booth. */
export function createManualExhibitor(
  database: Database,
  showId: string,
  details: ExhibitorDetails,
): Promise<Exhibitor> {
  return database.write(async () => {
    const hall = await prepareHallAssignment(database, showId, details.hallName);
    const exhibitor: Exhibitor = {
      ...details,
      ...hall.fields,
      id: generateId(),
      showId,
      position: null,
      note: '',
      isTarget: false,
      isVisited: false,
      source: 'manual',
    };
    await assertUniqueExhibitor(database, exhibitor);
    await commitOperations(database, [
      ...hall.operations,
      prepareCreate(exhibitorsTable, exhibitor),
    ]);
    return exhibitor;
  });
}

/** Rejects like createManualExhibitor. A move to another hall or booth clears the position. */
export function updateManualExhibitor(
  database: Database,
  id: string,
  details: ExhibitorDetails,
): Promise<void> {
  return writeForEntity(database, exhibitorsTable, id, async (stored) => {
    const hall = await prepareHallAssignment(database, stored.showId, details.hallName);
    const isSameHall = hall.fields.hallId === stored.hallId;
    const isSameBooth =
      stored.boothCode === '' ||
      buildIdentityKey(stored.boothCode) === buildIdentityKey(details.boothCode);
    const position = isSameHall && isSameBooth ? stored.position : null;
    const exhibitor = { ...stored, ...details, ...hall.fields, position };
    await assertUniqueExhibitor(database, exhibitor);
    return [
      ...hall.operations,
      prepareUpdate(exhibitorsTable, exhibitor),
      ...(isSameHall ? [] : await prepareUnusedHallDelete(database, stored)),
    ];
  });
}
