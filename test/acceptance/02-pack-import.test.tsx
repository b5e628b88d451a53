import { screen } from '@testing-library/react-native';

import { buildPackJson, enqueuePackFile } from '../factories/packs';
import { pressButton } from '../pressButton';
import { renderApp } from '../renderApp';

test('a pack of 120 rows, 3 without a name, imports 117 exhibitors', async () => {
  const { platform } = await renderApp();
  const exhibitors = Array.from({ length: 120 }, (_, index) => ({
    name: index % 40 === 0 ? '' : `Company ${index}`,
    booth: `A${index}`,
  }));
  enqueuePackFile(platform, 'pack.json', buildPackJson({ exhibitors }));

  await pressButton('Import pack');

  expect(await screen.findByText('117 exhibitors imported')).toBeOnTheScreen();
  expect(await screen.findByText('3 rows skipped')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Exhibitors, 117' })).toBeOnTheScreen();
});
