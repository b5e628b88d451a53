import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { layoutPlanViewer } from '../layoutPlanViewer';
import { openImportedShow } from '../openImportedShow';
import { pressButton } from '../pressButton';

test('a starred exhibitor is the only listed target and its marker is highlighted', async () => {
  await openImportedShow();
  await pressButton('Exhibitors, 2');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Target: Kita Gears' }));
  await pressButton('Targets 1');

  await waitFor(() => expect(screen.queryAllByText('Minami Motors').length).toBe(0));
  await pressButton(/^Kita Gears/);
  await pressButton('Show on plan');
  await layoutPlanViewer();
  expect(
    await screen.findByRole('button', { name: 'A01 · Kita Gears · Target · Stop 1' }),
  ).toBeSelected();
});
