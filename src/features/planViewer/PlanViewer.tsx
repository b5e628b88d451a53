import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  findTappedMarker,
  PIN_DIAMETER,
  selectPins,
  type PlanMarker,
} from '../../domain/plan/markers';
import {
  containsPoint,
  getFitViewport,
  getFocusViewport,
  getVisibleRegion,
  type PlanLayout,
  type Point,
} from '../../domain/plan/viewport';
import type { Hall } from '../../domain/show/hall';
import { createThemedStyles } from '../../ui';
import { createTapGesture } from './createTapGesture';
import { DotButtons } from './DotButtons';
import { Pin } from './Pin';
import { PlanLayer } from './PlanLayer';
import { PlanOverlay } from './PlanOverlay';
import { PlanTiles } from './PlanTiles';
import { useCamera } from './useCamera';
import { usePanZoomGesture } from './usePanZoomGesture';
import { usePlanLayout } from './usePlanLayout';

export interface PlanViewerHandle {
  focusPoint: (planPoint: Point) => void;
  fitPlan: () => void;
}

interface PlanViewerProps {
  ref?: Ref<PlanViewerHandle>;
  /** Must have a plan image. */
  hall: Hall;
  markers: readonly PlanMarker[];
  /** Centred on mount, and kept clear of `insets`. */
  selectedMarkerId: string | null;
  /** The vertices of the dotted line, in plan pixels. */
  path?: readonly Point[];
  insets: PlanLayout['insets'];
  /** When omitted, every tap goes to `onPlanPress`. */
  onMarkerPress?: (markerId: string) => void;
  /** Receives a tap that picks no marker. `planPoint` is null outside the image. */
  onPlanPress: (planPoint: Point | null) => void;
  /** Called when a stored image of the plan cannot be decoded. */
  onImageError?: () => void;
}

/** A hall's plan with its booths. Gestures run on the UI thread, and React renders after they end. */
export function PlanViewer({
  ref,
  hall,
  markers,
  selectedMarkerId,
  path = [],
  insets,
  onMarkerPress,
  onPlanPress,
  onImageError,
}: PlanViewerProps) {
  const styles = useStyles();
  const { layout, isMeasured, handleLayout } = usePlanLayout(hall, insets);
  const selectedMarker = markers.find(({ id }) => id === selectedMarkerId);
  const { camera, committedViewport, moveCamera } = useCamera(layout, selectedMarker?.position);
  const panZoomGesture = usePanZoomGesture(camera, layout);
  useImperativeHandle(ref, () => ({
    focusPoint: (planPoint) => moveCamera(getFocusViewport(committedViewport, planPoint, layout)),
    fitPlan: () => moveCamera(getFitViewport(layout)),
  }));

  const { liveViewport } = camera;
  const { scale } = committedViewport;
  const region = getVisibleRegion(committedViewport, layout.viewSize, PIN_DIAMETER / 2);
  const pins = new Set(selectPins(markers, region, scale));
  if (selectedMarker) pins.add(selectedMarker);
  const dots = markers.filter((marker) => !pins.has(marker));

  function handleTap(planPoint: Point, tapScale: number) {
    const marker = findTappedMarker(markers, [...pins], planPoint, tapScale);
    const isOnPlan = containsPoint({ x: 0, y: 0, ...layout.planSize }, planPoint);
    if (marker && onMarkerPress) onMarkerPress(marker.id);
    else onPlanPress(isOnPlan ? planPoint : null);
  }

  function activateMarker({ id, position }: PlanMarker) {
    if (onMarkerPress) onMarkerPress(id);
    else onPlanPress(position);
  }

  const gesture = Gesture.Race(panZoomGesture, createTapGesture(camera, layout, handleTap));
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="plan-viewer"
        onLayout={handleLayout}
        style={[styles.viewer, !isMeasured && styles.hidden]}
      >
        <PlanLayer planSize={layout.planSize} liveViewport={liveViewport}>
          <PlanTiles hall={hall} region={region} scale={scale} onError={onImageError} />
          <PlanOverlay
            dots={dots}
            path={path}
            layout={layout}
            committedViewport={committedViewport}
            liveViewport={liveViewport}
          />
          <DotButtons dots={dots} region={region} scale={scale} onActivate={activateMarker} />
        </PlanLayer>
        {[...pins].map((marker, index) => (
          <Pin
            key={marker.id}
            marker={marker}
            isSelected={marker === selectedMarker}
            zIndex={marker === selectedMarker ? pins.size + 1 : pins.size - index}
            liveViewport={liveViewport}
            onActivate={activateMarker}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  hidden: { opacity: 0 },
}));
