import type { Exhibitor } from '../exhibitor/exhibitor';
import { normalizeSearchText } from '../search/normalizeText';
import { type CompanyDomain, listCompanyDomains } from './companyDomains';
import { extractBrand, removeLegalForm } from './companyName';
import type { ContactFields } from './contact';
import { containsCjk } from './script';

const MAX_SUGGESTION_COUNT = 3;

/** The normalized values by which two companies are compared. */
interface CompanyKeys {
  readonly names: readonly string[];
  readonly brands: readonly string[];
  readonly domains: readonly string[];
  readonly domainNames: readonly string[];
}

/** Each rule is a key of the card, a key of the exhibitor, and the score if they share a value. */
const MATCH_RULES: readonly (readonly [keyof CompanyKeys, keyof CompanyKeys, number])[] = [
  ['names', 'names', 16],
  ['domains', 'domains', 8],
  ['brands', 'brands', 2],
  ['domainNames', 'names', 2],
  ['domainNames', 'domainNames', 1],
  ['domainNames', 'brands', 1],
  ['brands', 'domainNames', 1],
];
/** Only an equal name or domain reaches this score, and it hides the partial matches. */
const EXACT_MATCH_SCORE = 8;

function isDistinctive(key: string): boolean {
  return key.length >= (containsCjk(key) ? 2 : 3);
}

function buildCompanyKeys(
  companyNames: readonly (string | null)[],
  domains: readonly CompanyDomain[],
): CompanyKeys {
  const names = companyNames.flatMap((name) => (name ? name.normalize('NFKC').trim() : []));
  return {
    names: names.map((name) => normalizeSearchText(removeLegalForm(name))).filter(Boolean),
    brands: names.map(extractBrand).filter(isDistinctive),
    domains: domains.map(({ domain }) => domain),
    domainNames: domains.map(({ name }) => normalizeSearchText(name)).filter(isDistinctive),
  };
}

function scoreMatch(card: CompanyKeys, exhibitor: CompanyKeys): number {
  return MATCH_RULES.filter(([cardKey, exhibitorKey]) =>
    card[cardKey].some((value) => exhibitor[exhibitorKey].includes(value)),
  ).reduce((total, [, , score]) => total + score, 0);
}

/** Returns up to three exhibitors that match the company or web domain in `fields`, best first. */
export function suggestExhibitors<T extends Pick<Exhibitor, 'name' | 'localName' | 'website'>>(
  fields: ContactFields,
  exhibitors: readonly T[],
): T[] {
  const card = buildCompanyKeys([fields.company, fields.localCompany], listCompanyDomains(fields));
  if (card.names.length === 0 && card.domains.length === 0) return [];
  const matches = exhibitors.map((exhibitor) => {
    const domains = listCompanyDomains({ website: exhibitor.website ?? '', emails: [] });
    const keys = buildCompanyKeys([exhibitor.name, exhibitor.localName], domains);
    return { exhibitor, score: scoreMatch(card, keys) };
  });
  const minScore = matches.some(({ score }) => score >= EXACT_MATCH_SCORE) ? EXACT_MATCH_SCORE : 1;
  return matches
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ exhibitor }) => exhibitor);
}
