import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import {
  convertToPlanPoint,
  getDoubleTapViewport,
  type PlanLayout,
  type Point,
} from '../../domain/plan/viewport';
import { MOVE_DURATION_MS, type Camera } from './useCamera';

/** Also the latency of a single tap, which waits for the double tap to fail. */
const DOUBLE_TAP_TIMEOUT_MS = 220;
const MAX_TAP_DISTANCE = 32;

export function createDoubleTapGesture(
  { liveViewport, animateViewport, commitViewport }: Camera,
  layout: PlanLayout,
) {
  return Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      animateViewport(getDoubleTapViewport(liveViewport.get(), { x, y }, layout), MOVE_DURATION_MS);
      commitViewport();
    });
}

/** A double tap zooms. A single tap calls `onTap` on the JavaScript thread. */
export function createTapGesture(
  camera: Camera,
  layout: PlanLayout,
  onTap: (planPoint: Point, scale: number) => void,
) {
  const { liveViewport } = camera;
  const singleTap = Gesture.Tap()
    .withTestId('plan-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const viewport = liveViewport.get();
      scheduleOnRN(onTap, convertToPlanPoint({ x, y }, viewport), viewport.scale);
    });

  return Gesture.Exclusive(createDoubleTapGesture(camera, layout), singleTap);
}
