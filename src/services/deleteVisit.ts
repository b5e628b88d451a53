import type { Services } from './Services';
import { stopVisitRecording } from './stopVisitRecording';

/** Deletes the visit with its clips, photos and files, after closing any open audio file. */
export async function deleteVisit(
  services: Pick<Services, 'mediaStore' | 'playback' | 'recorder'>,
  visitId: string,
): Promise<void> {
  await stopVisitRecording(services, visitId);
  services.playback.stopPlayback();
  await services.mediaStore.deleteVisit(visitId);
}
