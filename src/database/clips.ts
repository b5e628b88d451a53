import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Clip, ClipStatus } from '../domain/clip/clip';
import { getClipAudioPath } from '../domain/media/mediaPaths';
import { generateId } from './generateId';
import type { Operation } from './operations';
import { getEntities, getEntity, observeEntity } from './queries';
import { clipsTable } from './tables';
import { insertVisitChild } from './visits';
import { updateEntity, type Changes } from './writers';

export type NewClip = Pick<
  Clip,
  'visitId' | 'question' | 'kind' | 'sourceLanguage' | 'targetLanguage' | 'recordedAt'
>;

export type ClipText = Partial<Pick<Clip, 'transcript' | 'translation'>>;

export function getClip(database: Database, id: string): Promise<Clip | null> {
  return getEntity(database, clipsTable, id);
}

export function observeClip(database: Database, id: string): Observable<Clip | null> {
  return observeEntity(database, clipsTable, id);
}

/** Oldest first. */
export function getVisitClips(database: Database, visitId: string): Promise<Clip[]> {
  return getEntities(database, clipsTable, Q.where('visit_id', visitId), Q.sortBy('recorded_at'));
}

/** Returns matching clips of every visit, oldest first. */
export function getClipsByStatus(database: Database, ...statuses: ClipStatus[]): Promise<Clip[]> {
  return getEntities(
    database,
    clipsTable,
    Q.where('status', Q.oneOf(statuses)),
    Q.sortBy('recorded_at'),
  );
}

export function buildEmptyClip(fields: NewClip): Clip {
  const id = generateId();
  return {
    ...fields,
    id,
    audioPath: getClipAudioPath(fields.visitId, id),
    durationMs: 0,
    waveform: [],
    transcript: '',
    segments: [],
    translation: '',
    status: 'recording',
    errorCode: null,
  };
}

/** Inserts an empty clip with status `recording`. The caller then writes the file at `audioPath`. */
export function createClip(database: Database, fields: NewClip): Promise<Clip> {
  return insertVisitChild(database, clipsTable, buildEmptyClip(fields));
}

/** Inserts and queues a clip whose audio file is already staged. */
export function createRecordedClip(
  database: Database,
  clip: Clip,
  keepFileOperations: readonly Operation[],
): Promise<Clip> {
  return insertVisitChild(
    database,
    clipsTable,
    { ...clip, status: 'recorded' },
    keepFileOperations,
  );
}

/** Saves a user's edit. The status becomes `done`, so the queue discards any pending result. */
export function saveClipText(database: Database, id: string, text: ClipText): Promise<void> {
  return updateClip(database, id, { ...text, status: 'done', errorCode: null });
}

/** Applies `changes` only if `predicate` holds for the row under the writer lock. */
export function updateClipIf(
  database: Database,
  id: string,
  predicate: (clip: Clip) => boolean,
  changes: Partial<Omit<Clip, 'id'>>,
): Promise<void> {
  return updateClip(database, id, (clip) => (predicate(clip) ? changes : {}));
}

export function updateClip(database: Database, id: string, changes: Changes<Clip>): Promise<void> {
  return updateEntity(database, clipsTable, id, changes);
}
