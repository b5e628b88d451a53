import { Q, type Database } from '@nozbe/watermelondb';

import { type BackupRecords, collectIds } from '../domain/backup/backupRecords';
import { settingsSchema } from '../domain/backup/recordsSchema';
import type { Entity, Table } from './defineTable';
import { getEntities } from './queries';
import * as tables from './tables';

/** Reads one show, or all records when `showId` is null. Call it inside a reader or a writer. */
export async function getBackupRecords(
  database: Database,
  showId: string | null,
): Promise<BackupRecords> {
  async function getGlobalEntities<T extends Entity>(table: Table<T>, ...clauses: Q.Clause[]) {
    return showId === null ? getEntities(database, table, ...clauses) : [];
  }

  const allShows = await getEntities(database, tables.showsTable);
  const shows = allShows.filter(({ id }) => showId === null || id === showId);
  const inShows = Q.where('show_id', Q.oneOf([...collectIds(shows)]));
  const visits = await getEntities(database, tables.visitsTable, inShows);
  const inVisits = Q.where('visit_id', Q.oneOf([...collectIds(visits)]));
  return {
    shows,
    halls: await getEntities(database, tables.hallsTable, inShows),
    exhibitors: await getEntities(database, tables.exhibitorsTable, inShows),
    visits,
    clips: await getEntities(database, tables.clipsTable, inVisits),
    photos: await getEntities(database, tables.photosTable, inVisits),
    contacts: await getEntities(database, tables.contactsTable, inVisits),
    followUps: await getEntities(database, tables.followUpsTable, inVisits),
    terms: await getEntities(database, tables.termsTable, inVisits),
    turns: [
      ...(await getEntities(database, tables.interpreterTurnsTable, inVisits)),
      ...(await getGlobalEntities(tables.interpreterTurnsTable, Q.where('visit_id', null))),
    ],
    templates: await getGlobalEntities(tables.templatesTable),
    phrases: await getGlobalEntities(tables.phrasesTable),
    settings: settingsSchema.array().parse(await getGlobalEntities(tables.settingsTable)),
  };
}
