export const LANGUAGES = ['zh', 'ja', 'en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export const INTERFACE_LANGUAGES = ['ko', 'en'] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

/** Each language's name in that language, for text that the counterpart reads. */
export const NATIVE_LANGUAGE_NAMES: Readonly<Record<Language, string>> = {
  zh: '中文',
  ja: '日本語',
  en: 'English',
  ko: '한국어',
};

/** One text in several languages. User-written text may lack some of them. */
export type LocalizedText = Readonly<Partial<Record<Language, string>>>;

/** Returns the text in `language`, falling back to English and then to any other language. */
export function getLocalizedText(text: LocalizedText, language: Language): string {
  return text[language] || text.en || text.ko || text.zh || text.ja || '';
}

/** Returns the first supported interface language in `languageTags` (BCP 47), or English. */
export function selectInterfaceLanguage(languageTags: readonly string[]): InterfaceLanguage {
  for (const languageTag of languageTags) {
    const [primarySubtag] = languageTag.toLowerCase().split('-');
    const language = INTERFACE_LANGUAGES.find((candidate) => candidate === primarySubtag);
    if (language) return language;
  }
  return 'en';
}
