import { removeSpaces } from '../../search/normalizeText';
import { hasLegalForm, removeLegalForm } from '../companyName';
import { CJK_RANGES, containsCjk } from '../script';
import {
  collapseLetterSpacing,
  endsWithIndustry,
  isAddress,
  isDepartment,
  isTitle,
} from './classifyText';
import { parsePersonName } from './personName';
import { IDENTITY_LABEL } from './vocabulary/labels';
import { CJK_FUNCTION, CJK_TITLE, LATIN_TITLE_MODIFIER } from './vocabulary/titles';

/** A slash between single letters is part of a word, as in "A/S". */
const FIELD_SEPARATOR = /[|丨│•●■◆]| [·・] |(?<!\b[A-Z])\/|\/(?![A-Z]\b)/;
const CJK_THEN_LATIN = new RegExp(`^(.*[${CJK_RANGES}]\\)?) ?(\\(?[A-Za-z][^${CJK_RANGES}]+)$`);
const LATIN_THEN_CJK = new RegExp(`^([A-Za-z][^${CJK_RANGES}]+?) ?(\\(?[${CJK_RANGES}].*)$`);
const CJK_TITLE_WORDS = new RegExp(`副?(?:${CJK_TITLE}|${CJK_FUNCTION})`, 'g');
const TITLE_MODIFIER = new RegExp(LATIN_TITLE_MODIFIER, 'i');
const FIELD_LABEL = new RegExp(`^${IDENTITY_LABEL} ?:`, 'i');
const MASK = '#';

type TextPair = readonly [string, string];

function trimField(text: string): string {
  return text.replace(/^[ ,:;·-]+|[ ,:;·(-]+$/g, '').replace(/^\(([^()]{2,})\)$/, '$1');
}

/** Returns the text before and after each match of the global pattern `boundary`. */
function listSplits(text: string, boundary: RegExp): TextPair[] {
  return [...text.matchAll(boundary)]
    .map(({ index }): TextPair => [trimField(text.slice(0, index)), trimField(text.slice(index))])
    .filter((parts) => parts.every(Boolean));
}

/** Splits "王伟 David Wang", but not "LS 산전(주)" or "R&D 팀장". */
function splitScripts(text: string): readonly string[] {
  const parts = (CJK_THEN_LATIN.exec(text) ?? LATIN_THEN_CJK.exec(text))?.slice(1).map(trimField);
  const cjkPart = parts?.find(containsCjk);
  const latinPart = parts?.find((part) => !containsCjk(part));
  if (!parts || !cjkPart || !latinPart) return [text];
  if (hasLegalForm(cjkPart) || endsWithIndustry(cjkPart)) {
    return latinPart.includes(' ') && removeLegalForm(cjkPart) !== '' ? parts : [text];
  }
  const isAcronym = /^[A-Z&]{2,4}$/.test(latinPart) && !isTitle(latinPart);
  return isAcronym && parsePersonName(cjkPart)?.shapeScore !== 2 ? [text] : parts;
}

/** Separates a company from the department, title or address that shares its line. */
function splitCompany(text: string): readonly string[] {
  const isCompany = (part: string) => hasLegalForm(part) && removeLegalForm(part).trim() !== '';
  const split =
    listSplits(text, / |(?<=公司)/g).find(
      ([head, tail]) =>
        isCompany(head) &&
        !hasLegalForm(tail) &&
        (isTitle(tail) || isDepartment(tail) || isAddress(tail)),
    ) ?? listSplits(text, /,| - /g).find(([head, tail]) => isTitle(head) && isCompany(tail));
  return split ?? [text];
}

/** Splits "영업팀 과장 김 민 수" and "张伟经理", preferring the longest name. */
function splitCjkNameAndTitle(text: string): TextPair | undefined {
  const maskedText = removeSpaces(text).replace(CJK_TITLE_WORDS, (word) =>
    MASK.repeat(word.length),
  );
  const hasSpaces = /[ (:,]/.test(text);
  const isValidSplit = (name: string, title: string, maskedName: string) =>
    !maskedName.includes(MASK) &&
    // Without a separator, only known words can delimit the name.
    (hasSpaces || maskedText.replaceAll(MASK, '') === name) &&
    (parsePersonName(name)?.shapeScore ?? 0) >= (hasSpaces ? 1 : 2) &&
    (isTitle(title) || isDepartment(title));

  return listSplits(text, hasSpaces ? /[ (:,]/g : /(?:)/g)
    .flatMap(([head, tail]): TextPair[] => {
      const maskedHead = maskedText.slice(0, removeSpaces(head).length);
      if (isValidSplit(head, tail, maskedHead)) return [[head, tail]];
      const maskedTail = maskedText.slice(-removeSpaces(tail).length);
      return isValidSplit(tail, head, maskedTail) ? [[tail, head]] : [];
    })
    .sort(([first], [second]) => second.length - first.length)[0];
}

/** Splits "Jane Doe, Sales Manager" and "Jane Doe Sales Manager", but not "Key Account Manager". */
function splitLatinNameAndTitle(text: string): TextPair | undefined {
  const isName = (part: string) =>
    parsePersonName(part)?.shapeScore === 1 && !TITLE_MODIFIER.test(part);
  const startsWithName = ([head, tail]: TextPair) => isName(head) && isTitle(tail);
  return (
    listSplits(text, /[,(:]| - /g)
      .reverse()
      .find(([head, tail]) => startsWithName([head, tail]) || startsWithName([tail, head])) ??
    listSplits(text, / /g).reverse().find(startsWithName)
  );
}

/** Returns a name and a title if `text` holds both, and otherwise `text` alone. */
export function splitNameAndTitle(text: string): readonly string[] {
  return (containsCjk(text) ? splitCjkNameAndTitle(text) : splitLatinNameAndTitle(text)) ?? [text];
}

/** Splits the text of one line at separators, after a company and between scripts; drops addresses. */
export function splitFields(text: string): string[] {
  return text
    .replace(FIELD_LABEL, '')
    .split(FIELD_SEPARATOR)
    .map(trimField)
    .map((part) => (hasLegalForm(collapseLetterSpacing(part)) ? collapseLetterSpacing(part) : part))
    .flatMap(splitCompany)
    .filter((part) => hasLegalForm(part) || !isAddress(part))
    .flatMap(splitScripts)
    .filter(Boolean);
}
