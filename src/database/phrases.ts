import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import { getPhraseKey, trimPhrase, type Phrase, type PhraseContent } from '../domain/phrase/phrase';
import type { Timestamp } from '../domain/time/time';
import { generateId } from './generateId';
import { commitOperations, prepareCreate, prepareDelete } from './operations';
import { getEntities, observeEntities, observeEntity } from './queries';
import { phrasesTable } from './tables';
import { updateEntity, writeOperations } from './writers';

/** Most used first, then newest first. */
export function observePhrases(database: Database): Observable<Phrase[]> {
  return observeEntities(
    database,
    phrasesTable,
    Q.sortBy('used_count', Q.desc),
    Q.sortBy('created_at', Q.desc),
  );
}

export function observePhrase(database: Database, id: string): Observable<Phrase | null> {
  return observeEntity(database, phrasesTable, id);
}

/** Returns the stored phrase that has the text and both languages of `content`. */
export async function findPhrase(
  database: Database,
  content: PhraseContent,
): Promise<Phrase | undefined> {
  const key = getPhraseKey(content);
  return (await getEntities(database, phrasesTable)).find((phrase) => getPhraseKey(phrase) === key);
}

function buildPhrase(content: PhraseContent, createdAt: Timestamp): Phrase {
  return { ...trimPhrase(content), id: generateId(), usedCount: 0, createdAt };
}

/** Inserts the phrase, or returns its stored duplicate, whose translation may be hand-corrected. */
export function savePhrase(
  database: Database,
  fields: PhraseContent & Pick<Phrase, 'createdAt'>,
): Promise<Phrase> {
  return database.write(async () => {
    const duplicate = await findPhrase(database, fields);
    if (duplicate) return duplicate;
    const phrase = buildPhrase(fields, fields.createdAt);
    await commitOperations(database, [prepareCreate(phrasesTable, phrase)]);
    return phrase;
  });
}

/** Inserts the `contents` that have no stored duplicate, and returns their count. */
export function savePhrases(
  database: Database,
  contents: readonly PhraseContent[],
  createdAt: Timestamp,
): Promise<number> {
  return database.write(async () => {
    const storedKeys = new Set((await getEntities(database, phrasesTable)).map(getPhraseKey));
    const operations = contents
      .filter((content) => !storedKeys.has(getPhraseKey(content)))
      // Descending timestamps preserve the order of `contents` in a newest-first list.
      .map((content, index) =>
        prepareCreate(phrasesTable, buildPhrase(content, createdAt - index)),
      );
    await commitOperations(database, operations);
    return operations.length;
  });
}

export function updatePhrase(
  database: Database,
  id: string,
  content: PhraseContent,
): Promise<void> {
  return updateEntity(database, phrasesTable, id, trimPhrase(content));
}

export function incrementUsedCount(database: Database, id: string): Promise<void> {
  return updateEntity(database, phrasesTable, id, ({ usedCount }) => ({
    usedCount: usedCount + 1,
  }));
}

export function deletePhrase(database: Database, id: string): Promise<void> {
  return writeOperations(database, [prepareDelete(phrasesTable, id)]);
}
