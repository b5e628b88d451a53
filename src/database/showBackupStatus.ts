import { type Database, Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { ShowBackupStatus } from '../domain/show/backupReminder';
import type { Timestamp } from '../domain/time/time';
import { getEntities, observeQuery } from './queries';
import { getSettings, updateSettings } from './settings';
import {
  clipsTable,
  interpreterTurnsTable,
  photosTable,
  settingsTable,
  visitsTable,
} from './tables';
import { getShowVisits } from './visits';

const STATUS_TABLES = [settingsTable, visitsTable, clipsTable, photosTable, interpreterTurnsTable];

async function getShowBackupStatus(database: Database, showId: string): Promise<ShowBackupStatus> {
  const backedUpAt = (await getSettings(database)).backupTimestamps[showId] ?? null;
  const cutoff = backedUpAt ?? 0;
  const visits = await getShowVisits(database, showId);
  const inShow = Q.where('visit_id', Q.oneOf(visits.map(({ id }) => id)));
  const [clips, photos, turns] = await Promise.all([
    getEntities(database, clipsTable, inShow, Q.where('recorded_at', Q.gt(cutoff))),
    getEntities(database, photosTable, inShow, Q.where('taken_at', Q.gt(cutoff))),
    getEntities(database, interpreterTurnsTable, inShow, Q.where('spoken_at', Q.gt(cutoff))),
  ]);
  const pendingRecords = [
    ...visits
      .map((visit) => ({ visitId: visit.id, createdAt: visit.finishedAt ?? visit.startedAt }))
      .filter(({ createdAt }) => createdAt > cutoff),
    ...clips.map(({ visitId, recordedAt }) => ({ visitId, createdAt: recordedAt })),
    ...photos.map(({ visitId, takenAt }) => ({ visitId, createdAt: takenAt })),
    ...turns.map(({ visitId, spokenAt }) => ({ visitId, createdAt: spokenAt })),
  ].sort((first, second) => first.createdAt - second.createdAt);

  return {
    backedUpAt,
    pendingVisitCount: new Set(pendingRecords.map(({ visitId }) => visitId)).size,
    firstPendingAt: pendingRecords[0]?.createdAt ?? null,
  };
}

export function observeShowBackupStatus(
  database: Database,
  showId: string,
): Observable<ShowBackupStatus> {
  return observeQuery(database, STATUS_TABLES, () => getShowBackupStatus(database, showId));
}

/** Records that a backup holds `showIds` as of `backedUpAt`. A later stored timestamp is kept. */
export async function markShowsBackedUp(
  database: Database,
  showIds: readonly string[],
  backedUpAt: Timestamp,
): Promise<void> {
  const backupTimestamps = { ...(await getSettings(database)).backupTimestamps };
  for (const id of showIds) backupTimestamps[id] = Math.max(backupTimestamps[id] ?? 0, backedUpAt);
  await updateSettings(database, { backupTimestamps });
}
