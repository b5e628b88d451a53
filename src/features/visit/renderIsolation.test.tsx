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

test('microphone buffers re-render only the timers and the level meter', async () => {
  const { platform } = await renderVisitScreen();
  await startRecording(platform, 'Record', 2000);

  const elements = await listRenderedElements(() => {
    act(() => platform.microphone.emitAudio(3000));
  });

  const roots = [...screen.getAllByRole('timer'), screen.getByLabelText('Microphone level')];
  expect(elements.includes(screen.getByText('0:05'))).toBe(true);
  expect(countElementsOutside(elements, roots)).toBe(0);
});

test('a clock tick re-renders only the elapsed time', async () => {
  const { platform } = await renderVisitScreen();
  const timer = screen.getByRole('timer');
  async function advanceClock() {
    const previousText = timer.props.children;
    platform.clock.advanceTime(24 * 60 * MS_PER_MINUTE);
    await waitFor(() => expect(timer).not.toHaveTextContent(previousText));
  }
  // The screen's initial queries resolve during the first tick.
  await advanceClock();

  const elements = await listRenderedElements(advanceClock);

  expect(elements.length).toBe(1);
  expect(countElementsOutside(elements, [timer])).toBe(0);
});
