import type { Services } from './Services';

/** Deletes the visit with its clips, photos and files, after closing any open audio file. */
export async function deleteVisit(
  { mediaStore, playback, recorder }: Pick<Services, 'mediaStore' | 'playback' | 'recorder'>,
  visitId: string,
): Promise<void> {
  const state = recorder.state.value;
  if (state.status !== 'idle' && state.request.visitId === visitId) await recorder.stopRecording();
  playback.stopPlayback();
  await mediaStore.deleteVisit(visitId);
}
