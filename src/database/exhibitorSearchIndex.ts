import { Q, type Database } from '@nozbe/watermelondb';

import { buildSearchIndex, type SearchEntry, type SearchIndex } from '../domain/search/findMatches';
import type { Row } from './defineTable';
import { exhibitorsTable } from './tables';

interface IndexContents {
  readonly index: SearchIndex;
  readonly rowsById: ReadonlyMap<string, Row>;
}

/** An in-memory copy of one show's rows and their search keys, which follows committed writes. */
interface IndexCache {
  readonly showId: string;
  getContents(): Promise<IndexContents>;
  dispose(): void;
}

/** Each database keeps the index of the show that was searched last. */
const cachesByDatabase = new WeakMap<Database, IndexCache>();

function toSearchEntry(row: Row): SearchEntry {
  return {
    id: String(row.id),
    hallId: typeof row.hall_id === 'string' ? row.hall_id : null,
    isTarget: Boolean(row.is_target),
    isVisited: Boolean(row.is_visited),
    searchText: String(row.search_text),
    rankText: String(row.rank_text),
    sortKey: String(row.sort_key),
    locationKey: String(row.location_key),
  };
}

function hasSameIndexKeys(entry: SearchEntry, row: Row): boolean {
  return entry.sortKey === row.sort_key && entry.searchText === row.search_text;
}

function createIndexCache(database: Database, showId: string): IndexCache {
  const collection = database.get(exhibitorsTable.name);
  const rowsById = new Map<string, Row>();
  const entriesById = new Map<string, SearchEntry>();
  /** Applied after the initial load, which a write can overlap. Null marks a deleted row. */
  const changedRowsById = new Map<string, Row | null>();
  let index: SearchIndex | null = null;
  let loadPromise: Promise<void> | null = null;

  const subscription = collection.changes.subscribe((changes) => {
    for (const { record, type } of changes) {
      const row: Row = record._raw;
      if (row.show_id === showId)
        changedRowsById.set(record.id, type === 'destroyed' ? null : { ...row });
    }
  });

  async function loadEntries(): Promise<void> {
    try {
      // Rows that arrive in index order are cheaper to sort, and adjacent in memory for a scan.
      const rows = await collection
        .query(Q.where('show_id', showId), Q.sortBy('sort_key'))
        .unsafeFetchRaw();
      for (const row of rows) applyChange(row.id, row);
    } catch (error) {
      // The next search retries.
      loadPromise = null;
      throw error;
    }
  }

  function applyChange(id: string, row: Row | null): void {
    if (row) rowsById.set(id, row);
    else rowsById.delete(id);
    const currentEntry = entriesById.get(id);
    if (row && currentEntry && hasSameIndexKeys(currentEntry, row)) {
      // The index holds the same object, so starring or editing a note does not rebuild it.
      Object.assign(currentEntry, toSearchEntry(row));
      return;
    }
    if (row) entriesById.set(id, toSearchEntry(row));
    else entriesById.delete(id);
    index = null;
  }

  return {
    showId,
    async getContents() {
      loadPromise ??= loadEntries();
      await loadPromise;
      for (const [id, row] of changedRowsById) applyChange(id, row);
      changedRowsById.clear();
      index ??= buildSearchIndex(entriesById.values());
      return { index, rowsById };
    },
    dispose: () => subscription.unsubscribe(),
  };
}

/** Only the first call for a show reads the table. */
export function getIndexContents(database: Database, showId: string): Promise<IndexContents> {
  let cache = cachesByDatabase.get(database);
  if (cache?.showId !== showId) {
    cache?.dispose();
    cache = createIndexCache(database, showId);
    cachesByDatabase.set(database, cache);
  }
  return cache.getContents();
}
