import type { Language } from './language';

const HANGUL = /[\uac00-\ud7a3]/;
/** Kana, or the company suffix that identifies a Japanese name written only in Han characters. */
const JAPANESE = /[\u3041-\u30fa\uff66-\uff9d]|会社/;
const HAN = /[\u4e00-\u9fff]/;

/** Infers the language of a name from its script, for font selection. Undefined for non-CJK text. */
export function detectScriptLanguage(text: string): Language | undefined {
  if (HANGUL.test(text)) return 'ko';
  if (JAPANESE.test(text)) return 'ja';
  return HAN.test(text) ? 'zh' : undefined;
}
