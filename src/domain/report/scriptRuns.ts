import { detectScriptLanguage } from '../language/detectScriptLanguage';
import type { Language } from '../language/language';

/** Han characters, kana and full-width punctuation. The group keeps matches in `split`'s result. */
const HAN_RUN = /([\u3001-\u30ff\u3400-\u9fff\uff01-\uff9f]+)/;

type HanLanguage = Extract<Language, 'zh' | 'ja'>;

export interface ScriptRun {
  readonly text: string;
  /** Undefined when the run takes the document's language. */
  readonly language?: HanLanguage;
}

function isHanLanguage(language: Language | undefined): language is HanLanguage {
  return language === 'zh' || language === 'ja';
}

/**
 * Separates the Chinese or Japanese runs of `text`, which a Korean font would draw with the wrong
 * regional forms. Without a Han `declaredLanguage`, the language is inferred from the script.
 */
export function splitScriptRuns(text: string, declaredLanguage?: Language): ScriptRun[] {
  const parts = text.split(HAN_RUN).filter((part) => part !== '');
  const hanText = parts.filter((part) => HAN_RUN.test(part)).join('');
  const language = [declaredLanguage, detectScriptLanguage(hanText)].find(isHanLanguage);
  return parts.map((part) => (HAN_RUN.test(part) ? { text: part, language } : { text: part }));
}
