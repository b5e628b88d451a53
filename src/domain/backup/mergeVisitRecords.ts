import type { Clip } from '../clip/clip';
import { type FollowUp, isUserOwned } from '../followUp/followUp';
import type { Term } from '../terms/visitTerm';
import type { Timestamp } from '../time/time';
import type { Visit } from '../visit/visit';
import type { Contact } from '../visit/visitContact';
import { type BackupRecords, collectIds, selectAbsent } from './backupRecords';

/** Keeps at most one visit active, and starts no cloud summary request. */
function mergeVisits(
  stored: BackupRecords,
  archived: BackupRecords,
  createdAt: Timestamp,
): Visit[] {
  const absentVisits = selectAbsent(stored.visits, archived.visits);
  const activeVisit = [...stored.visits, ...absentVisits].find(({ status }) => status === 'active');
  return absentVisits.map((archivedVisit) => {
    const visit = { ...archivedVisit, isCloudSummaryPending: false };
    if (visit.status === 'finished' || visit.id === activeVisit?.id) return visit;
    return { ...visit, status: 'finished', finishedAt: Math.max(createdAt, visit.startedAt) };
  });
}

/** A clip with neither audio nor a transcript is `failed`, so the transcription queue skips it. */
function mergeClips(
  stored: BackupRecords,
  archived: BackupRecords,
  hasFile: (path: string) => boolean,
): Clip[] {
  return selectAbsent(stored.clips, archived.clips).flatMap((clip): Clip[] => {
    if (hasFile(clip.audioPath) || clip.status === 'done' || clip.transcript !== '') return [clip];
    // finalizeClips would delete an unfinalized clip that has no audio.
    return clip.status === 'recording' ? [] : [{ ...clip, status: 'failed', errorCode: 'failed' }];
  });
}

/** Skips a suggestion for a card that was also read on this phone. */
function mergeContacts(stored: BackupRecords, archived: BackupRecords): Contact[] {
  const storedPhotoIds = new Set(stored.contacts.map(({ photoId }) => photoId));
  return selectAbsent(stored.contacts, archived.contacts).filter(
    ({ isConfirmed, photoId }) => isConfirmed || photoId === null || !storedPhotoIds.has(photoId),
  );
}

/**
 * In a stored visit, an absent generated item was dismissed, regenerated or outdated by a corrected
 * transcript. It is added only when the visit lacks its source key and `isRestorable` accepts it.
 */
function mergeGeneratedItems<Item extends Term | FollowUp>(
  storedVisits: readonly Visit[],
  storedItems: readonly Item[],
  archivedItems: readonly Item[],
  isRestorable: (item: Item) => boolean,
): Item[] {
  const sourceKeysByVisitId = new Map(
    storedVisits.map((visit) => [visit.id, new Set<string | null>(visit.dismissedSourceKeys)]),
  );
  for (const { visitId, sourceKey } of storedItems)
    sourceKeysByVisitId.get(visitId)?.add(sourceKey);
  return selectAbsent(storedItems, archivedItems).filter((item) => {
    const sourceKeys = sourceKeysByVisitId.get(item.visitId);
    if (!sourceKeys || item.sourceKey === null) return true;
    return !sourceKeys.has(item.sourceKey) && isRestorable(item);
  });
}

/** Returns the absent visits and visit contents. `hasFile` describes the state after the restore. */
export function mergeVisitRecords(
  stored: BackupRecords,
  archived: BackupRecords,
  createdAt: Timestamp,
  hasFile: (path: string) => boolean,
) {
  const clips = mergeClips(stored, archived, hasFile);
  const turns = selectAbsent(stored.turns, archived.turns);
  const addedSourceIds = collectIds([...clips, ...turns]);
  return {
    visits: mergeVisits(stored, archived, createdAt),
    clips,
    turns,
    photos: selectAbsent(stored.photos, archived.photos),
    contacts: mergeContacts(stored, archived),
    followUps: mergeGeneratedItems(
      stored.visits,
      stored.followUps,
      archived.followUps,
      isUserOwned,
    ),
    terms: mergeGeneratedItems(
      stored.visits,
      stored.terms,
      archived.terms,
      ({ isEdited, evidence }) =>
        isEdited || (evidence !== null && addedSourceIds.has(evidence.sourceId)),
    ),
  };
}
