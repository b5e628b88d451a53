import type { AppSchemaUnsafeSqlKind } from '@nozbe/watermelondb/Schema';

/** WatermelonDB filters every query by `_status`, so an index that covers a count includes it. */
const INDEX_DEFINITIONS = {
  exhibitors_by_name: 'exhibitors (show_id, sort_key, id)',
  exhibitors_by_flags: 'exhibitors (show_id, is_target, is_visited, hall_id, _status)',
  visits_by_time: 'visits (show_id, started_at, local_date, _status)',
};

/** Extends the generated `sql`, because a WatermelonDB schema declares only one-column indexes. */
export function appendCompositeIndexes(sql: string, kind: AppSchemaUnsafeSqlKind): string {
  const statements = Object.entries(INDEX_DEFINITIONS).map(([name, definition]) =>
    kind === 'drop_indices'
      ? `drop index if exists ${name};`
      : `create index if not exists ${name} on ${definition};`,
  );
  return sql + statements.join('');
}
