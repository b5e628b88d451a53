import { utils, write } from '@e965/xlsx';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { buildPackJson, enqueuePackFile } from '../../../test/factories/packs';
import { createTestShow } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getShowExhibitors } from '../../database/exhibitors';
import { getShows } from '../../database/shows';

const CSV_TEXT = 'name,booth\nKita Gears,A01\nMinami Motors,A02\n';

async function importIntoEmptyShow(fileName, content) {
  const context = await createTestContext();
  const { id: showId } = await createTestShow(context.database);
  enqueuePackFile(context.platform, fileName, content);
  await renderApp(context, { name: 'ShowHome', params: { showId } });
  await pressButton('Import exhibitors');
  return { ...context, showId };
}

async function openTablePreview(content) {
  const context = await renderApp();
  enqueuePackFile(context.platform, 'Osaka.txt', content);
  await pressButton('Import pack');
  await screen.findByRole('heading', { name: 'Which show is this for?' });
  return context;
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
  await pressButton('Import 2 exhibitors');
  expect(await screen.findByRole('button', { name: 'Exhibitors, 2' })).toBeOnTheScreen();
});

test('declining the pack of another show adds nothing', async () => {
  const { database, showId } = await importIntoEmptyShow('pack.json', buildPackJson());
  await pressButton('Don’t add');
  await waitFor(() => expect(screen.queryByText('Reading the list…')).not.toBeOnTheScreen());
  expect(await getShowExhibitors(database, showId)).toEqual([]);
});

test('after an error another file can be chosen', async () => {
  const { platform } = await renderApp();
  enqueuePackFile(platform, 'catalogue.pdf', '%PDF-1.7');
  enqueuePackFile(platform, 'pack.json', buildPackJson());

  await pressButton('Import pack');
  await pressButton('Choose another file');

  expect(await screen.findByRole('button', { name: 'Exhibitors, 1' })).toBeOnTheScreen();
});

test('a file that launches the app can be added to an existing show', async () => {
  const context = await createTestContext();
  const { platform, database } = context;
  const show = await createTestShow(database);
  platform.incomingFiles.sendFile(platform.fileSystem.createExternalFile('1042', CSV_TEXT));
  await renderApp(context);

  await pressButton('Add to, New show');
  await pressButton(show.name);
  await screen.findByRole('button', { name: `Add to, ${show.name}` });
  await pressButton('Import 2 exhibitors');

  await screen.findByRole('button', { name: 'Exhibitors, 2' });
  expect(await getShowExhibitors(database, show.id)).toHaveLength(2);
});

test('a corrected column changes the preview', async () => {
  await openTablePreview('name,booth,zone\nKita Gears,A01,Z99\n');

  await pressButton('Doesn’t look right?');
  await pressButton('Booth, booth');
  await pressButton('zone');

  await screen.findByRole('button', { name: 'Booth, zone' });
  expect(screen.getByText('Z99')).toBeOnTheScreen();
});

test('another sheet of a workbook can be chosen', async () => {
  const workbook = utils.book_new();
  const sheets = {
    Exhibitors: [
      ['Company', 'Booth'],
      ['Kita Gears', 'A01'],
      ['Minami Motors', 'A02'],
    ],
    Sponsors: [['Name'], ['Higashi Bank']],
  };
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  await openTablePreview(write(workbook, { type: 'buffer' }));

  await pressButton('Doesn’t look right?');
  await pressButton('Sheet, Exhibitors');
  await pressButton('Sponsors');

  expect(await screen.findByText('Higashi Bank')).toBeOnTheScreen();
});

test('a corrected encoding decodes the names again', async () => {
  await openTablePreview(Buffer.from('name,booth\nM\x9fller Gears,A01\n', 'latin1'));

  await pressButton('Doesn’t look right?');
  await pressButton(/^Text encoding/);
  await pressButton('Western (Mac)');

  expect(await screen.findByText('Müller Gears')).toBeOnTheScreen();
});

test('a cancelled import returns to the preview and creates no show', async () => {
  const { database } = await openTablePreview(CSV_TEXT);
  let releaseWriter;
  void database.write(() => new Promise((resolve) => (releaseWriter = resolve)));

  await pressButton('Import 2 exhibitors');
  await pressButton('Cancel');
  await act(async () => releaseWriter());

  expect(await screen.findByRole('button', { name: 'Import 2 exhibitors' })).toBeEnabled();
  expect(await getShows(database)).toEqual([]);
});
