import { screen } from '@testing-library/react-native';

import { getActiveVisitSummary } from '../../src/database/activeVisitSummary';
import { layoutPlanViewer } from '../layoutPlanViewer';
import { openImportedShow } from '../openImportedShow';
import { pressButton } from '../pressButton';

test('Start visit on a booth marker opens the visit with its elapsed time', async () => {
  const { database } = await openImportedShow();
  await pressButton(/^Floor plan/);
  await layoutPlanViewer();

  await pressButton('B02 · Minami Motors');
  await pressButton('Start visit');

  expect(await screen.findByRole('button', { name: 'Finish visit' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/^00:\d\d$/);
  expect(await getActiveVisitSummary(database)).toMatchObject({ companyName: 'Minami Motors' });
});
