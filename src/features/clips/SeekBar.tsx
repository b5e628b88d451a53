import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Clip } from '../../domain/clip/clip';
import { MS_PER_SECOND } from '../../domain/time/time';
import { formatDuration } from '../../i18n';
import { MIN_TOUCH_SIZE, Waveform } from '../../ui';

const SEEK_STEP_MS = 5 * MS_PER_SECOND;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  clip: Pick<Clip, 'waveform' | 'durationMs'>;
  positionMs: number;
  isDisabled: boolean;
  onSeek: (positionMs: number) => void;
}

/** The clip's waveform. A tap seeks to the position under the finger. */
export function SeekBar({
  clip: { waveform, durationMs },
  positionMs,
  isDisabled,
  onSeek,
}: SeekBarProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);

  function seekTo(targetMs: number) {
    if (!isDisabled) onSeek(Math.round(Math.min(Math.max(targetMs, 0), durationMs)));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('clips.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs)}
      aria-valuenow={Math.round(positionMs)}
      aria-valuetext={formatDuration(positionMs)}
      aria-disabled={isDisabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        seekTo(positionMs + (nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => width > 0}
      onResponderRelease={({ nativeEvent }) => seekTo((nativeEvent.locationX / width) * durationMs)}
      style={styles.bar}
    >
      <Waveform levels={waveform} progress={positionMs / Math.max(durationMs, 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'box-only' },
});
