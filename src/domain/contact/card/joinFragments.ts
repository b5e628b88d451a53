import { removeSpaces } from '../../search/normalizeText';
import { extractBrand, hasLegalForm, removeLegalForm } from '../companyName';
import { CJK_RANGES, containsCjk } from '../script';
import { type CardLine, compareLinePositions } from './cardLine';
import { isDepartment, isTitle } from './classifyText';
import {
  areAdjacent,
  findNearestLine,
  haveSimilarFontSize,
  isBelow,
  isRightOf,
  measureDistance,
  uniteBoxes,
} from './geometry';
import { LATIN_PLACE } from './vocabulary/companies';
import { ANY_LABEL, FAX_LABEL, LABEL_SUFFIX } from './vocabulary/labels';

const LABELS = new RegExp(`${ANY_LABEL}${LABEL_SUFFIX}`, 'gi');
const LEADING_LABEL = new RegExp(`^${ANY_LABEL}${LABEL_SUFFIX}(?:[: ]|\\.[ \\d+])`, 'i');
const LEADING_FAX_LABEL = new RegExp(`^${FAX_LABEL}`, 'i');
const NAME_FRAGMENT = new RegExp(`^[${CJK_RANGES}]{1,3}$`);
const LEADING_PLACE = new RegExp(`^${LATIN_PLACE} [^,]+$`, 'i');
const TRAILING_CONJUNCTION = /(?:[,&]| of| and)$/i;
const UNLABELLED_NUMBER = /^[\d ().+-]{7,}$/;
/** In multiples of the font size. */
const MAX_VALUE_DISTANCE = 8;
const MAX_NAME_FRAGMENT_DISTANCE = 2.5;

function isLabel(text: string): boolean {
  const remainder = text.replace(LABELS, '');
  return remainder !== text && /^[ .:/&()[\]]*$/.test(remainder);
}

function isNameFragment({ text }: CardLine): boolean {
  const fragment = removeSpaces(text);
  // Two-character surnames such as 阿部 end like a department.
  const isOtherField = isTitle(text) || (fragment.length > 2 && isDepartment(text));
  return NAME_FRAGMENT.test(fragment) && !isOtherField;
}

function isOnlyLegalForm({ text }: CardLine): boolean {
  return removeLegalForm(text) === '';
}

/** True if `next`, which follows `line` in the writing direction, belongs to the same field. */
function continuesInline(line: CardLine, next: CardLine): boolean {
  const distance = measureDistance(line, next);
  if (isLabel(line.text)) {
    return distance <= MAX_VALUE_DISTANCE && !isLabel(next.text) && !LEADING_LABEL.test(next.text);
  }
  if (isOnlyLegalForm(line) || isOnlyLegalForm(next)) return areAdjacent(line, next);
  return (
    distance <= MAX_NAME_FRAGMENT_DISTANCE &&
    haveSimilarFontSize(line, next) &&
    removeSpaces(line.text + next.text).length <= 5 &&
    [line, next].every(isNameFragment)
  );
}

function isWrappedCompany(line: CardLine, next: CardLine): boolean {
  if (containsCjk(line.text) !== containsCjk(next.text)) return false;
  if ([line, next].some(({ text }) => isTitle(text) || /[@:]|\d{3}/.test(text))) return false;
  if (isOnlyLegalForm(line)) return containsCjk(line.text);
  if (hasLegalForm(line.text) || !hasLegalForm(next.text)) return false;
  if (isOnlyLegalForm(next)) return true;
  const isIncomplete = extractBrand(next.text) === '' || LEADING_PLACE.test(line.text);
  return isIncomplete && haveSimilarFontSize(line, next) && !isDepartment(line.text);
}

/** True if `next`, the line under `line`, belongs to the same field. */
function continuesBelow(line: CardLine, next: CardLine): boolean {
  if (!areAdjacent(line, next)) return false;
  const isNumber = UNLABELLED_NUMBER.test(next.text);
  if (isLabel(line.text)) return isNumber || /^[a-z][\w-]+$/.test(next.text);
  const isIndented = next.box.x > line.box.x + line.fontSize;
  if (isNumber) return isIndented && LEADING_FAX_LABEL.test(line.text);
  const isWrappedTitle = isTitle(line.text) && TRAILING_CONJUNCTION.test(line.text);
  return isWrappedCompany(line, next) || (isWrappedTitle && !hasLegalForm(next.text));
}

function findContinuation(line: CardLine, lines: readonly CardLine[]): CardLine | undefined {
  const findNeighbor = (isOnSide: typeof isBelow) =>
    findNearestLine(
      line,
      lines.filter((other) => isOnSide(other, line)),
    );
  const right = line.isVertical ? undefined : findNeighbor(isRightOf);
  if (right && continuesInline(line, right)) return right;
  const below = findNeighbor(isBelow);
  if (!below) return undefined;
  const continuesLine = line.isVertical || below.isVertical ? continuesInline : continuesBelow;
  return continuesLine(line, below) ? below : undefined;
}

/** Joins the boxes of one field: a label and its value, a spaced-out name, a wrapped company. */
export function joinFragments(lines: readonly CardLine[]): CardLine[] {
  const joinedLines = new Set(lines);
  // Iteration also visits each joined line, so a field can grow by several fragments.
  for (const line of joinedLines) {
    const next = findContinuation(line, [...joinedLines]);
    if (!next) continue;
    joinedLines.delete(line);
    joinedLines.delete(next);
    joinedLines.add({
      ...line,
      text: `${line.text} ${next.text}`,
      box: uniteBoxes(line.box, next.box),
    });
  }
  return [...joinedLines].sort(compareLinePositions);
}
