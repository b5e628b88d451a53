import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestClip, createTestShow, createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getSettings } from '../../database/settings';

async function renderReport(visitStatus = 'finished') {
  const context = await createTestContext();
  const { id: visitId, showId } = await createTestVisit(context.database, { status: visitStatus });
  await renderApp(context, { name: 'Report', params: { showId } });
  return { ...context, visitId };
}

/** FakePdfPrinter writes the HTML that it receives. */
async function exportHtml({ shareSheet }) {
  await pressButton('Export report');
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  await screen.findByRole('button', { name: 'Export report' });
  return Buffer.from(shareSheet.sharedFiles[0].bytes).toString();
}

async function editConclusion(text) {
  await pressButton(/^Conclusion/);
  fireEvent.changeText(await screen.findByLabelText('Conclusion'), text);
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

test('stores the chosen format for the next report', async () => {
  const { database } = await renderReport();

  await pressButton('File format, PDF');
  await pressButton('CSV');

  await waitFor(async () => expect((await getSettings(database)).reportFormat).toBe('csv'));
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

test('warns about an active visit', async () => {
  await renderReport('active');

  expect(await screen.findByText(/is still in progress/)).toBeOnTheScreen();
});

test('warns about an untranscribed clip', async () => {
  const { database, platform, visitId } = await renderReport();
  platform.transcriber.pauseCalls();

  await createTestClip(database, { visitId, status: 'recorded', transcript: '', translation: '' });

  expect(await screen.findByText(/^1 recording isn’t transcribed/)).toBeOnTheScreen();
});

test('shares nothing after a cancellation', async () => {
  const { platform } = await renderReport();
  const resumeCalls = platform.pdfPrinter.pauseCalls();

  await pressButton('Export report');
  await pressButton('Cancel');
  resumeCalls();

  await screen.findByRole('button', { name: 'Export report' });
  expect(platform.shareSheet.sharedFiles).toEqual([]);
});

test('exports the author, department and purpose', async () => {
  const { platform } = await renderReport();
  const details = {
    Author: 'Kim Minji',
    Department: 'Sourcing',
    'Purpose of the trip': 'Find servos',
  };

  await pressButton(/^Author and purpose/);
  for (const [label, text] of Object.entries(details)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressButton('Done');
  await screen.findByText('Kim Minji · Sourcing · Find servos');

  const html = await exportHtml(platform);
  for (const text of Object.values(details)) expect(html).toContain(text);
});

test('exports the edited conclusion', async () => {
  const { platform } = await renderReport();

  await editConclusion('Order two samples');
  await pressButton('Done');
  await screen.findByText('Order two samples');

  expect(await exportHtml(platform)).toContain('Order two samples');
});

test('restores the drafted conclusion after a confirmation', async () => {
  await renderReport();
  await editConclusion('Order two samples');

  await pressButton('Draft again from my records');
  await pressButton('Replace');

  await waitFor(() =>
    expect(screen.getByLabelText('Conclusion')).not.toHaveDisplayValue('Order two samples'),
  );
});

test('exports the answers when the option is checked', async () => {
  const { database, platform, visitId } = await renderReport();
  await createTestClip(database, { visitId, status: 'done', transcript: '我们在苏州' });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Include questions and answers' }));

  expect(await exportHtml(platform)).toContain('我们在苏州');
});
