import { useFocusEffect } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Clip } from '../../domain/clip/clip';
import { useObservableSelector, useServices } from '../../hooks';
import { IconButton } from '../../ui';
import { useClipPlayback } from './useClipPlayback';

/** Playback of `clip` stops when the button unmounts or its screen loses focus. */
export function PlayPauseButton({ clip }: { clip: Pick<Clip, 'id' | 'audioPath'> }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const { playClip, isRecording } = useClipPlayback(clip);
  const isPlaying = useObservableSelector(
    playback.state,
    (state) => state?.clipId === clip.id && state.isPlaying,
  );

  useFocusEffect(
    useCallback(() => {
      return () => {
        if (playback.state.value?.clipId === clip.id) playback.stopPlayback();
      };
    }, [playback, clip.id]),
  );

  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'clips.pause' : 'clips.play')}
      variant="secondary"
      isIconFilled
      disabled={isRecording}
      onPress={() => (isPlaying ? playback.pausePlayback() : playClip())}
    />
  );
}
