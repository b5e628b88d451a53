import type { Clip } from '../clip/clip';
import type { Exhibitor } from '../exhibitor/exhibitor';
import { getPhraseKey } from '../phrase/phrase';
import type { Timestamp } from '../time/time';
import { createMediaFilter } from './backupMedia';
import { type BackupRecords, collectIds, selectAbsent } from './backupRecords';
import { mergeShowRecords } from './mergeShowRecords';
import { mergeVisitRecords } from './mergeVisitRecords';

export interface RestoreSource {
  readonly records: BackupRecords;
  readonly createdAt: Timestamp;
  readonly archivedPaths: ReadonlySet<string>;
  /** The media files that existed before the restore. */
  readonly storedPaths: ReadonlySet<string>;
}

export interface RestorePlan {
  readonly added: BackupRecords;
  /** The archived files that are absent, and that an added or stored row references. */
  readonly filePaths: ReadonlySet<string>;
  /** Stored exhibitors that gain a finished visit. */
  readonly visitedExhibitors: readonly Exhibitor[];
  /** Stored untranscribed clips that gain their audio. */
  readonly requeuedClips: readonly Clip[];
  readonly staleSummaryVisitIds: readonly string[];
}

function mergeGlobalRecords(stored: BackupRecords, archived: BackupRecords) {
  const phraseKeys = new Set(stored.phrases.map(getPhraseKey));
  const firstSortIndex = Math.max(0, ...stored.templates.map(({ sortIndex }) => sortIndex + 1));
  return {
    templates: selectAbsent(stored.templates, archived.templates).map((template) => ({
      ...template,
      sortIndex: firstSortIndex + template.sortIndex,
    })),
    phrases: selectAbsent(stored.phrases, archived.phrases).filter(
      (phrase) => !phraseKeys.has(getPhraseKey(phrase)),
    ),
    settings: selectAbsent(stored.settings, archived.settings),
  };
}

/** Lists the stored visits that gain speech, and the active visits that the restore finishes. */
function listStaleSummaryVisitIds(
  stored: BackupRecords,
  archived: BackupRecords,
  added: BackupRecords,
): string[] {
  const extendedIds = new Set([...added.clips, ...added.turns].map(({ visitId }) => visitId));
  const activeIds = collectIds(archived.visits.filter(({ status }) => status === 'active'));
  return [
    ...stored.visits.filter(({ id }) => extendedIds.has(id)),
    ...added.visits.filter(({ id, status }) => status === 'finished' && activeIds.has(id)),
  ].map(({ id }) => id);
}

/** Plans the additions to `stored`. Planning again after they are applied adds nothing. */
export function planRestore(
  stored: BackupRecords,
  { records, createdAt, archivedPaths, storedPaths }: RestoreSource,
): RestorePlan {
  const hasFile = (path: string) => archivedPaths.has(path) || storedPaths.has(path);
  const visitRecords = mergeVisitRecords(stored, records, createdAt, hasFile);
  const showMerge = mergeShowRecords(stored, records, visitRecords.visits);
  const added = { ...showMerge.added, ...visitRecords, ...mergeGlobalRecords(stored, records) };

  const mediaFilters = [createMediaFilter(stored), createMediaFilter(added)];
  const filePaths = new Set(
    [...archivedPaths].filter(
      (path) => !storedPaths.has(path) && mediaFilters.some((isReferenced) => isReferenced(path)),
    ),
  );
  return {
    added,
    filePaths,
    visitedExhibitors: showMerge.visitedExhibitors,
    requeuedClips: stored.clips
      .filter(
        (clip) => clip.status === 'failed' && !clip.transcript && filePaths.has(clip.audioPath),
      )
      .map((clip) => ({ ...clip, status: 'recorded', errorCode: null })),
    staleSummaryVisitIds: listStaleSummaryVisitIds(stored, records, added),
  };
}
