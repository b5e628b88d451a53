import { extractBrand, hasLegalForm, removeLegalForm, resemblesDomain } from '../companyName';
import { containsCjk } from '../script';
import type { CardContext, CardLine } from './cardLine';
import { endsWithIndustry, isDepartment, isSlogan, isTitle } from './classifyText';
import { areAdjacent } from './geometry';
import { selectBestPerScript, sumEvidence } from './selectBest';
import { CJK_FUNCTION, LATIN_FUNCTION } from './vocabulary/titles';

const MIN_COMPANY_SCORE = 3;
const PROMINENT_FONT_RATIO = 1.15;
/** A line about a parent, a partner or a bank: "A subsidiary of Acme Inc.", "An Acme Company". */
const AFFILIATION =
  /\b(?:subsidiary|member|division|part|distributor|dealer|agent) (?:of|for)\b|^an? .* company$|开户|支行|예금주|代理[商店]|旗下/i;
const LEADING_FUNCTION = new RegExp(`^(?:${LATIN_FUNCTION}|${CJK_FUNCTION})`, 'i');

function isTranslationOf(line: CardLine, company: CardLine): boolean {
  const hasOtherScript = containsCjk(line.text) !== containsCjk(company.text);
  return hasOtherScript && areAdjacent(line, company) && hasLegalForm(company.text);
}

function scoreCompany(line: CardLine, context: CardContext): number {
  const { text } = line;
  if (isTitle(text) || AFFILIATION.test(text) || removeLegalForm(text).trim() === '') return 0;
  const isOtherField =
    isSlogan(text) || isDepartment(text) || LEADING_FUNCTION.test(text) || text.includes(',');
  return sumEvidence([
    [hasLegalForm(text), 8],
    [resemblesDomain(text, context.domains), 3],
    [endsWithIndustry(text) && extractBrand(text) !== '', 2],
    [line.fontSize >= PROMINENT_FONT_RATIO * context.bodyFontSize, 1],
    [line.box === context.lines[0]?.box && context.emails.length > 0, 1],
    [context.lines.some((other) => isTranslationOf(line, other)), 2],
    [isOtherField && !hasLegalForm(text), -2],
  ]);
}

/** Returns the company in up to two scripts, Latin first. */
export function selectCompanies(context: CardContext, names: readonly CardLine[]): CardLine[] {
  const candidates = context.lines
    .filter((line) => !names.some((name) => name.box === line.box && line.text.includes(name.text)))
    .map((line) => ({ line, score: scoreCompany(line, context) }));
  const companies = selectBestPerScript(candidates, MIN_COMPANY_SCORE);
  // A single Latin word beside a CJK company name is its logo rather than its translation.
  return companies.length > 1 ? companies.filter(({ text }) => !/^[\w-]+$/.test(text)) : companies;
}
