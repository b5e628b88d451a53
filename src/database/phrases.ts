import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Phrase } from '../domain/phrase/phrase';
import { observeEntities } from './queries';
import { phrasesTable } from './tables';
import { createEntity, updateEntity, type Changes } from './writers';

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
