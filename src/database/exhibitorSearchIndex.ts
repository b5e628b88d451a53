import { Q, type Database } from '@nozbe/watermelondb';

import { sortEntries, type SearchEntry } from '../domain/search/findMatches';
import type { Row } from './defineTable';
import { exhibitorsTable } from './tables';

interface IndexContents {
  /** In the order of `sortKey`. */
  readonly entries: readonly SearchEntry[];
  readonly rowsById: ReadonlyMap<string, Row>;
}

/** An in-memory copy of one show's rows and their search keys, which follows committed writes. */
interface SearchIndex {
  readonly showId: string;
  getContents(): Promise<IndexContents>;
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
  const rowsById = new Map<string, Row>();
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
    async getContents() {
      loadPromise ??= loadEntries();
      await loadPromise;
      for (const [id, row] of changedRowsById) applyChange(id, row);
      changedRowsById.clear();
      sortedEntries ??= sortEntries(entriesById.values(), 'sortKey');
      return { entries: sortedEntries, rowsById };
    },
    dispose: () => subscription.unsubscribe(),
  };
}

/** Only the first call for a show reads the table. */
export function getIndexContents(database: Database, showId: string): Promise<IndexContents> {
  let searchIndex = indexesByDatabase.get(database);
  if (searchIndex?.showId !== showId) {
    searchIndex?.dispose();
    searchIndex = createSearchIndex(database, showId);
    indexesByDatabase.set(database, searchIndex);
  }
  return searchIndex.getContents();
}
