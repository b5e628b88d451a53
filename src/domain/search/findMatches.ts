import type { Exhibitor } from '../exhibitor/exhibitor';
import type { SearchRequest, SearchResult } from './search';
import type { SearchKeys } from './searchKeys';
import {
  buildRankConditions,
  buildTermCondition,
  parseSearchTerms,
  type TextCondition,
} from './searchQuery';
import { buildTextColumn, filterBySubstring, type TextColumn } from './textColumn';
import { convertToKeystrokes } from './transliterate';

/** The part of an exhibitor that a search reads. */
export type SearchEntry = SearchKeys & Pick<Exhibitor, 'id' | 'hallId' | 'isTarget' | 'isVisited'>;

export interface SearchIndex {
  /** One show's entries, in the order of `sortKey`. */
  readonly entries: readonly SearchEntry[];
  readonly searchTexts: TextColumn;
}

interface SearchMatches extends Pick<SearchResult, 'terms' | 'counts'> {
  readonly ids: readonly string[];
}

type TextPredicate = (text: string) => boolean;

/** Composes closures once per query, so that testing an entry allocates nothing. */
function compileCondition(condition: TextCondition): TextPredicate {
  const compileAlternative = (substrings: readonly string[]) =>
    substrings
      .map<TextPredicate>((substring) => (text) => text.includes(substring))
      .reduce((first, second) => (text) => first(text) && second(text));
  return condition
    .map(compileAlternative)
    .reduce((first, second) => (text) => first(text) || second(text));
}

function scanIndex({ entries, searchTexts }: SearchIndex, condition: TextCondition): SearchEntry[] {
  const scanAlternative = ([firstSubstring = '', ...otherSubstrings]: readonly string[]) =>
    otherSubstrings.reduce(
      (matches, substring) => matches.filter((entry) => entry.searchText.includes(substring)),
      filterBySubstring(entries, searchTexts, firstSubstring),
    );
  return condition.map(scanAlternative).reduce((first, second) => {
    const union = new Set([...first, ...second]);
    return entries.filter((entry) => union.has(entry));
  });
}

/** Scans the index for the first term, and tests the other terms only on its matches. */
function filterByTerms(index: SearchIndex, terms: readonly string[]): readonly SearchEntry[] {
  const [firstCondition, ...otherConditions] = terms.map(buildTermCondition);
  if (!firstCondition) return index.entries;
  return otherConditions
    .map(compileCondition)
    .reduce(
      (matches, hasTerm) => matches.filter((entry) => hasTerm(entry.searchText)),
      scanIndex(index, firstCondition),
    );
}

/** When nothing matches, reads the last Hangul syllable as incomplete: 삼서 precedes 삼성. */
function matchQuery(index: SearchIndex, query: string) {
  const terms = parseSearchTerms(query);
  const showMatches = filterByTerms(index, terms);
  const lastTerm = terms.at(-1) ?? '';
  const keystrokes = convertToKeystrokes(lastTerm);
  if (showMatches.length > 0 || keystrokes === lastTerm) return { terms, showMatches };

  const keystrokeTerms = [...terms.slice(0, -1), keystrokes];
  return { terms: keystrokeTerms, showMatches: filterByTerms(index, keystrokeTerms) };
}

/** Returns a copy of `entries` in the binary order of `key`, with ties ordered by id. */
function sortEntries(entries: Iterable<SearchEntry>, key: keyof SearchKeys): SearchEntry[] {
  return [...entries].sort((first, second) => {
    if (first[key] === second[key]) return first.id < second.id ? -1 : 1;
    return first[key] < second[key] ? -1 : 1;
  });
}

/** Returns the first `limit` ids by rank. Entries of equal rank keep their order. */
function selectRankedIds(
  entries: readonly SearchEntry[],
  { query, limit }: SearchRequest,
): string[] {
  const rankPredicates = buildRankConditions(query).map(compileCondition);
  const ids = new Set<string>();
  for (const hasRank of [...rankPredicates, () => true]) {
    for (const entry of entries) {
      if (!hasRank(entry.rankText)) continue;
      if (ids.size >= limit) return [...ids];
      ids.add(entry.id);
    }
  }
  return [...ids];
}

export function buildSearchIndex(unsortedEntries: Iterable<SearchEntry>): SearchIndex {
  const entries = sortEntries(unsortedEntries, 'sortKey');
  return { entries, searchTexts: buildTextColumn(entries.map(({ searchText }) => searchText)) };
}

/** Filters, counts and ranks the entries of `index`. */
export function findMatches(index: SearchIndex, request: SearchRequest): SearchMatches {
  const { hallId, filter } = request;
  const { terms, showMatches } = matchQuery(index, request.query);
  const matches = hallId ? showMatches.filter((entry) => entry.hallId === hallId) : showMatches;
  const flaggedMatches = matches.filter((entry) => entry.isTarget || entry.isVisited);
  const targets = flaggedMatches.filter((entry) => entry.isTarget);
  const visited = flaggedMatches.filter((entry) => entry.isVisited);
  const selectorsByFilter = {
    all: () => matches,
    targets: () => sortEntries(targets, 'locationKey'),
    visited: () => visited,
    notVisited: () => matches.filter((entry) => !entry.isVisited),
  };
  return {
    terms,
    ids: selectRankedIds(selectorsByFilter[filter](), request),
    counts: {
      all: matches.length,
      targets: targets.length,
      visited: visited.length,
      notVisited: matches.length - visited.length,
    },
  };
}
