import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Gives the mounted PlanViewer a size of 390 x 600. */
export async function layoutPlanViewer() {
  const viewer = await screen.findByTestId('plan-viewer');
  const layout = { width: 390, height: 600 };
  await act(async () => fireEvent(viewer, 'layout', { nativeEvent: { layout } }));
}

/** Taps the mounted PlanViewer at `viewPoint`. */
export async function tapPlanViewer(viewPoint) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('plan-tap'), [{ ...viewPoint, state: State.ACTIVE }]),
  );
}
