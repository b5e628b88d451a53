import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestShow, createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function renderReport(visitStatus = 'finished') {
  const context = await createTestContext();
  const { showId } = await createTestVisit(context.database, { status: visitStatus });
  return renderApp(context, { name: 'Report', params: { showId } });
}

test('explains the report while no visit is finished', async () => {
  await renderReport('active');

  expect(await screen.findByText('Your report writes itself')).toBeOnTheScreen();
});

test('shares the report in the chosen format', async () => {
  const { platform } = await renderReport();

  await pressButton('File format, PDF');
  await pressButton('CSV');
  await screen.findByRole('button', { name: 'File format, CSV' });
  await pressButton('Export report');

  await waitFor(() =>
    expect(platform.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]),
  );
});

test('tells the user when the export fails', async () => {
  const { platform } = await renderReport();
  platform.pdfPrinter.rejectNextCall();

  await pressButton('Export report');

  expect(await screen.findByText('The report wasn’t exported')).toBeOnTheScreen();
});

test('previews another show', async () => {
  const { database } = await renderReport();
  await createTestShow(database, { name: 'Tokyo Components Week' });

  await pressButton('Shanghai Automation Expo');
  await pressButton('Tokyo Components Week');

  expect(await screen.findByText('Your report writes itself')).toBeOnTheScreen();
});
