import type { Exhibitor } from '../exhibitor/exhibitor';

export const EXHIBITOR_FILTERS = ['all', 'targets', 'visited', 'notVisited'] as const;
export type ExhibitorFilter = (typeof EXHIBITOR_FILTERS)[number];

/** Bounds the term count when the user pastes text. */
export const MAX_QUERY_LENGTH = 100;

export interface SearchRequest {
  readonly showId: string;
  readonly query: string;
  readonly filter: ExhibitorFilter;
  /** Null selects every hall. */
  readonly hallId: string | null;
  /** Maximum number of exhibitors to load. */
  readonly limit: number;
}

export interface SearchResult {
  readonly request: SearchRequest;
  /** The normalized words of `request.query`. */
  readonly terms: readonly string[];
  /** Ordered by rank, then by name; targets by rank, then by hall and booth. */
  readonly exhibitors: readonly Exhibitor[];
  /** The number of matches in the selected hall under each filter, regardless of `request.limit`. */
  readonly counts: Readonly<Record<ExhibitorFilter, number>>;
}
