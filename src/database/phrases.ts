import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import { observeEntities } from './queries';
import { phrasesTable } from './tables';
import { createEntity, updateEntity, type Changes } from './writers';
import type { Phrase } from '../domain/phrase/phrase';

/** Most used first, then newest first. */
export function observePhrases(database: Database): Observable<Phrase[]> {
  return observeEntities(
    database,
    phrasesTable,
    Q.sortBy('used_count', Q.desc),
    Q.sortBy('created_at', Q.desc),
  );
}

export function createPhrase(database: Database, fields: Omit<Phrase, 'id'>): Promise<Phrase> {
  return createEntity(database, phrasesTable, fields);
}

export function updatePhrase(
  database: Database,
  id: string,
  changes: Changes<Phrase>,
): Promise<void> {
  return updateEntity(database, phrasesTable, id, changes);
}
