import { waitFor } from '@testing-library/react-native';
import { parse } from 'node-html-parser';
import sharp from 'sharp';

import { PICTURE_URIS } from '../../dev/fakes/cameraPictures';
import { finishVisit } from '../../src/services/finishVisit';
import { createTestContext } from '../createTestContext';
import {
  createTestClip,
  createTestExhibitor,
  createTestShow,
  createTestVisit,
} from '../factories/records';
import { pressButton } from '../pressButton';
import { renderApp } from '../renderApp';

const EXHIBITOR_NAMES = ['Hengli Servo', 'Ruida Connectors'];
const TRANSCRIPT = [
  'We make AC servo motors from 400 W to 2 kW.',
  'The minimum order is 50 units at 860 yuan each.',
  'The lead time is three to four weeks.',
  'The encoders are 23-bit absolute and made in our own factory.',
  'The warranty is 18 months.',
  'I will send the quotation tomorrow.',
].join(' ');

async function createFinishedVisit({ services, database }, exhibitorFields) {
  const exhibitor = await createTestExhibitor(database, exhibitorFields);
  const { id: visitId } = await createTestVisit(database, { exhibitorId: exhibitor.id });
  await createTestClip(database, { visitId, sourceLanguage: 'en', transcript: TRANSCRIPT });
  await services.mediaStore.savePhoto({ visitId, sourceUri: PICTURE_URIS.booth, kind: 'booth' });
  await finishVisit(services, visitId);
}

/** Exports two finished visits as a PDF and returns the printed exhibitor sections. */
async function exportExhibitorSections() {
  const context = await createTestContext();
  const show = await createTestShow(context.database);
  for (const name of EXHIBITOR_NAMES) await createFinishedVisit(context, { showId: show.id, name });
  const { platform } = await renderApp(context, { name: 'ShowHome', params: { showId: show.id } });

  await pressButton(/^Report/);
  await pressButton('Export report');
  await waitFor(() =>
    expect(platform.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
  );

  const companiesHtml = platform.pdfPrinter.calls[0].html
    .split('<h2>')
    .find((html) => /^\d\. Companies/.test(html));
  const [, ...sections] = companiesHtml.split(/(?=<h3)/);
  return sections.map((html) => parse(html));
}

test('the PDF has a section for each exhibitor', async () => {
  const sections = await exportExhibitorSections();

  expect(sections.map((section) => section.querySelector('h3').text)).toEqual(EXHIBITOR_NAMES);
});

test('each section has a summary, terms, key points, photos and follow-ups', async () => {
  const sections = await exportExhibitorSections();

  const expected = ['Summary', 'Terms', 'Key points', 'Photos', 'Follow-ups'];
  expect(
    sections.map((section) => section.querySelectorAll('h4').map((heading) => heading.text)),
  ).toEqual([expected, expected]);
});

test('a section’s photo is an inlined JPEG image', async () => {
  const [section] = await exportExhibitorSections();

  const [, base64] = section.querySelector('img').getAttribute('src').split(',');
  expect((await sharp(Buffer.from(base64, 'base64')).metadata()).format).toBe('jpeg');
});
