import type { Database } from '@nozbe/watermelondb';
import isDeepEqual from 'fast-deep-equal';

import type { BackupRecords } from '../domain/backup/backupRecords';
import { planRestore, type RestorePlan, type RestoreSource } from '../domain/backup/planRestore';
import { assertNotAborted, forEachInChunks } from '../domain/pack/forEachInChunks';
import type { ParseOptions } from '../domain/pack/pack';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { getBackupRecords } from './backupRecords';
import type { Entity, Table } from './defineTable';
import { commitOperations, type Operation, prepareCreate, prepareUpdate } from './operations';
import * as tables from './tables';

interface StagedRestore {
  readonly source: RestoreSource;
  /** The plan whose files are written. */
  readonly stagedPlan: RestorePlan;
  readonly keepFileOperations: readonly Operation[];
}

/** Preparing a row derives its search keys, so the caller runs the functions in chunks. */
function deferCreates<T extends Entity>(table: Table<T>, entities: readonly T[]) {
  return entities.map((entity) => () => prepareCreate(table, entity));
}

function listDeferredCreates(added: BackupRecords): (() => Operation)[] {
  const creates: Record<keyof BackupRecords, (() => Operation)[]> = {
    shows: deferCreates(tables.showsTable, added.shows),
    halls: deferCreates(tables.hallsTable, added.halls),
    exhibitors: deferCreates(tables.exhibitorsTable, added.exhibitors),
    visits: deferCreates(tables.visitsTable, added.visits),
    clips: deferCreates(tables.clipsTable, added.clips),
    photos: deferCreates(tables.photosTable, added.photos),
    contacts: deferCreates(tables.contactsTable, added.contacts),
    followUps: deferCreates(tables.followUpsTable, added.followUps),
    terms: deferCreates(tables.termsTable, added.terms),
    turns: deferCreates(tables.interpreterTurnsTable, added.turns),
    templates: deferCreates(tables.templatesTable, added.templates),
    phrases: deferCreates(tables.phrasesTable, added.phrases),
    settings: deferCreates(
      tables.settingsTable,
      added.settings.map((settings) => ({ ...DEFAULT_SETTINGS, ...settings })),
    ),
  };
  return Object.values(creates).flat();
}

/** Lists the paths of the files that a plan writes, and the ids of its added rows that own files. */
function listMediaKeys({
  added: { halls, clips, photos, turns },
  filePaths,
}: RestorePlan): string[] {
  return [...filePaths, ...[halls, clips, photos, turns].flat().map(({ id }) => id)];
}

/** Plans again inside the writer, since rows can change during staging, and commits one batch. */
export function commitRestore(
  database: Database,
  { source, stagedPlan, keepFileOperations }: StagedRestore,
  options: ParseOptions,
): Promise<RestorePlan> {
  return database.write(async () => {
    const plan = planRestore(await getBackupRecords(database, null), source);
    if (!isDeepEqual(listMediaKeys(plan), listMediaKeys(stagedPlan))) {
      throw new Error('Cannot restore: rows with media changed while the files were staged');
    }
    const creates: Operation[] = [];
    await forEachInChunks(
      listDeferredCreates(plan.added),
      (prepareOperation) => creates.push(prepareOperation()),
      options,
    );
    assertNotAborted(options.signal);
    options.onProgress?.(1);
    await commitOperations(database, [
      ...creates,
      ...plan.visitedExhibitors.map((exhibitor) =>
        prepareUpdate(tables.exhibitorsTable, exhibitor),
      ),
      ...plan.requeuedClips.map((clip) => prepareUpdate(tables.clipsTable, clip)),
      ...keepFileOperations,
    ]);
    return plan;
  });
}
