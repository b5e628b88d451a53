import type { Language } from '../../domain/language/language';

export const SPEECH_LANGUAGE_TAGS: Readonly<Record<Language, string>> = {
  zh: 'zh-CN',
  ja: 'ja-JP',
  en: 'en-US',
  ko: 'ko-KR',
};
