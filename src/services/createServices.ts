import { truncateWriteAheadLog } from '../database/pragmas';
import { getSettings } from '../database/settings';
import { selectInterfaceLanguage } from '../domain/language/language';
import { createI18n } from '../i18n';
import type { Platform } from '../platform/Platform';
import { createCloudSummary } from './cloudSummary';
import { createInterpreter } from './interpreter/interpreter';
import { createLanguageModels } from './languageModels';
import { createMediaStore } from './mediaStore';
import { type CreateDatabaseAdapter, openDatabase } from './openDatabase';
import { createPlayback } from './playback';
import { watchBusinessCards } from './readBusinessCards';
import { createRecorder } from './recorder';
import type { Services } from './Services';
import { createTranscriptionQueue } from './transcriptionQueue';

interface ServiceDependencies {
  readonly platform: Platform;
  readonly createDatabaseAdapter: CreateDatabaseAdapter;
}

/** Opens the database, builds the services and resumes work that the last run left unfinished. */
export async function createServices({
  platform,
  createDatabaseAdapter,
}: ServiceDependencies): Promise<Services> {
  const database = await openDatabase(platform, createDatabaseAdapter);
  const { interfaceLanguage } = await getSettings(database);
  const i18n = createI18n(
    interfaceLanguage ?? selectInterfaceLanguage(platform.device.getLanguageTags()),
  );

  const cloudSummary = createCloudSummary({ database, platform, i18n });
  const mediaStore = createMediaStore({ database, platform });
  const playback = createPlayback({ platform });
  const transcriptionQueue = createTranscriptionQueue({ database, platform, i18n });
  const languageModels = createLanguageModels({ platform, transcriptionQueue });
  const recorder = createRecorder({ database, platform, mediaStore, playback, transcriptionQueue });

  await mediaStore.clearTemporaryFiles();
  await mediaStore.processPendingDeletions();
  // Completes an interrupted deleteAllData. A failure on a full disk must not prevent the launch.
  await truncateWriteAheadLog(database).catch((error: unknown) =>
    platform.logger.logError('Failed to truncate the write-ahead log', error),
  );
  await recorder.recoverClips();
  await transcriptionQueue.startQueue();
  cloudSummary.watchPendingRequests();
  watchBusinessCards({ database, platform });

  const services = {
    database,
    platform,
    i18n,
    cloudSummary,
    languageModels,
    mediaStore,
    playback,
    recorder,
    transcriptionQueue,
  };
  return { ...services, interpreter: createInterpreter(services) };
}
