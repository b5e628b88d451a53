import {
  applyMachineTranslation,
  createPhraseDraft,
  getDraftContent,
  setDraftLanguage,
  setTranslation,
} from './phraseDraft';

const CONTENT = { text: 'Hello', language: 'en', translation: '你好', targetLanguage: 'zh' };
const DRAFT = createPhraseDraft(CONTENT);

test('a translation stays with its language', () => {
  const japaneseDraft = setDraftLanguage(DRAFT, 'targetLanguage', 'ja');

  expect(getDraftContent(japaneseDraft).translation).toBe('');
  expect(getDraftContent(setDraftLanguage(japaneseDraft, 'targetLanguage', 'zh'))).toEqual(CONTENT);
});

test('selecting the target language as the source swaps the languages', () => {
  expect(setDraftLanguage(DRAFT, 'language', 'zh')).toMatchObject({
    language: 'zh',
    targetLanguage: 'en',
  });
});

test('a late machine translation does not replace a typed one', () => {
  const draft = applyMachineTranslation(setTranslation(DRAFT, '您好'), DRAFT, '嗨');

  expect(getDraftContent(draft).translation).toBe('您好');
});
