import { defer, first, firstValueFrom, repeat } from 'rxjs';

import type { Clip } from '../domain/clip/clip';
import type { ModelStatus } from '../domain/language/modelStatus';
import { MS_PER_SECOND } from '../domain/time/time';
import type { Services } from './Services';

const POLL_INTERVAL_MS = MS_PER_SECOND;

/** Resolves with false when the model is still missing after the download has ended. */
export async function installModel(
  getStatus: () => Promise<ModelStatus>,
  downloadModel: () => Promise<void>,
): Promise<boolean> {
  if ((await getStatus()) === 'missing') await downloadModel();
  const finalStatus = await firstValueFrom(
    defer(getStatus).pipe(
      repeat({ delay: POLL_INTERVAL_MS }),
      first((status) => status !== 'downloading'),
    ),
  );
  return finalStatus !== 'missing';
}

/** Installs the speech and translation models that `clip` needs, then resumes the queue. */
export async function downloadClipModels(
  { platform, transcriptionQueue }: Pick<Services, 'platform' | 'transcriptionQueue'>,
  { sourceLanguage, targetLanguage }: Pick<Clip, 'sourceLanguage' | 'targetLanguage'>,
): Promise<'installed' | 'offline' | 'failed'> {
  const { network, transcriber, translator, logger } = platform;
  if (!(await network.isOnline())) return 'offline';

  try {
    const hasSpeechModel = await installModel(
      () => transcriber.getModelStatus(sourceLanguage),
      () => transcriber.downloadModel(sourceLanguage),
    );
    const hasTranslationModel =
      sourceLanguage === targetLanguage ||
      (await installModel(
        () => translator.getModelStatus(sourceLanguage, targetLanguage),
        () => translator.downloadModel(sourceLanguage, targetLanguage),
      ));
    return hasSpeechModel && hasTranslationModel ? 'installed' : 'failed';
  } catch (error) {
    logger.logError(`Failed to download models for ${sourceLanguage}-${targetLanguage}`, error);
    return 'failed';
  } finally {
    await transcriptionQueue.resumeBlockedClips();
  }
}
