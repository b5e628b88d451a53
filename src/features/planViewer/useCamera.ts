import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  adaptViewport,
  getFitViewport,
  getFocusViewport,
  type PlanLayout,
  type Point,
  type Viewport,
} from '../../domain/plan/viewport';

export const MOVE_DURATION_MS = 250;
const EASE_OUT_CUBIC = Easing.out(Easing.cubic);

/** The viewport on the UI thread. Every function is a worklet. */
export interface Camera {
  readonly liveViewport: SharedValue<Viewport>;
  /** Also cancels a running animation. */
  readonly setViewport: (viewport: Viewport) => void;
  readonly animateViewport: (viewport: Viewport, durationMs: number) => void;
  /** Sends React the viewport at which the camera will stop. Nothing else causes a render. */
  readonly commitViewport: () => void;
}

function createCamera(
  liveViewport: SharedValue<Viewport>,
  finalViewport: SharedValue<Viewport>,
  onCommit: (viewport: Viewport) => void,
): Camera {
  return {
    liveViewport,
    setViewport: (viewport) => {
      'worklet';
      finalViewport.set(viewport);
      liveViewport.set(viewport);
    },
    animateViewport: (viewport, durationMs) => {
      'worklet';
      finalViewport.set(viewport);
      liveViewport.set(withTiming(viewport, { duration: durationMs, easing: EASE_OUT_CUBIC }));
    },
    commitViewport: () => {
      'worklet';
      scheduleOnRN(onCommit, finalViewport.get());
    },
  };
}

/** Owns the viewport, and keeps `selectedPoint` clear of the insets of `layout`. */
export function useCamera(layout: PlanLayout, selectedPoint: Point | undefined) {
  const [committedViewport, setCommittedViewport] = useState(() => {
    const fitViewport = getFitViewport(layout);
    return selectedPoint ? getFocusViewport(fitViewport, selectedPoint, layout) : fitViewport;
  });
  const liveViewport = useSharedValue(committedViewport);
  const finalViewport = useSharedValue(committedViewport);
  const camera = useMemo(
    () =>
      createCamera(liveViewport, finalViewport, (viewport) =>
        setCommittedViewport((previous) => (isEqual(previous, viewport) ? previous : viewport)),
      ),
    [liveViewport, finalViewport],
  );

  function moveCamera(viewport: Viewport, isAnimated = true) {
    setCommittedViewport(viewport);
    if (isAnimated) camera.animateViewport(viewport, MOVE_DURATION_MS);
    else camera.setViewport(viewport);
  }

  const previousLayoutRef = useRef(layout);
  const adaptCamera = useEffectEvent(() => {
    const previousLayout = previousLayoutRef.current;
    previousLayoutRef.current = layout;
    const isResized = previousLayout.viewSize !== layout.viewSize;
    const viewport = adaptViewport(committedViewport, previousLayout, layout, selectedPoint);
    moveCamera(viewport, !isResized);
  });
  useEffect(() => adaptCamera(), [layout, selectedPoint?.x, selectedPoint?.y]);

  return { camera, committedViewport, moveCamera };
}
