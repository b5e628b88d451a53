import { screen } from '@testing-library/react-native';

import { getShows } from '../../src/database/shows';
import { MEDIA_DIRECTORY } from '../../src/domain/media/mediaPaths';
import { buildPackJson, enqueuePackFile } from '../factories/packs';
import { pressButton } from '../pressButton';
import { renderApp } from '../renderApp';

test('broken JSON names its position and leaves no show or file', async () => {
  const { platform, database } = await renderApp();
  enqueuePackFile(platform, 'pack.json', buildPackJson().replace('"Kita Gears",', '"Kita Gears"'));

  await pressButton('Import pack');

  expect(await screen.findByText(/Line 18, column 7/)).toBeOnTheScreen();
  expect(await getShows(database)).toEqual([]);
  expect(await platform.fileSystem.listFiles(MEDIA_DIRECTORY)).toEqual([]);
});
