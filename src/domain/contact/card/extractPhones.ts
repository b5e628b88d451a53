import {
  ANY_LABEL,
  FAX_LABEL,
  IDENTIFIER_LABEL,
  LABEL_SUFFIX,
  MOBILE_LABEL,
  PHONE_LABEL,
  REGISTRATION_PHRASE,
  WECHAT_LABEL,
} from './vocabulary/labels';

/** A run of digits, with the text that says what it is. */
export interface LabelledNumber {
  readonly number: string;
  readonly label: string;
}

const DIGIT_RUN = String.raw`(?:\(?\+ ?|\()?\d[\d ().·-]{5,}\d`;
const EXTENSION = String.raw`[ ,(]*(?:ext\.?|x|#|转|轉|分机|分機|内線|내선)[ :.]*(\d{1,5})(?!\d)\)?`;
const NUMBER = new RegExp(`(${DIGIT_RUN})(?:${EXTENSION})?`, 'gi');
/** A group of digits in which recognition may have read 0 as O, or 1 as l or I. */
const DIGIT_GROUP = /(?<![A-Za-z])[\dOoIl]{2,}(?![A-Za-z])/g;
/** ZIP+4 codes, Korean business registration numbers, dates and ranges of years. */
const OTHER_NUMBER =
  /^(?:\d{5}-\d{4}|\d{3}-\d\d-\d{5}|(?:19|20)\d\d ?[.-] ?(?:\d\d?[.-].*|\d{4}))$/;
const UNLABELLED_NUMBER_REGIONS = ['CN', 'JP', 'KR', 'US', 'GB', 'TW'] as const;
const MIN_DIGIT_COUNT = 7;
const MIN_UNLABELLED_DIGIT_COUNT = 8;
const MAX_DIGIT_COUNT = 15;

const LABEL = new RegExp(ANY_LABEL, 'i');
const TRAILING_LABEL = new RegExp(`^[ ([]*${ANY_LABEL}[ .)\\]]*$`, 'i');
const ENCLOSED_LABEL = new RegExp(`^ ?\\(${ANY_LABEL}\\) ?[/,|]`, 'i');
const PHONE = new RegExp(PHONE_LABEL, 'i');
const MOBILE = new RegExp(MOBILE_LABEL, 'i');
const REGISTRATION = new RegExp(REGISTRATION_PHRASE, 'i');
const WECHAT = new RegExp(WECHAT_LABEL, 'i');
/** A fax or identifier label that no phone label follows. "3F" and "3/F" are floors. */
const EXCLUDING_LABEL = new RegExp(
  `(?<!\\d/?)(?:${FAX_LABEL}|${IDENTIFIER_LABEL})(?!.*${PHONE_LABEL}[^)]*$)`,
  'i',
);
const SHARED_FAX_LABEL = new RegExp(
  `${PHONE_LABEL}${LABEL_SUFFIX}\\.? ?(?:[/&·・,兼]|and) ?${FAX_LABEL}`,
  'i',
);

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function correctDigits(text: string): string {
  return text.replace(DIGIT_GROUP, (group) =>
    /\d/.test(group) ? group.replace(/o/gi, '0').replace(/[Il]/g, '1') : group,
  );
}

function isPossibleNumber(number: string): boolean {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Defers the numbering plans until first use; callers are synchronous.
  const library: typeof import('libphonenumber-js') = require('libphonenumber-js');
  return UNLABELLED_NUMBER_REGIONS.some((region) => library.isPossiblePhoneNumber(number, region));
}

/** Splits two numbers that only a space separates, at the space nearest to the middle. */
function splitDigitRun(run: string): string[] {
  if (extractDigits(run).length <= MAX_DIGIT_COUNT) return [run];
  const middleIndex = run.length / 2;
  const [spaceIndex] = [...run.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((first, second) => Math.abs(first - middleIndex) - Math.abs(second - middleIndex));
  if (spaceIndex === undefined) return [];
  return [run.slice(0, spaceIndex), run.slice(spaceIndex)].map((part) =>
    part.replace(/^[ .·-]+|\D+$/g, ''),
  );
}

/** Returns the index of the first long number in `text`, or -1. */
export function findNumberIndex(text: string): number {
  return correctDigits(text).search(NUMBER);
}

/** A number without a label of its own inherits the previous one: "Fax 1234567 / 1234568". */
export function listLabelledNumbers(lineText: string): LabelledNumber[] {
  const text = correctDigits(lineText);
  const matches = [...text.matchAll(NUMBER)];
  const gaps = text.replace(NUMBER, '\n').split('\n');
  const hasTrailingLabel = TRAILING_LABEL.test(gaps.at(-1) ?? '');
  const labelsFollowNumbers =
    (hasTrailingLabel || ENCLOSED_LABEL.test(gaps[1] ?? '')) && !LABEL.test(gaps[0] ?? '');
  let label = '';
  return matches.flatMap(([, run = '', extension], index) => {
    const precedingText = gaps[index] ?? '';
    const usesTrailingLabel =
      hasTrailingLabel && index === matches.length - 1 && !LABEL.test(precedingText);
    const gap = labelsFollowNumbers || usesTrailingLabel ? (gaps[index + 1] ?? '') : precedingText;
    if (labelsFollowNumbers || !/^[ ,;/、]*$/.test(gap)) label = gap;
    return splitDigitRun(run)
      .filter((number) => extractDigits(number).length >= MIN_DIGIT_COUNT)
      .map((number) => number.replace(/^\((?!.*\))/, ''))
      .map((number) => ({ number: extension ? `${number} ext. ${extension}` : number, label }));
  });
}

function isPhone({ number, label }: LabelledNumber): boolean {
  if (EXCLUDING_LABEL.test(label)) return SHARED_FAX_LABEL.test(label);
  if (PHONE.test(label)) return true;
  // "138 0000 0000 (WeChat)" is a phone, whereas "WeChat: 13800000000" is only an account.
  if (WECHAT.test(label) && !/[(同]/.test(label)) return false;
  if (REGISTRATION.test(label) && !number.includes('+')) return false;
  if (OTHER_NUMBER.test(number) || /[A-Za-z]$/.test(label)) return false;
  const hasEnoughDigits = extractDigits(number).length >= MIN_UNLABELLED_DIGIT_COUNT;
  return hasEnoughDigits && (number.includes('+') || isPossibleNumber(number));
}

/** Returns the distinct phone numbers as printed, those labelled as mobile first, without faxes. */
export function extractPhones(lineTexts: readonly string[]): string[] {
  const phones = lineTexts.flatMap(listLabelledNumbers).filter(isPhone);
  const orderedPhones = [...phones.filter(({ label }) => MOBILE.test(label)), ...phones];
  return [...new Map(orderedPhones.map(({ number }) => [extractDigits(number), number])).values()];
}
