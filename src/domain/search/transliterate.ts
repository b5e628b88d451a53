import { disassemble } from 'es-hangul';

import { maskChineseLegalForm } from './legalForms';

/** One string for each code point of the source text. */
export type Transliteration = readonly string[];

const HANGUL_SYLLABLE = /[가-힣]/;
const HANGUL_VOWELS_AND_FINALS = /[\u1160-\u11ff]/g;
const HAN_CHARACTER = /[\u3400-\u9fff]/;
const KANA = /[ぁ-ゖァ-ヺ]/;

/** Replaces each Hangul syllable with its initial consonant, in normalized form. */
export function convertToInitialConsonants(text: string): string {
  return text.normalize('NFD').replace(HANGUL_VOWELS_AND_FINALS, '').normalize('NFC');
}

/** Spells Hangul in compatibility jamo (삼 as ㅅㅏㅁ), which no normalized text contains. */
export function convertToKeystrokes(text: string): string {
  return HANGUL_SYLLABLE.test(text) ? disassemble(text) : text;
}

/** Converts the whole text at once, because a reading depends on the word: 重庆 is "chongqing". */
function convertToPinyin(text: string): Transliteration[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Defers the dictionary until first use; callers are synchronous.
  const { pinyin }: typeof import('pinyin-pro') = require('pinyin-pro');
  const syllables = pinyin(maskChineseLegalForm(text), { type: 'array', toneType: 'none' });
  if (!syllables.some((syllable) => syllable.includes('ü'))) return [syllables];
  // Companies romanize ü both ways: 绿源 is "Luyuan" or "Lvyuan".
  return ['u', 'v'].map((letter) => syllables.map((syllable) => syllable.replace('ü', letter)));
}

/** Returns the initial consonants and keystrokes of Korean `normalizedText` and the pinyin of Chinese. */
export function transliterateText(normalizedText: string): Transliteration[] {
  const isChinese = HAN_CHARACTER.test(normalizedText) && !KANA.test(normalizedText);
  const transliterations = isChinese ? convertToPinyin(normalizedText) : [];
  if (HANGUL_SYLLABLE.test(normalizedText)) {
    transliterations.push(
      [...convertToInitialConsonants(normalizedText)],
      [...normalizedText].map(convertToKeystrokes),
    );
  }
  return transliterations;
}
