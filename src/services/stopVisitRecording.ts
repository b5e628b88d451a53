import type { Services } from './Services';

/** Saves the clip in progress, or clears the interruption, only if it belongs to `visitId`. */
export async function stopVisitRecording(
  { recorder }: Pick<Services, 'recorder'>,
  visitId: string,
): Promise<void> {
  const state = recorder.state.value;
  if (state.status !== 'idle' && state.request.visitId === visitId) await recorder.stopRecording();
}
