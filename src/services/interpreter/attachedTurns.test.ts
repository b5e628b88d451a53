import { createTestContext } from '../../../test/createTestContext';
import { createTestTurn, createTestVisit } from '../../../test/factories/records';
import { getReportSource } from '../../database/reportSource';
import { getVisitRecord } from '../../database/visitRecords';
import { searchVisits } from '../../database/visitSearch';
import { buildTripReport } from '../../domain/report/tripReport';
import { findExcerpt } from '../../domain/search/findExcerpt';
import { finishVisit } from '../finishVisit';
import { buildReportDocument } from '../report/buildReportDocument';
import { deleteTurn } from './deleteTurn';
import { translateStoredTurn } from './translateStoredTurn';

function buildUserTurn(original) {
  return { side: 'me', sourceLanguage: 'en', targetLanguage: 'zh', original, translation: '译文' };
}

async function finishVisitWithTurns(...turnOverrides) {
  const context = await createTestContext();
  const { id: visitId, showId } = await createTestVisit(context.database);
  for (const [spokenAt, overrides] of turnOverrides.entries()) {
    await createTestTurn(context.database, { visitId, spokenAt, ...overrides });
  }
  await finishVisit(context.services, visitId);
  const getRecord = () => getVisitRecord(context.database, visitId);
  const getKeyPoints = async () =>
    (await getRecord()).visit.summary.keyPoints.map(({ text }) => text);
  return { ...context, showId, record: await getRecord(), getKeyPoints };
}

test("the summary takes the supplier's statements and not the user's", async () => {
  const { getKeyPoints } = await finishVisitWithTurns(
    buildUserTurn('Our target price is 700 yuan.'),
    { translation: 'The unit price is 860 yuan.' },
  );

  expect(await getKeyPoints()).toEqual(['The unit price is 860 yuan.']);
});

test('a short answer appears with its question', async () => {
  const { getKeyPoints } = await finishVisitWithTurns(
    buildUserTurn('How many engineers do you have?'),
    { translation: 'About 40.' },
  );

  expect(await getKeyPoints()).toEqual(['How many engineers do you have? About 40.']);
});

test("the user's commitment becomes a follow-up", async () => {
  const { record } = await finishVisitWithTurns(buildUserTurn('I will send the drawing.'));

  expect(record.followUps).toMatchObject([{ text: 'I will send the drawing.' }]);
});

test.each(['编码器', 'encoder'])('visit search finds %s in a turn', async (query) => {
  const { database, showId } = await finishVisitWithTurns({
    original: '编码器是自产的。',
    translation: 'The encoder is made in house.',
  });

  const { records, terms } = await searchVisits(database, { showId, query, limit: 10 });

  expect(findExcerpt(records[0], terms)).toEqual({
    source: 'conversation',
    text: expect.stringContaining(query),
  });
});

test("the report lists the conversation in the user's language", async () => {
  const { services, database, showId } = await finishVisitWithTurns(
    buildUserTurn('Is it in stock?'),
    { translation: 'Yes.' },
  );
  const report = buildTripReport(await getReportSource(database, showId), {
    includesAnswers: true,
  });

  expect(buildReportDocument(report, services.i18n).blocks).toContainEqual(
    expect.objectContaining({
      rows: [
        ['Us', 'Is it in stock?', expect.any(String)],
        ['Supplier', 'Yes.', expect.any(String)],
      ],
    }),
  );
});

test('deleting a turn removes its audio and its key point', async () => {
  const audioPath = 'media/turn.wav';
  const { services, platform, record, getKeyPoints } = await finishVisitWithTurns({
    audioPath,
    translation: 'The warranty is 2 years.',
  });
  await platform.fileSystem.writeFile(audioPath, 'audio');

  await deleteTurn(services, record.turns[0]);

  expect(await getKeyPoints()).toEqual([]);
  expect(await platform.fileSystem.fileExists(audioPath)).toBe(false);
});

test('translating a stored turn adds it to the summary', async () => {
  const { services, platform, record, getKeyPoints } = await finishVisitWithTurns({
    translation: '',
  });
  platform.translator.enqueueTranslation('The lead time is 3 weeks.');

  await translateStoredTurn(services, record.turns[0]);

  expect(await getKeyPoints()).toEqual(['The lead time is 3 weeks.']);
});
