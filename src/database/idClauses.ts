import { Q } from '@nozbe/watermelondb';

/** WatermelonDB inlines ids into the statement, whose length SQLite limits. */
const MAX_IDS_PER_QUERY = 2000;

/** Returns one clause for each query that is needed to select the rows with `ids`. */
export function buildIdClauses(ids: readonly string[]): Q.Clause[] {
  const clauses: Q.Clause[] = [];
  for (let offset = 0; offset < ids.length; offset += MAX_IDS_PER_QUERY) {
    clauses.push(Q.where('id', Q.oneOf(ids.slice(offset, offset + MAX_IDS_PER_QUERY))));
  }
  return clauses;
}
