import { normalizeSearchText, normalizeWords } from '../../search/normalizeText';
import { hasLegalForm, resemblesDomain } from '../companyName';
import { containsCjk } from '../script';
import type { CardContext, CardLine } from './cardLine';
import { endsWithIndustry, isTitle } from './classifyText';
import { areAdjacent } from './geometry';
import { parsePersonName } from './personName';
import { type Candidate, selectBestPerScript, sumEvidence } from './selectBest';

const MIN_NAME_SCORE = 3;
const PROMINENT_FONT_RATIO = 1.3;

/** True if a mailbox is built from the words of `name`: "jane.doe", "jdoe" or "jane". */
function matchesMailbox(name: string, emails: readonly string[]): boolean {
  const words = normalizeWords(name).trim().split(' ');
  return emails.some((email) => {
    const [mailbox = ''] = email.split('@');
    const mailboxParts = mailbox.split(/[^a-z]+/);
    return words.some((word) =>
      word.length >= 3 ? mailbox.includes(word) : word.length === 2 && mailboxParts.includes(word),
    );
  });
}

/** True if `text` repeats a part of the company's name or domain, as a logo does. */
function isBrand(text: string, { lines, domains }: CardContext): boolean {
  const key = normalizeSearchText(text);
  const companyKeys = lines
    .filter((line) => hasLegalForm(line.text) || endsWithIndustry(line.text))
    .map((line) => normalizeSearchText(line.text));
  return resemblesDomain(text, domains) || companyKeys.some((company) => company.includes(key));
}

function scoreContext(line: CardLine, context: CardContext): number {
  const titles = context.lines.filter(({ text }) => isTitle(text));
  return sumEvidence([
    [matchesMailbox(line.text, context.emails), 3],
    [titles.some((title) => areAdjacent(line, title)), 2],
    [line.fontSize >= PROMINENT_FONT_RATIO * context.bodyFontSize, 2],
    [isBrand(line.text, context), -4],
  ]);
}

/** Returns the person's name in up to two scripts, Latin first. */
export function selectNames(context: CardContext): CardLine[] {
  const candidates = context.lines.flatMap((source): Candidate[] => {
    const parsedName = parsePersonName(source.text);
    if (!parsedName) return [];
    const line = { ...source, text: parsedName.name };
    return [{ line, score: parsedName.shapeScore + scoreContext(line, context) }];
  });
  const [best] = [...candidates].sort((first, second) => second.score - first.score);
  if (!best || best.score < MIN_NAME_SCORE) return [];

  // A name in the second script is printed beside the first, or else needs more evidence.
  const adjustedCandidates = candidates.map(({ line, score }) => {
    if (containsCjk(line.text) === containsCjk(best.line.text)) return { line, score };
    return { line, score: score + (areAdjacent(line, best.line) ? 2 : -1) };
  });
  return selectBestPerScript(adjustedCandidates, MIN_NAME_SCORE);
}
