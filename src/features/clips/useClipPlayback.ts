import { useTranslation } from 'react-i18next';

import type { Clip } from '../../domain/clip/clip';
import { useObservableSelector, useServices } from '../../hooks';

/** Callers disable playback while `isRecording`: it would take the microphone's audio session. */
export function useClipPlayback(clip: Pick<Clip, 'id' | 'audioPath'>) {
  const { t } = useTranslation();
  const { platform, playback, recorder } = useServices();
  const isRecording = useObservableSelector(recorder.state, ({ status }) => status === 'recording');

  async function startPlayback(startMs?: number) {
    if (await platform.fileSystem.fileExists(clip.audioPath))
      await playback.playClip(clip, startMs);
    else platform.toaster.showToast(t('backup.missingAudio.title'), 'neutral');
  }

  function playClip(startMs?: number) {
    startPlayback(startMs).catch((error: unknown) => {
      platform.logger.logError(`Failed to play clip ${clip.id}`, error);
      platform.toaster.showToast(t('clips.playbackFailed'), 'error');
    });
  }

  return { playClip, isRecording };
}
