import { getActiveVisit } from '../database/visits';
import type { Services } from './Services';

/** Deletes the show's rows and files, after closing any audio file that it has open. */
export async function deleteShow(
  {
    database,
    mediaStore,
    playback,
    recorder,
  }: Pick<Services, 'database' | 'mediaStore' | 'playback' | 'recorder'>,
  showId: string,
): Promise<void> {
  const activeVisit = await getActiveVisit(database);
  if (activeVisit?.showId === showId) await recorder.stopRecording();
  playback.stopPlayback();
  await mediaStore.deleteShow(showId);
}
