import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { PICTURE_URIS } from '../../../dev/fakes/cameraPictures';
import { createTestContext } from '../../../test/createTestContext';
import { createTestVisit } from '../../../test/factories/records';
import { getShow } from '../../database/shows';
import { getShowVisitRecords } from '../../database/visitRecords';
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

  async function exportFile(format) {
    const report = buildTripReport(
      await getShow(database, showId),
      await getShowVisitRecords(database, showId),
    );
    const file = await exportReport(services, report, format, jest.fn());
    return { ...file, bytes: await platform.fileSystem.readFile(file.path) };
  }

  return { services, platform, addPhoto, exportFile };
}

test('exports a plain Markdown file when there are no photos', async () => {
  const { exportFile } = await setUpFinishedVisit();

  expect((await exportFile('markdown')).path).toBe(
    'temporary/Shanghai Automation Expo trip report.md',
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

  expect(markdown.match(/^#### .+/gm)).toEqual(['#### Notes']);
});

test('writes the report in the interface language', async () => {
  const { services, exportFile } = await setUpFinishedVisit();
  await services.i18n.changeLanguage('ko');

  expect(strFromU8((await exportFile('markdown')).bytes)).toContain('## 업체별 상담 내용');
});

test('counts a photo whose file is missing', async () => {
  const { platform, addPhoto, exportFile } = await setUpFinishedVisit();
  await addPhoto();
  await platform.fileSystem.deletePath((await addPhoto()).path);

  expect((await exportFile('pdf')).missingPhotoCount).toBe(1);
});

test('exports one CSV row for a visit, in the venue’s time', async () => {
  const { exportFile } = await setUpFinishedVisit({ rating: 4 });

  const { data } = Papa.parse(strFromU8((await exportFile('csv')).bytes), { header: true });

  expect(data).toMatchObject([
    { Date: '2027-03-16', Time: '10:00', Minutes: '15', Company: 'Hengli Servo', Rating: '4' },
  ]);
});
