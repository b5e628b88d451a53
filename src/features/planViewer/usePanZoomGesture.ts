import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

import {
  getFitViewport,
  panViewport,
  zoomViewport,
  type PlanLayout,
} from '../../domain/plan/viewport';
import { MOVE_DURATION_MS, type Camera } from './useCamera';

const INERTIA_DURATION_MS = 600;
/** A cubic ease-out starts at three times its mean speed, so this continues the release velocity. */
const INERTIA_PROJECTION_SECONDS = INERTIA_DURATION_MS / 1000 / 3;

/** Pan with inertia and pinch, on the UI thread. The viewport is committed after both have ended. */
export function usePanZoomGesture(camera: Camera, layout: PlanLayout, isPanEnabled = true) {
  const isMotionReduced = useReducedMotion();
  const focalPoint = useSharedValue({ x: 0, y: 0 });
  const isTouching = useSharedValue(false);
  const pinchPhase = useSharedValue<'idle' | 'active' | 'ended'>('idle');

  return useMemo(() => {
    const { liveViewport, setViewport, animateViewport, commitViewport } = camera;

    const finishGesture = () => {
      'worklet';
      if (isTouching.get() || pinchPhase.get() === 'active') return;
      const fitViewport = getFitViewport(layout);
      if (pinchPhase.get() === 'ended' && liveViewport.get().scale <= fitViewport.scale) {
        animateViewport(fitViewport, MOVE_DURATION_MS);
      }
      pinchPhase.set('idle');
      commitViewport();
    };

    const pan = Gesture.Pan()
      .withTestId('plan-pan')
      .enabled(isPanEnabled)
      .averageTouches(true)
      .onBegin(() => {
        isTouching.set(true);
        setViewport(liveViewport.get());
      })
      .onChange(({ changeX, changeY }) => {
        setViewport(panViewport(liveViewport.get(), { x: changeX, y: changeY }, layout));
      })
      .onEnd(({ velocityX, velocityY }, isSuccessful) => {
        // Fingers leave a pinch one at a time, which produces a spurious velocity.
        if (!isSuccessful || isMotionReduced || pinchPhase.get() !== 'idle') return;
        const offset = {
          x: velocityX * INERTIA_PROJECTION_SECONDS,
          y: velocityY * INERTIA_PROJECTION_SECONDS,
        };
        animateViewport(panViewport(liveViewport.get(), offset, layout), INERTIA_DURATION_MS);
      })
      .onFinalize(() => {
        isTouching.set(false);
        finishGesture();
      });

    const pinch = Gesture.Pinch()
      .withTestId('plan-pinch')
      .onStart(() => {
        pinchPhase.set('active');
      })
      // Unlike focalX and focalY, touch coordinates are relative to the view on every platform.
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (!first || !second) return;
        focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      })
      .onChange(({ scaleChange }) => {
        setViewport(zoomViewport(liveViewport.get(), focalPoint.get(), scaleChange, layout));
      })
      .onEnd(() => {
        pinchPhase.set('ended');
        finishGesture();
      });

    return Gesture.Simultaneous(pan, pinch);
  }, [camera, layout, isPanEnabled, isMotionReduced, focalPoint, isTouching, pinchPhase]);
}
