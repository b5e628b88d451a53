import fc from 'fast-check';
import { firstValueFrom } from 'rxjs';

import { createTestContext } from '../../test/createTestContext';
import { getPhraseKey } from '../domain/phrase/phrase';
import { listStarterPhrases } from '../domain/phrase/starterPhrases';
import { incrementUsedCount, observePhrases, savePhrase, savePhrases } from './phrases';

const FIELDS = {
  text: 'Is it 3.5 mm?',
  language: 'en',
  translation: '是3.5毫米吗？',
  targetLanguage: 'zh',
  createdAt: 1,
};

let database;
const getPhrases = () => firstValueFrom(observePhrases(database));

beforeEach(async () => {
  ({ database } = await createTestContext());
});

test('concurrent saves of one phrase store the first translation once', async () => {
  await Promise.all([
    savePhrase(database, FIELDS),
    savePhrase(database, { ...FIELDS, text: ' is it  3.5 mm?', translation: '其他' }),
  ]);

  expect(await getPhrases()).toMatchObject([FIELDS]);
});

test.each([{ text: 'Is it 35 mm?' }, { targetLanguage: 'ja' }])(
  '%j is not a duplicate',
  async (changes) => {
    await savePhrase(database, FIELDS);
    await savePhrase(database, { ...FIELDS, ...changes });

    expect(await getPhrases()).toHaveLength(2);
  },
);

test('surrounding whitespace never changes the key', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(getPhraseKey({ ...FIELDS, text: ` ${text}\n` })).toBe(
        getPhraseKey({ ...FIELDS, text }),
      );
    }),
  );
});

test('the starter set keeps its order and is added once', async () => {
  const contents = listStarterPhrases('ko', 'ja');
  await savePhrases(database, contents, 1000);

  expect(await savePhrases(database, contents, 2000)).toBe(0);
  expect(await getPhrases()).toMatchObject(contents);
});

test('a used phrase precedes a newer one', async () => {
  const { id } = await savePhrase(database, FIELDS);
  await savePhrase(database, { ...FIELDS, text: 'Newer', createdAt: 2 });

  await incrementUsedCount(database, id);

  expect(await getPhrases()).toMatchObject([{ id, usedCount: 1 }, { text: 'Newer' }]);
});
