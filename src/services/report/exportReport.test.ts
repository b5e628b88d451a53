import { read } from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import waitForExpect from 'wait-for-expect';

import { PICTURE_URIS } from '../../../dev/fakes/cameraPictures';
import { createTestContext } from '../../../test/createTestContext';
import {
  createTestContact,
  createTestPhoto,
  createTestVisit,
} from '../../../test/factories/records';
import { getReportSource } from '../../database/reportSource';
import { TEMPORARY_DIRECTORY } from '../../domain/media/mediaPaths';
import { FULL_RESOLUTION_PHOTO_COUNT } from '../../domain/report/photoResolution';
import { buildTripReport } from '../../domain/report/tripReport';
import { exportReport } from './exportReport';

async function setUpFinishedVisit(visitFields = {}) {
  const { services, platform, database } = await createTestContext();
  const { id: visitId, showId } = await createTestVisit(database, {
    status: 'finished',
    ...visitFields,
  });

  function addPhoto() {
    return services.mediaStore.savePhoto({ visitId, sourceUri: PICTURE_URIS.booth, kind: 'booth' });
  }

  function addContact(fields) {
    return createTestContact(database, { visitId, ...fields });
  }

  async function exportFile(format, options = {}) {
    const report = buildTripReport(await getReportSource(database, showId));
    const file = await exportReport(services, report, format, options);
    return { ...file, bytes: await platform.fileSystem.readFile(file.path) };
  }

  return { services, platform, addPhoto, addContact, exportFile };
}

function listFieldHeadings(markdown) {
  return markdown.split('### Hengli Servo')[1].match(/^#### .+/gm);
}

test('exports a plain Markdown file when there are no photos', async () => {
  const { exportFile } = await setUpFinishedVisit();

  expect((await exportFile('markdown')).path).toMatch(
    /\/Shanghai Automation Expo trip report\.md$/,
  );
});

test('zips Markdown with the photo that it links to', async () => {
  const { addPhoto, exportFile } = await setUpFinishedVisit();
  await addPhoto();

  const entries = unzipSync((await exportFile('markdown')).bytes);

  const [, imagePath] = /!\[Booth]\((.+)\)/.exec(
    strFromU8(entries['Shanghai Automation Expo trip report.md']),
  );
  expect(Object.keys(entries)).toContain(imagePath);
});

test('omits the headings of empty fields', async () => {
  const { exportFile } = await setUpFinishedVisit({ notes: 'Quiet at full load' });

  const markdown = strFromU8((await exportFile('markdown')).bytes);

  expect(listFieldHeadings(markdown)).toEqual(['#### Notes']);
});

test('writes the report in the interface language', async () => {
  const { services, exportFile } = await setUpFinishedVisit();
  await services.i18n.changeLanguage('ko');

  expect(strFromU8((await exportFile('markdown')).bytes)).toMatch(/^## \d\. 업체별 상담 내용$/m);
});

test.each(['pdf', 'word', 'markdown'])(
  'counts a photo whose file is missing in %s',
  async (format) => {
    const { platform, addPhoto, exportFile } = await setUpFinishedVisit();
    await addPhoto();
    await platform.fileSystem.deletePath((await addPhoto()).path);

    expect((await exportFile(format)).missingPhotoCount).toBe(1);
  },
);

test('exports one CSV row for a visit, in the venue’s time', async () => {
  const { exportFile } = await setUpFinishedVisit({ rating: 4 });

  const { data } = Papa.parse(strFromU8((await exportFile('csv')).bytes), { header: true });

  expect(data).toMatchObject([
    { Date: '2027-03-16', Time: '10:00', Minutes: '15', Company: 'Hengli Servo', Rating: '4' },
  ]);
});

test('omits the Photos heading when every photo is missing', async () => {
  const { platform, addPhoto, exportFile } = await setUpFinishedVisit({ notes: 'Quiet' });
  await platform.fileSystem.deletePath((await addPhoto()).path);

  const markdown = strFromU8((await exportFile('markdown')).bytes);

  expect(listFieldHeadings(markdown)).toEqual(['#### Notes']);
});

test('embeds a photo in the Word file', async () => {
  const { addPhoto, exportFile } = await setUpFinishedVisit();
  await addPhoto();

  const entries = unzipSync((await exportFile('word')).bytes);

  expect(Object.keys(entries).filter((name) => name.startsWith('word/media/'))).toHaveLength(1);
});

test('downscales from thumbnails in a report with many photos', async () => {
  const { services, platform, addPhoto, exportFile } = await setUpFinishedVisit();
  const { visitId, thumbnailPath } = await addPhoto();
  for (let index = 1; index < 2 * FULL_RESOLUTION_PHOTO_COUNT; index++)
    await createTestPhoto(services.database, { visitId, thumbnailPath });
  const resizeImage = jest
    .spyOn(platform.imageProcessor, 'resizeImage')
    .mockImplementation(({ outputPath }) => platform.fileSystem.writeFile(outputPath, 'jpeg'));

  await exportFile('pdf');

  expect(resizeImage.mock.lastCall).toMatchObject([
    { sourceUri: platform.fileSystem.getUri(thumbnailPath), maxEdgePx: 424 },
  ]);
});

test('exports sheets for visits, comparison and follow-ups', async () => {
  const { exportFile } = await setUpFinishedVisit();

  expect(read((await exportFile('excel')).bytes).SheetNames).toEqual([
    'Visits',
    'Comparison',
    'Follow-ups',
    'Contacts',
  ]);
});

test('reports progress after each photo and at the end', async () => {
  const { addPhoto, exportFile } = await setUpFinishedVisit();
  await addPhoto();
  await addPhoto();
  const onProgress = jest.fn();

  await exportFile('pdf', { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.45, 0.9, 1]);
});

test('leaves no file when printing fails', async () => {
  const { platform, addPhoto, exportFile } = await setUpFinishedVisit();
  await addPhoto();
  platform.pdfPrinter.rejectNextCall();

  await expect(exportFile('pdf')).rejects.toThrow('injected failure');

  expect(await platform.fileSystem.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});

test('an export aborted while printing deletes only its own file', async () => {
  const { platform, exportFile } = await setUpFinishedVisit();
  const controller = new AbortController();
  const resumePrinting = platform.pdfPrinter.pauseCalls();
  const abortedExport = exportFile('pdf', { signal: controller.signal });
  await waitForExpect(() => expect(platform.pdfPrinter.calls).toHaveLength(1));

  controller.abort();
  await expect(abortedExport).rejects.toThrow('aborted');
  const nextExport = exportFile('pdf');
  await waitForExpect(() => expect(platform.pdfPrinter.calls).toHaveLength(2));
  resumePrinting();

  const { path } = await nextExport;
  expect(await platform.fileSystem.listFiles(TEMPORARY_DIRECTORY)).toMatchObject([{ path }]);
});

test.each([
  ['pdf', null],
  ['markdown', null],
  ['csv', null],
  ['word', 'word/document.xml'],
  ['excel', 'xl/sharedStrings.xml'],
])('includes contacts in the %s report', async (format, entryPath) => {
  const { addContact, exportFile } = await setUpFinishedVisit();
  await addContact({ localName: '李伟', phones: ['+86 138 0013 8000'], wechatId: 'liwei88' });

  const { bytes } = await exportFile(format);

  expect(strFromU8(entryPath ? unzipSync(bytes)[entryPath] : bytes)).toMatch(
    /Li Wei.*李伟.*86 138 0013 8000.*WeChat ID liwei88/s,
  );
});

test('marks a contact that the user has not confirmed', async () => {
  const { addContact, exportFile } = await setUpFinishedVisit();
  await addContact({ isConfirmed: false });

  expect(strFromU8((await exportFile('csv')).bytes)).toContain('Li Wei (Unconfirmed)');
});

test('omits a contact that has only QR text', async () => {
  const { addContact, exportFile } = await setUpFinishedVisit();
  await addContact({ name: '', source: 'qrText', note: 'https://kita.example' });

  expect(strFromU8((await exportFile('markdown')).bytes)).not.toContain('Contacts');
});

test('keeps a phone number and a formula as text in the Contacts sheet', async () => {
  const { addContact, exportFile } = await setUpFinishedVisit();
  await addContact({ name: '=1+1', phones: ['01012345678'] });

  expect(read((await exportFile('excel')).bytes).Sheets.Contacts).toMatchObject({
    B2: { t: 's', v: '=1+1' },
    E2: { t: 's', v: '01012345678' },
  });
});
