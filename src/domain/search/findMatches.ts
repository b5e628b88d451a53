import type { Exhibitor } from '../exhibitor/exhibitor';
import type { SearchRequest, SearchResult } from './search';
import type { SearchKeys } from './searchKeys';
import {
  buildRankConditions,
  buildTermCondition,
  parseSearchTerms,
  type TextCondition,
} from './searchQuery';
import { convertToKeystrokes } from './transliterate';

/** The part of an exhibitor that a search reads. */
export type SearchEntry = SearchKeys & Pick<Exhibitor, 'id' | 'hallId' | 'isTarget' | 'isVisited'>;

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

function filterByTerms(entries: readonly SearchEntry[], terms: readonly string[]) {
  return terms
    .map((term) => compileCondition(buildTermCondition(term)))
    .reduce((matches, hasTerm) => matches.filter((entry) => hasTerm(entry.searchText)), entries);
}

/** When nothing matches, reads the last Hangul syllable as incomplete: 삼서 precedes 삼성. */
function matchQuery(entries: readonly SearchEntry[], query: string) {
  const terms = parseSearchTerms(query);
  const showMatches = filterByTerms(entries, terms);
  const lastTerm = terms.at(-1) ?? '';
  const keystrokes = convertToKeystrokes(lastTerm);
  if (showMatches.length > 0 || keystrokes === lastTerm) return { terms, showMatches };

  const keystrokeTerms = [...terms.slice(0, -1), keystrokes];
  return { terms: keystrokeTerms, showMatches: filterByTerms(entries, keystrokeTerms) };
}

/** Returns a copy of `entries` in the binary order of `key`, with ties ordered by id. */
export function sortEntries(entries: Iterable<SearchEntry>, key: keyof SearchKeys): SearchEntry[] {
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

/** Filters, counts and ranks `entries`, which are one show's in the order of `sortKey`. */
export function findMatches(
  entries: readonly SearchEntry[],
  request: SearchRequest,
): SearchMatches {
  const { hallId, filter } = request;
  const { terms, showMatches } = matchQuery(entries, request.query);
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
