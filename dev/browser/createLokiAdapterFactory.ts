import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import type { CreateDatabaseAdapter } from '../../src/services/openDatabase';

const AUTOSAVE_INTERVAL_MS = 100;

/** With `isPersistent` false the database starts empty and lasts until the page unloads. */
export function createLokiAdapterFactory(isPersistent: boolean): CreateDatabaseAdapter {
  return async ({ schema, migrations }) =>
    new LokiJSAdapter({
      dbName: isPersistent ? 'preview' : 'scenario',
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: false,
      extraLokiOptions: { autosave: isPersistent, autosaveInterval: AUTOSAVE_INTERVAL_MS },
    });
}
