import { commitRestore } from '../../database/backupRestore';
import { getPendingDeletions } from '../../database/pendingDeletions';
import type { RestoreSummary } from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/BackupError';
import type { RestorePlan } from '../../domain/backup/planRestore';
import { getVisitDirectory } from '../../domain/media/mediaPaths';
import type { ParseOptions } from '../../domain/pack/pack';
import { scaleProgress } from '../../domain/pack/scaleProgress';
import type { ExternalFile, FileSystem, ReadableFileHandle } from '../../platform/FileSystem';
import { applyInterfaceLanguage } from '../interfaceLanguage';
import { refreshSummary } from '../refreshSummary';
import type { Services } from '../Services';
import { createChunkReader, sumByteCounts } from './chunkReader';
import { isBackupFile } from './isBackupFile';
import { prepareRestore, summarizeRestore } from './prepareRestore';
import { type BackupContent, readBackup } from './readBackup';
import { extractEntry, type ZipEntry } from './readZip';

const MEDIA_PROGRESS_FRACTION = 0.9;

type RestoreServices = Pick<
  Services,
  'database' | 'i18n' | 'mediaStore' | 'platform' | 'transcriptionQueue'
>;

async function runWithBackup(
  fileSystem: FileSystem,
  file: ExternalFile,
  processBackup: (content: BackupContent, archive: ReadableFileHandle) => Promise<RestorePlan>,
): Promise<RestoreSummary> {
  if (!(await isBackupFile(fileSystem, file))) {
    throw new BackupError('notABackup', 'The file does not start with a backup manifest entry');
  }
  const archive = await fileSystem.openExternalFile(file.uri);
  try {
    const content = await readBackup(archive);
    return summarizeRestore(content, await processBackup(content, archive));
  } finally {
    archive.close();
  }
}

/** A restore reuses paths, so the retry of an earlier failed deletion would delete restored files. */
async function completePendingDeletions(
  { database, mediaStore }: RestoreServices,
  { records, mediaEntries }: BackupContent,
): Promise<void> {
  await mediaStore.processPendingDeletions();
  const restoredPaths = [
    ...mediaEntries.map(({ name }) => name),
    ...records.visits.map(({ id }) => getVisitDirectory(id)),
  ];
  for (const { path } of await getPendingDeletions(database)) {
    if (restoredPaths.some((restoredPath) => `${restoredPath}/`.startsWith(`${path}/`))) {
      throw new Error(`Cannot restore while the deletion of ${path} is pending`);
    }
  }
}

async function extractMedia(
  fileSystem: FileSystem,
  archive: ReadableFileHandle,
  entries: readonly ZipEntry[],
  options: ParseOptions,
): Promise<void> {
  const readChunks = createChunkReader(sumByteCounts(entries), options);
  for (const entry of entries) {
    const output = fileSystem.openFile(entry.name);
    try {
      await extractEntry(archive, entry, readChunks, (chunk, offset) =>
        output.writeBytes(offset, chunk),
      );
    } finally {
      output.close();
    }
  }
}

/** Never rejects, because the restore has already committed. */
async function refreshDerivedState(services: RestoreServices, plan: RestorePlan): Promise<void> {
  void services.transcriptionQueue.processPendingClips();
  try {
    const [settings] = plan.added.settings;
    if (settings) await applyInterfaceLanguage(services, settings.interfaceLanguage);
    for (const visitId of plan.staleSummaryVisitIds) await refreshSummary(services, visitId);
  } catch (error) {
    services.platform.logger.logError('Failed to refresh derived state after a restore', error);
  }
}

/** Returns what restoreBackup would add. It writes nothing, and verifies no media checksum. */
export function inspectBackup(
  services: Pick<Services, 'database' | 'platform'>,
  file: ExternalFile,
): Promise<RestoreSummary> {
  return runWithBackup(
    services.platform.fileSystem,
    file,
    async (content) => (await prepareRestore(services, content)).plan,
  );
}

/**
 * Stages the media files that are absent, then commits the absent rows in one batch. A refusal,
 * failure or abort leaves nothing; after a process kill, the next launch deletes the staged files.
 * A completed restore deletes the app's temporary copy of `file`.
 */
export async function restoreBackup(
  services: RestoreServices,
  file: ExternalFile,
  options: ParseOptions = {},
): Promise<RestoreSummary> {
  const { database, mediaStore, platform } = services;
  const mediaOptions = scaleProgress(options, 0, MEDIA_PROGRESS_FRACTION);
  const commitOptions = scaleProgress(options, MEDIA_PROGRESS_FRACTION, 1);

  const summary = await runWithBackup(platform.fileSystem, file, async (content, archive) => {
    await completePendingDeletions(services, content);
    const { source, plan, newEntries } = await prepareRestore(services, content);
    const committedPlan = await mediaStore.stageFiles(
      [...plan.filePaths],
      async (keepFileOperations) => {
        await extractMedia(platform.fileSystem, archive, newEntries, mediaOptions);
        return commitRestore(
          database,
          { source, stagedPlan: plan, keepFileOperations },
          commitOptions,
        );
      },
    );
    await refreshDerivedState(services, committedPlan);
    return committedPlan;
  });
  await platform.fileSystem.deleteExternalCopy(file.uri).catch((error: unknown) => {
    platform.logger.logError('Failed to delete the copy of a restored archive', error);
  });
  return summary;
}
