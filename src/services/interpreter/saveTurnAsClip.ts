import { buildEmptyClip, createRecordedClip } from '../../database/clips';
import type { TurnContent } from '../../domain/interpreter/interpreterTurn';
import { getInterfaceLanguage } from '../../i18n';
import type { Services } from '../Services';
import { finalizeWavFile } from '../wavFile';

/** Adds the turn's audio at `recordingPath` to the visit as a clip, for the queue to transcribe. */
export async function saveTurnAsClip(
  services: Pick<Services, 'database' | 'platform' | 'i18n' | 'mediaStore' | 'transcriptionQueue'>,
  visitId: string,
  turn: TurnContent,
  recordingPath: string,
): Promise<void> {
  const { fileSystem } = services.platform;
  const audio = finalizeWavFile(fileSystem, recordingPath);
  const clip = buildEmptyClip({
    visitId,
    question: null,
    kind: turn.side === 'me' ? 'memo' : 'answer',
    sourceLanguage: turn.sourceLanguage,
    targetLanguage: getInterfaceLanguage(services.i18n),
    recordedAt: turn.spokenAt,
  });
  await services.mediaStore.stageFiles([clip.audioPath], async (keepFileOperations) => {
    await fileSystem.writeFile(clip.audioPath, await fileSystem.readFile(recordingPath));
    await createRecordedClip(services.database, { ...clip, ...audio }, keepFileOperations);
  });
  void services.transcriptionQueue.processPendingClips();
}
