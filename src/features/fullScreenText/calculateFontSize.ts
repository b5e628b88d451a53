import type { Language } from '../../domain/language/language';

export const LINE_HEIGHT_RATIO = 1.35;
export const MIN_FONT_SIZE = 26;

/** The fraction of the area that text covers; ragged line ends take the remainder. */
const FILL_RATIO = 0.6;

/** English and Korean wrap by word, so their maximum keeps a long word on one line. */
const SCRIPT_METRICS: Readonly<Record<Language, { glyphWidthEm: number; maxFontSize: number }>> = {
  zh: { glyphWidthEm: 1, maxFontSize: 52 },
  ja: { glyphWidthEm: 1, maxFontSize: 48 },
  ko: { glyphWidthEm: 0.85, maxFontSize: 44 },
  en: { glyphWidthEm: 0.55, maxFontSize: 40 },
};

/** Estimates the size at which `text` fills `area`, in square points. */
export function calculateFontSize(text: string, language: Language, area: number): number {
  const { glyphWidthEm, maxFontSize } = SCRIPT_METRICS[language];
  const textAreaEm = Math.max(text.length, 1) * glyphWidthEm * LINE_HEIGHT_RATIO;
  const fontSize = Math.floor(Math.sqrt((area * FILL_RATIO) / textAreaEm));
  return Math.min(Math.max(fontSize, MIN_FONT_SIZE), maxFontSize);
}
