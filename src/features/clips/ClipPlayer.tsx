import { StyleSheet, View } from 'react-native';

import type { Clip } from '../../domain/clip/clip';
import { useObservableSelector, useServices } from '../../hooks';
import { formatDuration } from '../../i18n';
import { spacing, Text } from '../../ui';
import { PlayPauseButton } from './PlayPauseButton';
import { SeekBar } from './SeekBar';
import { useClipPlayback } from './useClipPlayback';

export function ClipPlayer({ clip }: { clip: Clip }) {
  const { playback } = useServices();
  const { playClip, isRecording } = useClipPlayback(clip);
  const positionMs = useObservableSelector(playback.state, (state) =>
    state?.clipId === clip.id ? state.positionMs : null,
  );

  return (
    <View style={styles.player}>
      <PlayPauseButton clip={clip} />
      <SeekBar
        clip={clip}
        positionMs={positionMs ?? 0}
        isDisabled={isRecording}
        onSeek={playClip}
      />
      <Text variant="footnote" weight="semibold" color="textSecondary" isTabular>
        {formatDuration(positionMs ?? clip.durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
