import { Q, type Database } from '@nozbe/watermelondb';

import { sortEntries, type SearchEntry } from '../domain/search/findMatches';
import type { Row } from './defineTable';
import { exhibitorsTable } from './tables';

/** An in-memory copy of one show's stored search keys, which follows committed writes. */
interface SearchIndex {
  readonly showId: string;
  getEntries(): Promise<readonly SearchEntry[]>;
  dispose(): void;
}

/** Each database keeps the index of the show that was searched last. */
const indexesByDatabase = new WeakMap<Database, SearchIndex>();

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

function createSearchIndex(database: Database, showId: string): SearchIndex {
  const collection = database.get(exhibitorsTable.name);
  const entriesById = new Map<string, SearchEntry>();
  /** Applied after the initial load, which a write can overlap. Null marks a deleted row. */
  const changedRowsById = new Map<string, Row | null>();
  let sortedEntries: SearchEntry[] | null = null;
  let loadPromise: Promise<void> | null = null;

  const subscription = collection.changes.subscribe((changes) => {
    for (const { record, type } of changes) {
      const row: Row = { ...record._raw };
      if (row.show_id === showId) changedRowsById.set(record.id, type === 'destroyed' ? null : row);
    }
  });

  async function loadEntries(): Promise<void> {
    try {
      const rows = await collection.query(Q.where('show_id', showId)).unsafeFetchRaw();
      for (const entry of rows.map(toSearchEntry)) entriesById.set(entry.id, entry);
    } catch (error) {
      // The next search retries.
      loadPromise = null;
      throw error;
    }
  }

  function applyChange(id: string, row: Row | null): void {
    const currentEntry = entriesById.get(id);
    if (row && currentEntry && currentEntry.sortKey === row.sort_key) {
      // sortedEntries holds the same object, so starring or editing a note needs no sort.
      Object.assign(currentEntry, toSearchEntry(row));
      return;
    }
    if (row) entriesById.set(id, toSearchEntry(row));
    else entriesById.delete(id);
    sortedEntries = null;
  }

  return {
    showId,
    async getEntries() {
      loadPromise ??= loadEntries();
      await loadPromise;
      for (const [id, row] of changedRowsById) applyChange(id, row);
      changedRowsById.clear();
      sortedEntries ??= sortEntries(entriesById.values(), 'sortKey');
      return sortedEntries;
    },
    dispose: () => subscription.unsubscribe(),
  };
}

/** Returns the show's entries in the order of `sortKey`. Only the first call reads the table. */
export function getSearchEntries(
  database: Database,
  showId: string,
): Promise<readonly SearchEntry[]> {
  let searchIndex = indexesByDatabase.get(database);
  if (searchIndex?.showId !== showId) {
    searchIndex?.dispose();
    searchIndex = createSearchIndex(database, showId);
    indexesByDatabase.set(database, searchIndex);
  }
  return searchIndex.getEntries();
}
