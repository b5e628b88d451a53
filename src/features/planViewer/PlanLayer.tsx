import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Size, Viewport } from '../../domain/plan/viewport';

interface PlanLayerProps {
  planSize: Size;
  liveViewport: SharedValue<Viewport>;
  children: ReactNode;
}

/** Pans and zooms `children`, which are laid out in plan pixels. */
export function PlanLayer({ planSize: { width, height }, liveViewport, children }: PlanLayerProps) {
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveViewport.get();
    // A view scales around its centre, and a viewport around the plan's top-left corner.
    const originShift = (scale - 1) / 2;
    return {
      transform: [
        { translateX: x + width * originShift },
        { translateY: y + height * originShift },
        { scale },
      ],
    };
  });
  return (
    <Animated.View testID="plan-layer" style={[styles.layer, { width, height }, transformStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, top: 0 } });
