import { generateId } from '../../database/generateId';
import { attachInterpreterTurn, saveInterpreterTurn } from '../../database/interpreterTurns';
import type { TurnContent } from '../../domain/interpreter/interpreterTurn';
import { getTemporaryPath, getTurnAudioPath } from '../../domain/media/mediaPaths';
import { refreshSummary } from '../refreshSummary';
import type { Services } from '../Services';
import { saveTurnAsClip } from './saveTurnAsClip';

/** Persists the turns of one conversation. Audio stays temporary until its turn is attached. */
export interface TurnStore {
  getRecordingPath(turnId: string): string;
  saveTurn(content: TurnContent): Promise<void>;
  /** Attaches the turns saved so far, and every later one. */
  attachTurns(visitId: string): Promise<void>;
  /** Registers a recording that awaits its transcription, until markTranscribed. */
  markUntranscribed(turn: TurnContent): void;
  markTranscribed(turnId: string): void;
  /** Deletes the temporary audio. An attached visit keeps untranscribed recordings as clips. */
  releaseRecordings(): Promise<void>;
}

export function createTurnStore(
  dependencies: Pick<
    Services,
    'database' | 'platform' | 'i18n' | 'mediaStore' | 'transcriptionQueue'
  >,
  initialVisitId: string | null,
): TurnStore {
  const { database, mediaStore } = dependencies;
  const { fileSystem } = dependencies.platform;
  const recordingDirectory = getTemporaryPath(`conversation-${generateId()}`);
  const unattachedTurnIds = new Set<string>();
  const untranscribedTurnsById = new Map<string, TurnContent>();
  let attachedVisitId = initialVisitId;

  function getRecordingPath(turnId: string): string {
    return `${recordingDirectory}/${turnId}.wav`;
  }

  async function attachTurn(turnId: string, visitId: string): Promise<void> {
    const recordingPath = getRecordingPath(turnId);
    if (!(await fileSystem.fileExists(recordingPath))) {
      return attachInterpreterTurn(database, turnId, { visitId, audioPath: null });
    }
    const audioPath = getTurnAudioPath(visitId, turnId);
    return mediaStore.stageFiles([audioPath], async (keepFileOperations) => {
      await fileSystem.writeFile(audioPath, await fileSystem.readFile(recordingPath));
      await attachInterpreterTurn(database, turnId, { visitId, audioPath }, keepFileOperations);
    });
  }

  return {
    getRecordingPath,
    async saveTurn(content) {
      const { id, visitId } = await saveInterpreterTurn(database, content);
      if (visitId === null) {
        if (attachedVisitId === null) unattachedTurnIds.add(id);
        else await attachTurn(id, attachedVisitId);
      }
      // The user can finish the visit while its last turn is being transcribed.
      if (attachedVisitId !== null) await refreshSummary(dependencies, attachedVisitId);
    },
    async attachTurns(visitId) {
      for (const turnId of unattachedTurnIds) {
        await attachTurn(turnId, visitId);
        unattachedTurnIds.delete(turnId);
      }
      attachedVisitId = visitId;
      await refreshSummary(dependencies, visitId);
    },
    markUntranscribed: (turn) => untranscribedTurnsById.set(turn.id, turn),
    markTranscribed: (turnId) => untranscribedTurnsById.delete(turnId),
    async releaseRecordings() {
      if (attachedVisitId !== null) {
        for (const turn of untranscribedTurnsById.values()) {
          await saveTurnAsClip(dependencies, attachedVisitId, turn, getRecordingPath(turn.id));
        }
      }
      await fileSystem.deletePath(recordingDirectory);
    },
  };
}
