export interface Hall {
  readonly id: string;
  readonly showId: string;
  readonly name: string;
  /** Relative to the document directory. */
  readonly planImagePath: string | null;
  /** Size of the coordinate space of Exhibitor.position; 0 when the hall has no plan. */
  readonly widthPx: number;
  readonly heightPx: number;
  readonly planSource: 'pack' | 'manual' | null;
}
