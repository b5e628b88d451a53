import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { buildPackJson, enqueuePackFile } from '../../../test/factories/packs';
import { createTestShow } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getShowExhibitors } from '../../database/exhibitors';

const CSV_TEXT = 'name,booth\nKita Gears,A01\nMinami Motors,A02\n';

async function importIntoEmptyShow(fileName, content) {
  const context = await createTestContext();
  const { id: showId } = await createTestShow(context.database);
  enqueuePackFile(context.platform, fileName, content);
  await renderApp(context, { name: 'ShowHome', params: { showId } });
  await pressButton('Import exhibitors');
  return { ...context, showId };
}

test('a CSV file asks for its show before it is imported', async () => {
  const { platform } = await renderApp();
  enqueuePackFile(platform, 'osaka_list.csv', CSV_TEXT);

  await pressButton('Import pack');
  fireEvent.changeText(await screen.findByDisplayValue('osaka list'), 'Osaka Parts Fair');
  await pressButton('Import 2 exhibitors');

  expect(await screen.findByRole('button', { name: 'Exhibitors, 2' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Osaka Parts Fair' })).toBeOnTheScreen();
});

test('a CSV file chosen from Show home is added to that show', async () => {
  await importIntoEmptyShow('list.csv', CSV_TEXT);
  expect(await screen.findByRole('button', { name: 'Exhibitors, 2' })).toBeOnTheScreen();
});

test('declining the pack of another show adds nothing', async () => {
  const { database, showId } = await importIntoEmptyShow('pack.json', buildPackJson());
  await pressButton('Cancel');
  await waitFor(() => expect(screen.queryByText('Importing…')).not.toBeOnTheScreen());
  expect(await getShowExhibitors(database, showId)).toEqual([]);
});

test('after an error another file can be chosen', async () => {
  const { platform } = await renderApp();
  enqueuePackFile(platform, 'catalogue.pdf', '%PDF-1.7');
  enqueuePackFile(platform, 'pack.json', buildPackJson());

  await pressButton('Import pack');
  await pressButton('Choose a file');

  expect(await screen.findByRole('button', { name: 'Exhibitors, 1' })).toBeOnTheScreen();
});
