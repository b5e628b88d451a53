import { fireEvent, screen } from '@testing-library/react-native';

import { renderVisitScreen } from '../renderVisitScreen';

test('two of four checkpoints show 50%', async () => {
  await renderVisitScreen();

  for (const checkbox of screen.getAllByRole('checkbox').slice(0, 2)) fireEvent.press(checkbox);

  expect(await screen.findByText('2 of 4 · 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Visit progress')).toHaveAccessibilityValue({ now: 50 });
});
