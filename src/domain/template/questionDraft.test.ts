import {
  applyTranslations,
  createDraft,
  listPendingLanguages,
  setDraftText,
} from './questionDraft';

const TRANSLATED_DRAFT = createDraft(
  { en: 'Price?', ko: '가격?', zh: '价格？', ja: '価格？' },
  'en',
);
const NEW_DRAFT = setDraftText(createDraft({}, 'en'), 'en', 'Capacity?');

test('marks translations as pending when the source changes', () => {
  const draft = setDraftText(TRANSLATED_DRAFT, 'en', 'Capacity?');

  expect(listPendingLanguages(draft)).toEqual(['zh', 'ja', 'ko']);
});

test('treats a translation typed before the source as current', () => {
  const draft = setDraftText(
    setDraftText(createDraft({}, 'en'), 'zh', '产能？'),
    'en',
    'Capacity?',
  );

  expect(listPendingLanguages(draft)).toEqual(['ja', 'ko']);
});

test('keeps text typed while the translation was pending', () => {
  const draft = setDraftText(NEW_DRAFT, 'zh', '产能？');

  const { text } = applyTranslations(draft, NEW_DRAFT, { zh: '容量？', ja: '能力？' });

  expect(text).toEqual({ en: 'Capacity?', zh: '产能？', ja: '能力？' });
});

test('ignores translations of an earlier source text', () => {
  const draft = setDraftText(NEW_DRAFT, 'en', 'Price?');

  expect(applyTranslations(draft, NEW_DRAFT, { zh: '容量？' })).toBe(draft);
});

test('uses an existing language as the source when the preferred one is blank', () => {
  expect(createDraft({ ko: '가격?' }, 'en').sourceLanguage).toBe('ko');
});
