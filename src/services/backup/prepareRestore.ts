import { getBackupRecords } from '../../database/backupRecords';
import type { RestoreSummary } from '../../domain/backup/backup';
import { listAudioPaths } from '../../domain/backup/backupMedia';
import { countRecords } from '../../domain/backup/backupRecords';
import { planRestore, type RestorePlan, type RestoreSource } from '../../domain/backup/planRestore';
import { MEDIA_DIRECTORY } from '../../domain/media/mediaPaths';
import type { Services } from '../Services';
import { assertFreeSpace } from './assertFreeSpace';
import { sumByteCounts } from './chunkReader';
import type { BackupContent } from './readBackup';

/** Database bytes for each byte of JSON: rows with search keys, and their write-ahead log copy. */
const DATABASE_SIZE_FACTOR = 4;

export function summarizeRestore(
  { manifest, records }: BackupContent,
  { added, filePaths }: RestorePlan,
): RestoreSummary {
  return {
    createdAt: manifest.createdAt,
    includesAudio: manifest.includesAudio,
    shows: records.shows.map(({ id, name }) => ({ id, name })),
    added: {
      showCount: added.shows.length,
      visitCount: added.visits.length,
      photoCount: added.photos.length,
      audioFileCount: listAudioPaths(records).filter((path) => filePaths.has(path)).length,
      rowCount: countRecords(added),
      fileCount: filePaths.size,
    },
  };
}

/** Compares `content` with the stored rows and files, and checks that what is new fits on disk. */
export async function prepareRestore(
  { database, platform: { fileSystem } }: Pick<Services, 'database' | 'platform'>,
  { manifest, records, recordsByteCount, mediaEntries }: BackupContent,
) {
  const source: RestoreSource = {
    records,
    createdAt: manifest.createdAt,
    archivedPaths: new Set(mediaEntries.map(({ name }) => name)),
    storedPaths: new Set((await fileSystem.listFiles(MEDIA_DIRECTORY)).map(({ path }) => path)),
  };
  const plan = planRestore(await database.read(() => getBackupRecords(database, null)), source);
  const newEntries = mediaEntries.filter(({ name }) => plan.filePaths.has(name));
  const rowByteCount = countRecords(plan.added) > 0 ? recordsByteCount * DATABASE_SIZE_FACTOR : 0;
  const byteCount = sumByteCounts(newEntries) + rowByteCount;
  if (byteCount > 0) await assertFreeSpace(fileSystem, byteCount);
  return { source, plan, newEntries };
}
