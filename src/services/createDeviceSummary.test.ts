import { SUPPLIER_ANSWERS } from '../../dev/fakes/supplierAnswers';
import { createTestContext } from '../../test/createTestContext';
import { createTestClip, createTestVisit } from '../../test/factories/records';
import { getVisit } from '../database/visits';
import { buildTermSourceKey } from '../domain/terms/visitTerm';
import { finishVisit } from './finishVisit';

async function summarizeVisit({ clips = [], language = 'en', ...visitFields }) {
  const { services, database } = await createTestContext();
  await services.i18n.changeLanguage(language);
  const { id: visitId } = await createTestVisit(database, visitFields);
  for (const [recordedAt, clip] of clips.entries()) {
    await createTestClip(database, { ...clip, visitId, recordedAt });
  }
  await finishVisit(services, visitId);
  const { text, keyPoints } = (await getVisit(database, visitId)).summary;
  return { text, keyPoints: keyPoints.map((keyPoint) => keyPoint.text) };
}

test.each([
  [
    'en',
    /^Makes servo motors from 400 W to 2 kW\. Unit price CNY 850.*, minimum order 50.*, lead time .*4 weeks\.$/,
  ],
  ['ko', /생산합니다\. 단가 .*850.*, 최소 주문 50.*, 납기 .*4주\.$/],
])('states the product and the values once in %s', async (language, expectedPattern) => {
  const clips = Object.values(SUPPLIER_ANSWERS).map((answer) => ({
    transcript: answer.zh,
    translation: answer[language],
  }));

  const { text, keyPoints } = await summarizeVisit({ clips, language });

  expect(text).toMatch(expectedPattern);
  expect(keyPoints.join('\n')).not.toMatch(/50|4/);
});

test('uses the original amount when the translation garbles it', async () => {
  const clips = [{ transcript: '单价一万五千元。', translation: 'The unit price is 10,005 yuan.' }];

  expect(await summarizeVisit({ clips })).toEqual({
    text: expect.stringMatching(/Unit price CNY 15,000\.$/),
    keyPoints: [],
  });
});

test('keeps a note that adds to a stated value', async () => {
  const { keyPoints } = await summarizeVisit({
    notes: 'Unit price USD 12\nPrice seems negotiable',
  });

  expect(keyPoints).toEqual(['Price seems negotiable']);
});

test('does not restore a deleted price as a sentence', async () => {
  const sourceKey = buildTermSourceKey('visit', {
    kind: 'unitPrice',
    min: 12,
    max: 12,
    code: null,
  });

  const summary = await summarizeVisit({
    id: 'visit',
    notes: 'Unit price USD 12\nMOQ 50',
    dismissedSourceKeys: [sourceKey],
  });

  expect(summary).toEqual({ text: expect.not.stringContaining('12'), keyPoints: [] });
});

test.each(['en', 'ko'])('omits key points that only restate a term in %s', async (language) => {
  const clips = [SUPPLIER_ANSWERS.price, SUPPLIER_ANSWERS.certificates].map((answer) => ({
    transcript: answer.zh,
    translation: answer[language],
  }));

  expect((await summarizeVisit({ clips, language })).keyPoints).toEqual([]);
});

test('keeps a key point that qualifies a term', async () => {
  const { keyPoints } = await summarizeVisit({
    notes: 'MOQ 50\nThe warranty is 18 months, in China only.',
  });

  expect(keyPoints).toEqual(['The warranty is 18 months, in China only.']);
});
