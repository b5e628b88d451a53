import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, TRANSITION_DURATION_MS } from './tokens';
import { useTheme } from './useTheme';

const VARIANTS = {
  default: { foreground: 'accent', background: 'border' },
  inverse: { foreground: 'target', background: 'trackOnInverse' },
} as const;

interface ProgressBarProps extends Pick<ViewProps, 'style'> {
  /** The completed fraction, clamped to [0, 1]. */
  progress: number;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function ProgressBar({ progress, label, variant = 'default', style }: ProgressBarProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors[background] }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[foreground] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
});
