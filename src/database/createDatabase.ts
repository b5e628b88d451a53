import { Database, Model, type DatabaseAdapter } from '@nozbe/watermelondb';
import type { Associations } from '@nozbe/watermelondb/Model';

import { ALL_TABLES, VISIT_CHILD_TABLES } from './schema';
import { exhibitorsTable, visitsTable } from './tables';

export type { Database };

const VISIT_CHILD_TABLE_NAMES = VISIT_CHILD_TABLES.map(({ name }) => name);

/** Lets `Q.on` join a visit to its exhibitor and its child rows, and a child row to its visit. */
function buildAssociations(tableName: string): Associations {
  if (VISIT_CHILD_TABLE_NAMES.includes(tableName)) {
    return { [visitsTable.name]: { type: 'belongs_to', key: 'visit_id' } };
  }
  if (tableName !== visitsTable.name) return {};
  const associations: Associations = {
    [exhibitorsTable.name]: { type: 'belongs_to', key: 'exhibitor_id' },
  };
  for (const name of VISIT_CHILD_TABLE_NAMES) {
    associations[name] = { type: 'has_many', foreignKey: 'visit_id' };
  }
  return associations;
}

export function createDatabase(adapter: DatabaseAdapter): Database {
  // Tables map rows to entities, so a model class declares no fields.
  const modelClasses = ALL_TABLES.map(
    ({ name }) =>
      class extends Model {
        static override table = name;
        static override associations = buildAssociations(name);
      },
  );
  return new Database({ adapter, modelClasses });
}
