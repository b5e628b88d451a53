import { getActiveVisit } from '../database/visits';
import type { Services } from './Services';

/** Deletes the exhibitor with its visits and their files, after closing any open audio file. */
export async function deleteExhibitor(
  services: Pick<Services, 'database' | 'mediaStore' | 'playback' | 'recorder'>,
  exhibitorId: string,
): Promise<void> {
  const activeVisit = await getActiveVisit(services.database);
  if (activeVisit?.exhibitorId === exhibitorId) await services.recorder.stopRecording();
  services.playback.stopPlayback();
  await services.mediaStore.deleteExhibitor(exhibitorId);
}
