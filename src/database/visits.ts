import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Visit } from '../domain/visit/visit';
import type { Entity, Table } from './defineTable';
import { generateId } from './generateId';
import { commitOperations, prepareCreate, prepareUpdate, type Operation } from './operations';
import {
  countEntities,
  getEntities,
  getEntity,
  observeEntities,
  observeEntity,
  observeQuery,
} from './queries';
import { exhibitorsTable, showsTable, visitsTable } from './tables';
import { applyChanges, writeForEntity, type Changes } from './writers';

export type NewVisit = Pick<
  Visit,
  'showId' | 'exhibitorId' | 'template' | 'startedAt' | 'utcOffsetMinutes' | 'counterpartLanguage'
>;

/** Only startVisit makes a visit active. */
export type VisitChanges = Changes<
  Visit,
  Omit<Visit, 'id' | 'showId' | 'status'> & { readonly status: 'finished' }
>;

const VALID_RATINGS = [null, 1, 2, 3, 4, 5];

export class ActiveVisitError extends Error {
  constructor(readonly activeVisit: Visit) {
    super(`Cannot start a visit while visit ${activeVisit.id} is active`);
    this.name = 'ActiveVisitError';
  }
}

export function getVisit(database: Database, id: string): Promise<Visit | null> {
  return getEntity(database, visitsTable, id);
}

export function observeVisit(database: Database, id: string): Observable<Visit | null> {
  return observeEntity(database, visitsTable, id);
}

export async function getActiveVisit(database: Database): Promise<Visit | null> {
  const [visit] = await getEntities(database, visitsTable, Q.where('status', 'active'));
  return visit ?? null;
}

export function observeActiveVisit(database: Database): Observable<Visit | null> {
  return observeQuery(database, [visitsTable], () => getActiveVisit(database));
}

/** Oldest first. */
export function getShowVisits(database: Database, showId: string): Promise<Visit[]> {
  return getEntities(database, visitsTable, Q.where('show_id', showId), Q.sortBy('started_at'));
}

/** Newest first. */
export function observeExhibitorVisits(
  database: Database,
  exhibitorId: string,
): Observable<Visit[]> {
  return observeEntities(
    database,
    visitsTable,
    Q.where('exhibitor_id', exhibitorId),
    Q.sortBy('started_at', Q.desc),
  );
}

/** Rejects with ActiveVisitError when a visit is active in any show. */
export function startVisit(database: Database, fields: NewVisit): Promise<Visit> {
  return database.write(async () => {
    const activeVisit = await getActiveVisit(database);
    if (activeVisit) throw new ActiveVisitError(activeVisit);
    if (!(await getEntity(database, showsTable, fields.showId))) {
      throw new Error(`Cannot start a visit: showId ${fields.showId} does not exist`);
    }
    const visit: Visit = {
      ...fields,
      id: generateId(),
      status: 'active',
      finishedAt: null,
      companyName: '',
      notes: '',
      completedCheckpointIds: [],
      summary: null,
      dismissedSourceKeys: [],
      rating: null,
      isCloudSummaryPending: false,
    };
    await commitOperations(database, [prepareCreate(visitsTable, visit)]);
    return visit;
  });
}

function getVisitedExhibitorId(visit: Visit | null): string | null {
  return visit?.status === 'finished' ? visit.exhibitorId : null;
}

/** Keeps Exhibitor.isVisited correct when `visit` becomes `updatedVisit`, or null if deleted. */
export async function prepareVisitedFlagUpdates(
  database: Database,
  visit: Visit,
  updatedVisit: Visit | null,
): Promise<Operation[]> {
  const previousId = getVisitedExhibitorId(visit);
  const nextId = getVisitedExhibitorId(updatedVisit);
  if (previousId === nextId) return [];
  const exhibitorIds = [previousId, nextId].filter((id) => id !== null);
  const exhibitors = await getEntities(
    database,
    exhibitorsTable,
    Q.where('id', Q.oneOf(exhibitorIds)),
  );
  return Promise.all(
    exhibitors.map(async (exhibitor) => {
      const otherVisitCount = await countEntities(
        database,
        visitsTable,
        Q.where('exhibitor_id', exhibitor.id),
        Q.where('status', 'finished'),
        Q.where('id', Q.notEq(visit.id)),
      );
      const isVisited = exhibitor.id === nextId || otherVisitCount > 0;
      return prepareUpdate(exhibitorsTable, { ...exhibitor, isVisited });
    }),
  );
}

/** Includes the Exhibitor.isVisited updates. `visit` must be read inside the same writer. */
export async function prepareVisitUpdate(
  database: Database,
  visit: Visit,
  changes: VisitChanges,
): Promise<Operation[]> {
  const updatedVisit = applyChanges(visit, changes);
  if (!VALID_RATINGS.includes(updatedVisit.rating)) {
    throw new RangeError(`rating must be an integer from 1 to 5, received ${updatedVisit.rating}`);
  }
  return [
    prepareUpdate(visitsTable, updatedVisit),
    ...(await prepareVisitedFlagUpdates(database, visit, updatedVisit)),
  ];
}

export function updateVisit(database: Database, id: string, changes: VisitChanges): Promise<void> {
  return writeForEntity(database, visitsTable, id, (visit) =>
    prepareVisitUpdate(database, visit, changes),
  );
}

/** Inserts `entity` in one batch with `otherOperations`. Rejects when its visit does not exist. */
export function insertVisitChild<T extends Entity & { readonly visitId: string }>(
  database: Database,
  table: Table<T>,
  entity: T,
  otherOperations: readonly Operation[] = [],
): Promise<T> {
  return database.write(async () => {
    if (!(await getVisit(database, entity.visitId))) {
      throw new Error(`Cannot insert into ${table.name}: visitId ${entity.visitId} does not exist`);
    }
    await commitOperations(database, [prepareCreate(table, entity), ...otherOperations]);
    return entity;
  });
}
