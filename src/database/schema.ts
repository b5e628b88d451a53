import { appSchema } from '@nozbe/watermelondb';

import { appendCompositeIndexes } from './compositeIndexes';
import type { Entity, Table } from './defineTable';
import { migrations } from './migrations';
import * as tables from './tables';

export const ALL_TABLES: readonly Table<Entity>[] = Object.values(tables);

export const VISIT_CHILD_TABLES = ALL_TABLES.filter((table) => 'visit_id' in table.schema.columns);

export const schema = appSchema({
  version: migrations.maxVersion,
  tables: ALL_TABLES.map((table) => table.schema),
  unsafeSql: appendCompositeIndexes,
});
