import { removeSpaces } from '../../search/normalizeText';
import { hasLegalForm } from '../companyName';
import {
  CJK_INDUSTRY,
  CJK_SLOGAN_WORD,
  LATIN_ADDRESS_WORD,
  LATIN_INDUSTRY,
  LATIN_SLOGAN_WORD,
} from './vocabulary/companies';
import { ADDRESS_LABEL } from './vocabulary/labels';
import {
  CJK_DEPARTMENT,
  CJK_FUNCTION,
  CJK_TITLE,
  LATIN_DEPARTMENT,
  LATIN_TITLE,
} from './vocabulary/titles';

const LATIN_TITLE_WORD = new RegExp(LATIN_TITLE, 'i');
const TRAILING_CJK_TITLE = new RegExp(`${CJK_TITLE}(?: |\\(|$)`);
/** Slogans and office names that contain a title word: "Your partner in motion", "Head Office". */
const FALSE_TITLE = new RegExp(
  [
    '\\b(?:your|our|we|trusted|reliable|authori[sz]ed|since)\\b|^(?:an?|the) ',
    '\\b(?:leader|partner|specialist|expert) (?:in|for)\\b',
    '\\b(?:head|representative) office\\b|\\blead (?:screws?|time)\\b',
    '[总總]代理|[を的]|\\d{3}',
  ].join('|'),
  'i',
);
const DEPARTMENT = new RegExp(
  `${LATIN_DEPARTMENT}|(?:${CJK_DEPARTMENT}|${CJK_FUNCTION}[부실과])$`,
  'i',
);
const SLOGAN = new RegExp(`${LATIN_SLOGAN_WORD}|${CJK_SLOGAN_WORD}|[!?。、"“:]`, 'i');
const TRAILING_INDUSTRY = new RegExp(`.(?:${LATIN_INDUSTRY}|${CJK_INDUSTRY})$`, 'i');
const ADDRESS = new RegExp(
  [
    `^${ADDRESS_LABEL}`,
    '\\d{4}|〒',
    `\\d.*${LATIN_ADDRESS_WORD}|${LATIN_ADDRESS_WORD}.*\\d`,
    '\\d ?[号號楼樓栋室階층호]|[로길] ?\\d|\\d-\\d',
  ].join('|'),
  'i',
);

/** Removes the spaces of letter-spaced text, as in "대 표 이 사". */
export function collapseLetterSpacing(text: string): string {
  return /^\S(?: \S)+$/.test(text) ? removeSpaces(text) : text;
}

export function isTitle(text: string): boolean {
  const hasTitleWord =
    LATIN_TITLE_WORD.test(text) ||
    [text, removeSpaces(text)].some((variant) => TRAILING_CJK_TITLE.test(variant));
  return hasTitleWord && !FALSE_TITLE.test(text) && !hasLegalForm(text);
}

export function isDepartment(text: string): boolean {
  return DEPARTMENT.test(text);
}

export function isSlogan(text: string): boolean {
  return SLOGAN.test(text);
}

export function isAddress(text: string): boolean {
  return ADDRESS.test(text);
}

export function endsWithIndustry(text: string): boolean {
  return TRAILING_INDUSTRY.test(text);
}
