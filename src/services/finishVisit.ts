import { saveFinishedVisit } from '../database/visitSummaries';
import { createDeviceSummary } from './createDeviceSummary';
import type { Services } from './Services';

/**
 * Saves any clip being recorded, then finishes the visit with a summary of the transcripts that
 * exist. It does not wait for the transcription queue; refreshSummary adds later transcripts.
 */
export async function finishVisit(
  services: Pick<Services, 'database' | 'platform' | 'i18n' | 'recorder'>,
  visitId: string,
): Promise<void> {
  const { database, platform, recorder } = services;
  await recorder.stopRecording();
  await saveFinishedVisit(database, visitId, platform.clock.getTimestamp(), (record) =>
    createDeviceSummary(services, record),
  );
}
