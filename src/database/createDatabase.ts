import { Database, Model, type DatabaseAdapter } from '@nozbe/watermelondb';

import { ALL_TABLES } from './schema';

export type { Database };

export function createDatabase(adapter: DatabaseAdapter): Database {
  // Tables map rows to entities, so a model class needs only its table name.
  const modelClasses = ALL_TABLES.map(
    ({ name }) =>
      class extends Model {
        static override table = name;
      },
  );
  return new Database({ adapter, modelClasses });
}
