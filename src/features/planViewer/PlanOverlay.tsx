import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { filterByRegion, type PlanMarker } from '../../domain/plan/markers';
import {
  clampNumber,
  getCenter,
  getVisibleRegion,
  type PlanLayout,
  type Point,
  type Viewport,
} from '../../domain/plan/viewport';
import { useTheme } from '../../ui';

/** Points drawn beyond each edge of the view, which a drag reveals. */
const OVERSCAN = 160;
const MIN_DOT_DIAMETER = 2;
const MAX_DOT_DIAMETER = 7;
const DOT_SPACING_FRACTION = 0.25;
/** The overlay fades while a pinch scales it by these factors, so its dots never look resized. */
const FADE_SCALE_RATIOS = [0.4, 0.7, 1.5, 2.2];
const FADE_OPACITIES = [0, 1, 1, 0];
/** In drawing order. A plain dot is translucent, because it lies on the printed booth code. */
const DOT_LAYERS = [
  { status: 'default', color: 'accentFill', sizeRatio: 1, opacity: 0.5 },
  { status: 'visited', color: 'success', sizeRatio: 1.4, opacity: 1 },
  { status: 'target', color: 'textOnTarget', sizeRatio: 1.8, opacity: 1 },
  { status: 'target', color: 'target', sizeRatio: 1.3, opacity: 1 },
] as const;

interface PlanOverlayProps {
  dots: readonly PlanMarker[];
  path: readonly Point[];
  layout: PlanLayout;
  committedViewport: Viewport;
  liveViewport: SharedValue<Viewport>;
}

/**
 * Draws the walking path and any number of dots with a fixed number of views. An Svg is backed by
 * a bitmap of its own size, so it covers the view and OVERSCAN, not the plan.
 */
export function PlanOverlay({
  dots,
  path,
  layout: { planSize, viewSize },
  committedViewport,
  liveViewport,
}: PlanOverlayProps) {
  const { colors } = useTheme();
  const { scale } = committedViewport;
  const fadeStyle = useAnimatedStyle(() => {
    const scaleRatio = liveViewport.get().scale / scale;
    return { opacity: interpolate(scaleRatio, FADE_SCALE_RATIOS, FADE_OPACITIES, 'clamp') };
  });

  const region = getVisibleRegion(committedViewport, viewSize, OVERSCAN);
  const center = getCenter(region);
  const width = viewSize.width + 2 * OVERSCAN;
  const height = viewSize.height + 2 * OVERSCAN;
  const frameStyle = {
    left: center.x - width / 2,
    top: center.y - height / 2,
    width,
    height,
    transform: [{ scale: 1 / scale }],
  };

  const visibleDots = filterByRegion(dots, region);
  const meanSpacing = Math.sqrt((planSize.width * planSize.height) / dots.length) * scale;
  const diameter = clampNumber(
    meanSpacing * DOT_SPACING_FRACTION,
    MIN_DOT_DIAMETER,
    MAX_DOT_DIAMETER,
  );
  const formatPoint = ({ x, y }: Point) =>
    `${((x - region.x) * scale).toFixed(1)} ${((y - region.y) * scale).toFixed(1)}`;

  return (
    <Animated.View aria-hidden style={[styles.overlay, frameStyle, fadeStyle]}>
      <Svg width={width} height={height} fill="none" strokeLinecap="round" strokeLinejoin="round">
        {DOT_LAYERS.map(({ status, color, sizeRatio, opacity }) => {
          // A very short segment with round caps is a dot of the stroke's width.
          const pathData = visibleDots
            .filter((dot) => dot.status === status)
            .map((dot) => `M${formatPoint(dot.position)}h0.01`)
            .join('');
          return pathData ? (
            <Path
              key={color}
              d={pathData}
              stroke={colors[color]}
              strokeOpacity={opacity}
              strokeWidth={diameter * sizeRatio}
            />
          ) : null;
        })}
        {path.length > 1 && (
          <Path
            d={`M${path.map(formatPoint).join('L')}`}
            stroke={colors.accentFill}
            strokeWidth={2.5}
            strokeDasharray={[3, 6]}
          />
        )}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', pointerEvents: 'none' } });
