import { act, screen, waitFor } from '@testing-library/react-native';

import { renderVisitScreen, startRecording } from '../../../test/renderVisitScreen';
import { MS_PER_MINUTE } from '../../domain/time/time';

function listHostElements(root) {
  return root.findAll((element) => typeof element.type === 'string');
}

/** A render gives each host element that it returns a new props object. */
async function listRenderedElements(runUpdate) {
  const previousProps = new Set(listHostElements(screen.UNSAFE_root).map(({ props }) => props));
  await runUpdate();
  return listHostElements(screen.UNSAFE_root).filter(({ props }) => !previousProps.has(props));
}

function countElementsOutside(elements, roots) {
  const descendants = new Set(roots.flatMap(listHostElements));
  return elements.filter((element) => !descendants.has(element)).length;
}

/** Includes the timer of the active visit bar on the screen below. */
function listTimers() {
  return screen.getAllByRole('timer', { includeHiddenElements: true });
}

test('microphone buffers re-render only the timers and the level meter', async () => {
  const { platform } = await renderVisitScreen();
  await startRecording(platform, 'Record', 2000);

  const elements = await listRenderedElements(() => {
    act(() => platform.microphone.emitAudio(3000));
  });

  const roots = [...listTimers(), screen.getByLabelText('Microphone level')];
  expect(elements.includes(screen.getByText('0:05'))).toBe(true);
  expect(countElementsOutside(elements, roots)).toBe(0);
});

test('a clock tick re-renders only the elapsed time', async () => {
  const {
    platform: { clock },
    visit,
  } = await renderVisitScreen();
  clock.advanceTime(visit.startedAt - clock.getTimestamp());
  const timer = screen.getByRole('timer');
  async function advanceClock() {
    const previousText = timer.props.children;
    clock.advanceTime(MS_PER_MINUTE);
    await waitFor(() => expect(timer).not.toHaveTextContent(previousText));
  }
  // The screen's initial queries resolve during the first tick.
  await advanceClock();

  const elements = await listRenderedElements(advanceClock);

  expect(elements.includes(timer)).toBe(true);
  expect(countElementsOutside(elements, listTimers())).toBe(0);
});
