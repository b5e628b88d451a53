import { useTranslation } from 'react-i18next';

import type { Clip } from '../../domain/clip/clip';
import { useObservableSelector, useServices } from '../../hooks';

/** Callers disable playback while `isRecording`: it would take the microphone's audio session. */
export function useClipPlayback(clip: Pick<Clip, 'id' | 'audioPath'>) {
  const { t } = useTranslation();
  const { platform, playback, recorder } = useServices();
  const isRecording = useObservableSelector(recorder.state, ({ status }) => status === 'recording');

  function playClip(startMs?: number) {
    playback.playClip(clip, startMs).catch((error: unknown) => {
      platform.logger.logError(`Failed to play clip ${clip.id}`, error);
      platform.toaster.showToast(t('clips.playbackFailed'), 'error');
    });
  }

  return { playClip, isRecording };
}
