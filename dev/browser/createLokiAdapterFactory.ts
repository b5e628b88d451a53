import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import type { CreateDatabaseAdapter } from '../../src/services/openDatabase';

const AUTOSAVE_INTERVAL_MS = 100;

/** Returns no rows for SQLite pragmas, which LokiJS cannot run. */
class PreviewAdapter extends LokiJSAdapter {
  override unsafeQueryRaw(...[query, callback]: Parameters<LokiJSAdapter['unsafeQueryRaw']>) {
    if (query.description.sql?.sql.startsWith('pragma ')) callback({ value: [] });
    else super.unsafeQueryRaw(query, callback);
  }
}

/** With `isPersistent` false the database starts empty and lasts until the page unloads. */
export function createLokiAdapterFactory(isPersistent: boolean): CreateDatabaseAdapter {
  return async ({ schema, migrations }) =>
    new PreviewAdapter({
      dbName: isPersistent ? 'preview' : 'scenario',
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: false,
      extraLokiOptions: { autosave: isPersistent, autosaveInterval: AUTOSAVE_INTERVAL_MS },
    });
}
