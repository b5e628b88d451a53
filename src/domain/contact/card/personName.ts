import { removeSpaces } from '../../search/normalizeText';
import { hasLegalForm } from '../companyName';
import { containsCjk } from '../script';
import { isDepartment, isSlogan, isTitle } from './classifyText';
import { CJK_INDUSTRY, LATIN_INDUSTRY, LATIN_PLACE } from './vocabulary/companies';
import { ANY_LABEL } from './vocabulary/labels';
import {
  CHINESE_SURNAME,
  HAN_CHARACTER,
  JAPANESE_SURNAME,
  KOREAN_SURNAME,
} from './vocabulary/surnames';
import { CJK_FUNCTION, LATIN_FUNCTION } from './vocabulary/titles';

export interface PersonName {
  readonly name: string;
  /** 2 with a known surname, 1 with the shape of a full name, 0 or less for any other short text. */
  readonly shapeScore: number;
}

const CHINESE_NAME = new RegExp(`^${CHINESE_SURNAME}${HAN_CHARACTER}{1,2}$`);
const KOREAN_NAME = new RegExp(`^${KOREAN_SURNAME}[가-힣]{1,2}$`);
const JAPANESE_GIVEN_NAME = `(?:${HAN_CHARACTER}{1,3}|[ぁ-ゖァ-ヺ]{2,4}${HAN_CHARACTER}?)`;
const JAPANESE_NAME = new RegExp(`^${JAPANESE_SURNAME}${JAPANESE_GIVEN_NAME}$`);
const OTHER_CJK_NAME = new RegExp(
  `^(?:${HAN_CHARACTER}{1,3} ?${JAPANESE_GIVEN_NAME}|[ァ-ー]+[・ ][ァ-ー]+|[가-힣]{2,4})$`,
);
const CJK_HONORIFICS =
  /^(?:工学博士|공학박사) | ?\(?(?:先生|女士|小姐|(?:工学)?博士|공학박사)\)?$| 박사$/g;

const LATIN_HONORIFICS = /^(?:(?:mrs?|ms|miss|dr|prof|ing|(?:dipl|dr)\.?-ing)(?:\. ?| ))+/i;
const CREDENTIALS =
  /(?:,? (?:Ph\.? ?D|MBA|P\.?E|P\.?Eng|CEng|PMP|CPA|[MB]\.?Sc)\.?|, [A-Z]{3,4}(?<= \S+, \S+)| \((?:Mrs?|Ms)\.?\))+$/;
const CAPITALIZED_WORD = /^[("“]?\p{Lu}[\p{L}'’.-]*[)"”]?,?$/u;
const LOWERCASE_FULL_NAME = /^\p{Ll}+ [\p{Ll}-]+$/u;
const NAME_PARTICLE = /^(?:van|von|de[rnl]?|d[aiu]|dos|la|le|bin|al|ter|zu)$/;
const MAX_LATIN_WORD_COUNT = 4;
/** Korean given names contain syllables that are also English function words: "Kim In Ho". */
const ROMANIZED_SURNAME = /\b(?:kim|lee|park|choi|jung|jeong|kang|cho|yoon|jang|lim|han|hwang)\b/i;

const BUSINESS_WORD = new RegExp(
  [LATIN_INDUSTRY, LATIN_FUNCTION, LATIN_PLACE, CJK_INDUSTRY, CJK_FUNCTION, `^${ANY_LABEL}$`].join(
    '|',
  ),
  'i',
);

function parseCjkName(text: string): PersonName | null {
  const compactName = removeSpaces(text);
  if (BUSINESS_WORD.test(compactName) || isSlogan(compactName)) return null;
  if (CHINESE_NAME.test(compactName) || KOREAN_NAME.test(compactName)) {
    return { name: compactName, shapeScore: 2 };
  }
  // A single space separates a Japanese surname from the given name; more are letter spacing.
  const hasTwoParts = text.split(' ').length === 2;
  const name = hasTwoParts ? text : compactName;
  if (JAPANESE_NAME.test(compactName)) return { name, shapeScore: 2 };
  return OTHER_CJK_NAME.test(name) ? { name, shapeScore: hasTwoParts ? 1 : 0 } : null;
}

function parseLatinName(name: string): PersonName | null {
  if (BUSINESS_WORD.test(name)) return null;
  const isRomanized = ROMANIZED_SURNAME.test(name);
  if (!isRomanized && isSlogan(name.replace(/["“]/g, ''))) return null;
  if (LOWERCASE_FULL_NAME.test(name)) return { name, shapeScore: -2 };
  const words = name.split(' ').filter((word) => !NAME_PARTICLE.test(word));
  // The second syllable of a romanized given name is often lowercase: "Kim Min su".
  const isNameWord = (word: string) =>
    CAPITALIZED_WORD.test(word) || (isRomanized && /^[a-z]{2,6},?$/.test(word));
  if (name.length < 3 || words.length > MAX_LATIN_WORD_COUNT || !words.every(isNameWord)) {
    return null;
  }
  if (words.length > 1) return { name, shapeScore: 1 };
  // A single uppercase word is almost always a logo.
  return name === name.toUpperCase() ? null : { name, shapeScore: -1 };
}

/** Returns the name without honorifics and letter spacing, or null if `text` cannot be a name. */
export function parsePersonName(text: string): PersonName | null {
  if (isTitle(text) || isDepartment(text) || hasLegalForm(text)) return null;
  return containsCjk(text)
    ? parseCjkName(text.replace(CJK_HONORIFICS, ''))
    : parseLatinName(text.replace(LATIN_HONORIFICS, '').replace(CREDENTIALS, ''));
}
