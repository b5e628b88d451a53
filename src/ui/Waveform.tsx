import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { ColorName } from './tokens';
import { useTheme } from './useTheme';
import { getLatestLevels, resampleLevels } from './waveformBars';

const BAR_WIDTH = 3;
const BAR_PITCH = 5;

interface WaveformProps extends Pick<ViewProps, 'style'> {
  /** Peak levels in [0, 1], oldest first. */
  levels: readonly number[];
  /** The played fraction in [0, 1], drawn in the accent colour. */
  progress?: number;
  /** Draws only the latest levels, one per bar, instead of fitting all of them to the width. */
  isLive?: boolean;
  height?: number;
  color?: ColorName;
}

export function Waveform({
  levels,
  progress = 0,
  isLive,
  height = 28,
  color = 'borderStrong',
  style,
}: WaveformProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barCount = Math.floor(width / BAR_PITCH);
  const barLevels = isLive ? getLatestLevels(levels, barCount) : resampleLevels(levels, barCount);
  const barPaths = barLevels.map((level, index) => {
    const barLength = Math.max(level * (height - BAR_WIDTH), 1);
    return `M${(index + 0.5) * BAR_PITCH} ${(height - barLength) / 2}v${barLength}`;
  });
  const playedBarCount = Math.round(progress * barCount);

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { height }, style]}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G strokeWidth={BAR_WIDTH} strokeLinecap="round">
          <Path d={barPaths.slice(0, playedBarCount).join('')} stroke={colors.accent} />
          <Path d={barPaths.slice(playedBarCount).join('')} stroke={colors[color]} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: '100%', flexShrink: 1 } });
