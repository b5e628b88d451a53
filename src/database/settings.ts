import type { Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import { commitOperations, prepareCreate, prepareUpdate } from './operations';
import { getEntity, observeQuery } from './queries';
import { settingsTable } from './tables';
import { applyChanges } from './writers';

const SETTINGS_ROW_ID = 'settings';
const DEFAULT_ROW = { ...DEFAULT_SETTINGS, id: SETTINGS_ROW_ID };

export async function getSettings(database: Database): Promise<Settings> {
  return (await getEntity(database, settingsTable, SETTINGS_ROW_ID)) ?? DEFAULT_SETTINGS;
}

export function observeSettings(database: Database): Observable<Settings> {
  return observeQuery(database, [settingsTable], () => getSettings(database));
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.write(async () => {
    const storedRow = await getEntity(database, settingsTable, SETTINGS_ROW_ID);
    const prepareWrite = storedRow ? prepareUpdate : prepareCreate;
    await commitOperations(database, [
      prepareWrite(settingsTable, applyChanges(storedRow ?? DEFAULT_ROW, changes)),
    ]);
  });
}
