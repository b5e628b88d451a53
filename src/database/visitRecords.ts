import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import { groupBy } from '../domain/report/groupBy';
import type { VisitRecord } from '../domain/visit/visitRecord';
import { getEntities, observeQuery } from './queries';
import { VISIT_CHILD_TABLES } from './schema';
import {
  clipsTable,
  contactsTable,
  exhibitorsTable,
  followUpsTable,
  interpreterTurnsTable,
  photosTable,
  termsTable,
  visitsTable,
} from './tables';

export const RECORD_TABLES = [visitsTable, exhibitorsTable, ...VISIT_CHILD_TABLES];

function groupByVisitId<T extends { readonly visitId: string | null }>(entities: readonly T[]) {
  return groupBy(entities, ({ visitId }) => visitId);
}

/** Oldest first. Runs eight queries, regardless of how many visits match `visitClause`. */
export async function getVisitRecords(
  database: Database,
  visitClause: Q.Clause,
): Promise<VisitRecord[]> {
  const visits = await getEntities(database, visitsTable, visitClause, Q.sortBy('started_at'));
  const exhibitorIds = visits.map(({ exhibitorId }) => exhibitorId).filter((id) => id !== null);
  const childClause = Q.where('visit_id', Q.oneOf(visits.map(({ id }) => id)));
  const [exhibitors, clips, photos, followUps, turns, terms, contacts] = await Promise.all([
    getEntities(database, exhibitorsTable, Q.where('id', Q.oneOf(exhibitorIds))),
    getEntities(database, clipsTable, childClause, Q.sortBy('recorded_at')).then(groupByVisitId),
    getEntities(database, photosTable, childClause, Q.sortBy('taken_at')).then(groupByVisitId),
    getEntities(database, followUpsTable, childClause, Q.sortBy('created_at')).then(groupByVisitId),
    getEntities(database, interpreterTurnsTable, childClause, Q.sortBy('spoken_at')).then(
      groupByVisitId,
    ),
    getEntities(database, termsTable, childClause, Q.sortBy('sort_index')).then(groupByVisitId),
    getEntities(database, contactsTable, childClause, Q.sortBy('created_at')).then(groupByVisitId),
  ]);
  const exhibitorsById = new Map(exhibitors.map((exhibitor) => [exhibitor.id, exhibitor]));
  return visits.map((visit) => ({
    visit,
    exhibitor: visit.exhibitorId === null ? null : (exhibitorsById.get(visit.exhibitorId) ?? null),
    clips: clips.get(visit.id) ?? [],
    turns: turns.get(visit.id) ?? [],
    photos: photos.get(visit.id) ?? [],
    followUps: followUps.get(visit.id) ?? [],
    terms: terms.get(visit.id) ?? [],
    contacts: contacts.get(visit.id) ?? [],
  }));
}

export async function getVisitRecord(
  database: Database,
  visitId: string,
): Promise<VisitRecord | null> {
  const [record] = await getVisitRecords(database, Q.where('id', visitId));
  return record ?? null;
}

export function observeVisitRecord(
  database: Database,
  visitId: string,
): Observable<VisitRecord | null> {
  return observeQuery(database, RECORD_TABLES, () => getVisitRecord(database, visitId));
}

export function observeExhibitorVisitRecords(
  database: Database,
  exhibitorId: string,
): Observable<VisitRecord[]> {
  return observeQuery(database, RECORD_TABLES, () =>
    getVisitRecords(database, Q.where('exhibitor_id', exhibitorId)),
  );
}

/** Oldest first, including an active visit. */
export function getShowVisitRecords(database: Database, showId: string): Promise<VisitRecord[]> {
  return getVisitRecords(database, Q.where('show_id', showId));
}

export function observeShowVisitRecords(
  database: Database,
  showId: string,
): Observable<VisitRecord[]> {
  return observeQuery(database, RECORD_TABLES, () => getShowVisitRecords(database, showId));
}
