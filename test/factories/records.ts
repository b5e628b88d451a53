import type { Database } from '../../src/database/createDatabase';
import type { Entity, Table } from '../../src/database/defineTable';
import { getExhibitor, updateExhibitor } from '../../src/database/exhibitors';
import { prepareCreate } from '../../src/database/operations';
import * as tables from '../../src/database/tables';
import { writeOperations } from '../../src/database/writers';
import type { Clip } from '../../src/domain/clip/clip';
import type { Exhibitor } from '../../src/domain/exhibitor/exhibitor';
import type { FollowUp } from '../../src/domain/followUp/followUp';
import type { InterpreterTurn } from '../../src/domain/interpreter/interpreterTurn';
import type { Photo } from '../../src/domain/photo/photo';
import type { Hall } from '../../src/domain/show/hall';
import type { Show } from '../../src/domain/show/show';
import type { Visit } from '../../src/domain/visit/visit';
import type { Contact } from '../../src/domain/visit/visitContact';
import {
  buildClip,
  buildContact,
  buildExhibitor,
  buildFollowUp,
  buildHall,
  buildPhoto,
  buildShow,
  buildTurn,
  buildVisit,
} from './entities';

// Each factory inserts a row and any parent whose id `overrides` omits. None writes a file.

async function insertEntity<T extends Entity>(database: Database, table: Table<T>, entity: T) {
  await writeOperations(database, [prepareCreate(table, entity)]);
  return entity;
}

export function createTestShow(database: Database, overrides: Partial<Show> = {}) {
  return insertEntity(database, tables.showsTable, buildShow(overrides));
}

export async function createTestHall(database: Database, overrides: Partial<Hall> = {}) {
  const showId = overrides.showId ?? (await createTestShow(database)).id;
  return insertEntity(database, tables.hallsTable, buildHall({ ...overrides, showId }));
}

export async function createTestExhibitor(database: Database, overrides: Partial<Exhibitor> = {}) {
  const showId = overrides.showId ?? (await createTestShow(database)).id;
  return insertEntity(database, tables.exhibitorsTable, buildExhibitor({ ...overrides, showId }));
}

/** Active by default. With `status: 'finished'` it also marks the exhibitor as visited. */
export async function createTestVisit(database: Database, overrides: Partial<Visit> = {}) {
  const exhibitorId =
    overrides.exhibitorId === undefined
      ? (await createTestExhibitor(database, { showId: overrides.showId })).id
      : overrides.exhibitorId;
  const exhibitor = exhibitorId === null ? null : await getExhibitor(database, exhibitorId);
  const showId = overrides.showId ?? exhibitor?.showId ?? (await createTestShow(database)).id;
  if (exhibitor && overrides.status === 'finished') {
    await updateExhibitor(database, exhibitor.id, { isVisited: true });
  }
  return insertEntity(
    database,
    tables.visitsTable,
    buildVisit({ ...overrides, showId, exhibitorId }),
  );
}

export async function createTestClip(database: Database, overrides: Partial<Clip> = {}) {
  const visitId = overrides.visitId ?? (await createTestVisit(database)).id;
  return insertEntity(database, tables.clipsTable, buildClip({ ...overrides, visitId }));
}

export async function createTestPhoto(database: Database, overrides: Partial<Photo> = {}) {
  const visitId = overrides.visitId ?? (await createTestVisit(database)).id;
  return insertEntity(database, tables.photosTable, buildPhoto({ ...overrides, visitId }));
}

export async function createTestContact(database: Database, overrides: Partial<Contact> = {}) {
  const visitId = overrides.visitId ?? (await createTestVisit(database)).id;
  return insertEntity(database, tables.contactsTable, buildContact({ ...overrides, visitId }));
}

export async function createTestFollowUp(database: Database, overrides: Partial<FollowUp> = {}) {
  const visitId = overrides.visitId ?? (await createTestVisit(database)).id;
  return insertEntity(database, tables.followUpsTable, buildFollowUp({ ...overrides, visitId }));
}

/** Unattached by default. */
export function createTestTurn(database: Database, overrides: Partial<InterpreterTurn> = {}) {
  return insertEntity(database, tables.interpreterTurnsTable, buildTurn(overrides));
}
