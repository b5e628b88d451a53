import type { Language } from '../../language/language';
import { SIMPLIFIED_CHARACTERS } from '../vocabulary/simplifiedCharacters';

const FULL_WIDTH_OFFSET = 0xfee0;
/** A full-width comma separates clauses (单价35，500个起订) unless it is clearly inside a number. */
const FULL_WIDTH_CHARACTER = /[！-＋－-～]|(?<=[０-９])，|，(?=0\d\d)/g;

/** Folds width, case and traditional characters. Every offset of `text` remains valid. */
export function normalizeSpeech(text: string, language: Language): string {
  const foldedText = text
    .replace(FULL_WIDTH_CHARACTER, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
    .replace(/[^\S\n]/g, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/[〜∼]/g, '~')
    .replace(/’/g, "'");
  if (language !== 'zh') return foldedText;
  return foldedText.replace(
    /[\u4e00-\u9fff]/g,
    (character) => SIMPLIFIED_CHARACTERS.get(character) ?? character,
  );
}
