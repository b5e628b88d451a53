import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getScaleRange, type Size } from '../../domain/plan/viewport';
import { createDoubleTapGesture } from './createTapGesture';
import { PlanLayer } from './PlanLayer';
import { useCamera } from './useCamera';
import { usePanZoomGesture } from './usePanZoomGesture';

interface ZoomableViewProps {
  contentSize: Size;
  /** Must be stable. */
  viewSize: Size;
  /** Must be stable. Receives false also when the view unmounts while zoomed. */
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Fits `children` and zooms them like a plan. Pans only while zoomed, so a parent can scroll. */
export function ZoomableView({
  contentSize: { width, height },
  viewSize,
  onZoomChange,
  children,
}: ZoomableViewProps) {
  const layout = useMemo(
    () => ({ planSize: { width, height }, viewSize, insets: { top: 0, bottom: 0 } }),
    [width, height, viewSize],
  );
  const { camera, committedViewport } = useCamera(layout, undefined);
  const isZoomed = committedViewport.scale > getScaleRange(layout).minScale;
  const panZoomGesture = usePanZoomGesture(camera, layout, isZoomed);

  useEffect(() => {
    if (!isZoomed) return undefined;
    onZoomChange(true);
    return () => onZoomChange(false);
  }, [isZoomed, onZoomChange]);

  return (
    <GestureDetector
      gesture={Gesture.Race(panZoomGesture, createDoubleTapGesture(camera, layout))}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={styles.view}>
        <PlanLayer planSize={layout.planSize} liveViewport={camera.liveViewport}>
          {children}
        </PlanLayer>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, overflow: 'hidden' } });
