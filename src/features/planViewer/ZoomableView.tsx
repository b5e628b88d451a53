import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getScaleRange, type Size } from '../../domain/plan/viewport';
import { createDoubleTapGesture } from './createTapGesture';
import { PlanLayer } from './PlanLayer';
import { useCamera } from './useCamera';
import { usePanZoomGesture } from './usePanZoomGesture';
import { usePlanLayout } from './usePlanLayout';

interface ZoomableViewProps {
  contentSize: Size;
  /** Must be stable. Receives false also when the view unmounts while zoomed. */
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Fits `children` and zooms them like a plan. Pans only while zoomed, so a parent can scroll. */
export function ZoomableView({ contentSize, onZoomChange, children }: ZoomableViewProps) {
  const { layout, isMeasured, handleLayout } = usePlanLayout(
    { widthPx: contentSize.width, heightPx: contentSize.height },
    { top: 0, bottom: 0 },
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
      <View onLayout={handleLayout} style={[styles.view, { opacity: isMeasured ? 1 : 0 }]}>
        <PlanLayer planSize={layout.planSize} liveViewport={camera.liveViewport}>
          {children}
        </PlanLayer>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, overflow: 'hidden' } });
