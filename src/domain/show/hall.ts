export interface Hall {
  readonly id: string;
  readonly showId: string;
  readonly name: string;
  /** The directory of the plan's tiles, relative to the document directory. */
  readonly planImagePath: string | null;
  /** Size of the coordinate space of Exhibitor.position; 0 when the hall has no plan. */
  readonly widthPx: number;
  readonly heightPx: number;
  readonly planSource: 'pack' | 'manual' | null;
}

export type PlanSize = Pick<Hall, 'widthPx' | 'heightPx'>;

export interface StoredPlan extends PlanSize {
  readonly planImagePath: string;
}

export const EMPTY_PLAN = { planImagePath: null, widthPx: 0, heightPx: 0, planSource: null };
