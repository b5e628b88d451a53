import hashString from '@emotion/hash';
import { type Database, Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import { groupBy } from '../domain/report/groupBy';
import {
  compareWithBackup,
  type ShowBackupStatus,
  type VisitState,
} from '../domain/show/backupReminder';
import type { Timestamp } from '../domain/time/time';
import type { Entity, Table } from './defineTable';
import { countEntities, getEntities, observeQuery } from './queries';
import { VISIT_CHILD_TABLES } from './schema';
import { getSettings, updateSettings } from './settings';
import * as tables from './tables';
import { getShowVisits } from './visits';

const STATUS_TABLES = [tables.settingsTable, tables.visitsTable, ...VISIT_CHILD_TABLES];

async function getVisitStates(database: Database, showId: string): Promise<VisitState[]> {
  const visits = await getShowVisits(database, showId);
  const inShow = Q.where('visit_id', Q.oneOf(visits.map(({ id }) => id)));
  const getRecords = <T extends Entity>(table: Table<T>) =>
    getEntities(database, table, inShow, Q.sortBy('id'));
  const [clips, photos, turns, contacts, followUps, terms] = await Promise.all([
    getRecords(tables.clipsTable),
    getRecords(tables.photosTable),
    getRecords(tables.interpreterTurnsTable),
    getRecords(tables.contactsTable),
    getRecords(tables.followUpsTable),
    getRecords(tables.termsTable),
  ]);
  const records = [
    ...visits.map((visit) => ({ ...visit, visitId: visit.id, createdAt: visit.startedAt })),
    // The waveform and segments are large, and the user cannot edit them.
    ...clips.map((clip) => ({ ...clip, waveform: [], segments: [], createdAt: clip.recordedAt })),
    ...photos.map((photo) => ({ ...photo, createdAt: photo.takenAt })),
    ...turns.map((turn) => ({ ...turn, createdAt: turn.spokenAt })),
    ...terms.map((term) => ({ ...term, createdAt: null })),
    ...contacts,
    ...followUps,
  ];
  const recordsByVisitId = groupBy(records, ({ visitId }) => visitId);

  return visits.map(({ id }) => {
    const visitRecords = recordsByVisitId.get(id) ?? [];
    return {
      visitId: id,
      contentHash: hashString(JSON.stringify(visitRecords)),
      recordTimestamps: visitRecords.flatMap(({ createdAt }) => createdAt ?? []),
    };
  });
}

async function getShowBackupStatus(database: Database, showId: string): Promise<ShowBackupStatus> {
  const backup = (await getSettings(database)).showBackups[showId];
  if (backup) return compareWithBackup(await getVisitStates(database, showId), backup);

  const inShow = Q.where('show_id', showId);
  const [pendingVisitCount, [firstVisit]] = await Promise.all([
    countEntities(database, tables.visitsTable, inShow),
    getEntities(database, tables.visitsTable, inShow, Q.sortBy('started_at'), Q.take(1)),
  ]);
  return { backedUpAt: null, pendingVisitCount, firstPendingAt: firstVisit?.startedAt ?? null };
}

export function observeShowBackupStatus(
  database: Database,
  showId: string,
): Observable<ShowBackupStatus> {
  return observeQuery(database, STATUS_TABLES, () => getShowBackupStatus(database, showId));
}

/** Records that a backup holds the current visits of `showIds`. A later stored timestamp is kept. */
export async function markShowsBackedUp(
  database: Database,
  showIds: readonly string[],
  backedUpAt: Timestamp,
): Promise<void> {
  const showBackups = { ...(await getSettings(database)).showBackups };
  for (const showId of showIds) {
    const states = await getVisitStates(database, showId);
    showBackups[showId] = {
      backedUpAt: Math.max(showBackups[showId]?.backedUpAt ?? 0, backedUpAt),
      visitHashes: Object.fromEntries(states.map((state) => [state.visitId, state.contentHash])),
    };
  }
  await updateSettings(database, { showBackups });
}
