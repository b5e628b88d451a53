import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useObservableSelector, useServices } from '../../hooks';
import { IconButton } from '../../ui';
import { useClipPlayback, useIsAudioMissing } from '../clips';

export function TurnPlayButton({ id, audioPath }: { id: string; audioPath: string }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const { playClip, isRecording } = useClipPlayback({ id, audioPath });
  const isAudioMissing = useIsAudioMissing(audioPath);
  const isPlaying = useObservableSelector(
    playback.state,
    (state) => state?.clipId === id && state.isPlaying,
  );

  useEffect(
    () => () => {
      if (playback.state.value?.clipId === id) playback.stopPlayback();
    },
    [playback, id],
  );

  if (isAudioMissing) {
    return (
      <IconButton
        icon={VolumeOff}
        color="textSecondary"
        label={t('backup.missingAudio.title')}
        onPress={() => playClip()}
      />
    );
  }
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      color="accent"
      label={t(isPlaying ? 'clips.pause' : 'clips.play')}
      disabled={isRecording}
      onPress={() => (isPlaying ? playback.pausePlayback() : playClip())}
    />
  );
}
