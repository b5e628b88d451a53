import type { CompanyDomain } from '../companyDomains';
import type { RecognizedLine } from '../contact';

/** A recognized line, or a part of one, with normalized text. The parts of a line share its box. */
export interface CardLine extends RecognizedLine {
  readonly isVertical: boolean;
  /** The extent of the box across the writing direction, in pixels. */
  readonly fontSize: number;
}

/** The evidence from which the name and the company are selected. */
export interface CardContext {
  /** One field each, from top to bottom, without addresses and contact details. */
  readonly lines: readonly CardLine[];
  readonly emails: readonly string[];
  readonly domains: readonly CompanyDomain[];
  readonly bodyFontSize: number;
}

/** Bounds the pairwise comparisons when a catalogue page is tagged as a card. */
const MAX_LINE_COUNT = 100;
const MAX_LINE_LENGTH = 200;

/** Recognition errors and typographic variants, with their replacements, in order. */
const TEXT_CORRECTIONS: readonly (readonly [RegExp, string])[] = [
  [/[‐-―−]|(?<=\d)[ー一](?=\d)/g, '-'],
  [/\s+/g, ' '],
];
const ADDRESS_CORRECTIONS: readonly (readonly [RegExp, string])[] = [
  [/ ?@ ?/g, '@'],
  [/\bwww(?: ?[.,] ?| )/gi, 'www.'],
  [/(?: ?[.,。] ?)(?=(?:com|net|org|co|cn|jp|kr|tw|de|uk)(?:[.,。/ ]|$))/g, '.'],
];
const INTERNET_ADDRESS_MARKER = /@|www|http/i;
const KANJI_DIGITS = '〇一二三四五六七八九';
/** Vertical Japanese cards print phone numbers in kanji. */
const KANJI_NUMBER = new RegExp(`[${KANJI_DIGITS}][${KANJI_DIGITS}ー―‐()・|-]{9,}`, 'g');

function convertKanjiNumbers(text: string): string {
  return text.replace(KANJI_NUMBER, (number) =>
    number.replace(/[^()]/g, (character) =>
      KANJI_DIGITS.includes(character) ? String(KANJI_DIGITS.indexOf(character)) : '-',
    ),
  );
}

function normalizeLineText(text: string): string {
  const corrections = INTERNET_ADDRESS_MARKER.test(text) ? ADDRESS_CORRECTIONS : [];
  return [...TEXT_CORRECTIONS, ...corrections]
    .reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      convertKanjiNumbers(text.replace(/[®™©]/g, '').normalize('NFKC')),
    )
    .trim();
}

export function compareLinePositions(first: CardLine, second: CardLine): number {
  return first.box.y - second.box.y || first.box.x - second.box.x;
}

/** Normalizes the text of `lines` and sorts them from top to bottom. */
export function createCardLines(lines: readonly RecognizedLine[]): CardLine[] {
  return lines
    .filter(({ text }) => text.trim() !== '' && text.length <= MAX_LINE_LENGTH)
    .slice(0, MAX_LINE_COUNT)
    .map(({ text, box }) => {
      const isVertical = text.length > 1 && box.height > 1.5 * box.width;
      const fontSize = Math.max(1, isVertical ? box.width : box.height);
      return { text: normalizeLineText(text), box, isVertical, fontSize };
    })
    .sort(compareLinePositions);
}
