import { useFocusEffect } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Clip } from '../../domain/clip/clip';
import { useObservableSelector, useServices } from '../../hooks';
import { formatDuration } from '../../i18n';
import { IconButton, spacing, Text } from '../../ui';
import { SeekBar } from './SeekBar';
import { useClipPlayback } from './useClipPlayback';

export function ClipPlayer({ clip }: { clip: Clip }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const { playClip, isRecording } = useClipPlayback(clip);
  const clipPlayback = useObservableSelector(playback.state, (state) =>
    state?.clipId === clip.id ? state : null,
  );
  const isPlaying = clipPlayback?.isPlaying ?? false;

  useFocusEffect(
    useCallback(() => {
      return () => {
        if (playback.state.value?.clipId === clip.id) playback.stopPlayback();
      };
    }, [playback, clip.id]),
  );

  return (
    <View style={styles.player}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'clips.pause' : 'clips.play')}
        variant="secondary"
        isIconFilled
        disabled={isRecording}
        onPress={() => (isPlaying ? playback.pausePlayback() : playClip())}
      />
      <SeekBar
        clip={clip}
        positionMs={clipPlayback?.positionMs ?? 0}
        isDisabled={isRecording}
        onSeek={playClip}
      />
      <Text variant="footnote" weight="semibold" color="textSecondary" isTabular>
        {formatDuration(clipPlayback?.positionMs ?? clip.durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
