import type { Exhibitor } from '../exhibitor/exhibitor';
import type { ShowDetails } from '../show/showDetails';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_PACK_MEGABYTES = 100;
export const MAX_PLAN_MEGABYTES = 20;
/** A plan is decoded whole while its tiles are written, at 4 bytes a pixel. */
export const MAX_PLAN_MEGAPIXELS = 65;
export const MAX_ROW_COUNT = 100_000;

export interface ParseOptions {
  readonly signal?: AbortSignal;
  /** Receives the fraction of rows processed, in (0, 1]. */
  readonly onProgress?: (fraction: number) => void;
}

export interface PlanImage {
  readonly bytes: Uint8Array;
  readonly extension: string;
  readonly widthPx: number;
  readonly heightPx: number;
}

/** A plan in its stored form, from a pack that the app exported. */
export interface TiledPlan {
  readonly widthPx: number;
  readonly heightPx: number;
  readonly tiles: readonly { readonly fileName: string; readonly bytes: Uint8Array }[];
}

/** A problem with a hall's plan or coordinates that does not prevent the import. */
export interface PlanWarning {
  readonly code: 'outsidePlan' | 'missingPlan' | 'manualPlanKept';
  readonly hallName: string;
  /** The number of exhibitors whose coordinates are affected. */
  readonly count?: number;
}

export interface PackHall {
  readonly name: string;
  readonly plan: PlanImage | TiledPlan | null;
}

export type PackExhibitor = Pick<
  Exhibitor,
  | 'name'
  | 'localName'
  | 'boothCode'
  | 'hallName'
  | 'position'
  | 'country'
  | 'categories'
  | 'website'
>;

/** Has at least one exhibitor, no duplicates, and a hall for every `hallName`. */
export interface PackContent {
  readonly halls: readonly PackHall[];
  readonly exhibitors: readonly PackExhibitor[];
  /** Rows that have no name. */
  readonly skippedRowCount: number;
  /** Rows that were combined with an earlier row of the same name, hall and booth. */
  readonly duplicateRowCount: number;
}

export interface Pack extends PackContent {
  /** Null for a table, which lists only exhibitors. */
  readonly show: ShowDetails | null;
  readonly version: string | null;
}
