import { getClipsByStatus, updateClip } from '../database/clips';
import type { Services } from './Services';
import { finalizeWavFile } from './wavFile';

/**
 * Queues every `recording` clip, or deletes it when its file holds no audio. No capture may be
 * running. Returns the ids of the clips that failed, which keep their status for a later call.
 */
export async function finalizeClips({
  database,
  platform,
  mediaStore,
  transcriptionQueue,
}: Pick<Services, 'database' | 'platform' | 'mediaStore' | 'transcriptionQueue'>): Promise<
  string[]
> {
  const failedClipIds: string[] = [];
  for (const clip of await getClipsByStatus(database, 'recording')) {
    try {
      const audio = finalizeWavFile(platform.fileSystem, clip.audioPath);
      if (audio) {
        await updateClip(database, clip.id, { ...audio, status: 'recorded' });
        void transcriptionQueue.processPendingClips();
      } else {
        await mediaStore.deleteClip(clip.id);
      }
    } catch (error) {
      platform.logger.logError(`Failed to finalize clip ${clip.id}`, error);
      failedClipIds.push(clip.id);
    }
  }
  return failedClipIds;
}
