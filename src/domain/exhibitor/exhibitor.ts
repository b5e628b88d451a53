/** A booth's location in pixels of its hall's plan, from the top-left corner. */
export interface BoothPosition {
  readonly x: number;
  readonly y: number;
  readonly source: 'pack' | 'manual';
}

export interface Exhibitor {
  readonly id: string;
  readonly showId: string;
  readonly name: string;
  /** A second name in the exhibitor's own script. */
  readonly localName: string | null;
  /** Empty when the booth is unknown. */
  readonly boothCode: string;
  readonly hallId: string | null;
  /** Copy of Hall.name, so that a list row needs no join. */
  readonly hallName: string | null;
  readonly position: BoothPosition | null;
  readonly country: string | null;
  readonly categories: readonly string[];
  readonly website: string | null;
  /** What the user plans to ask; shown during the visit. */
  readonly note: string;
  readonly isTarget: boolean;
  /** True while a finished visit references this exhibitor; maintained by the visit writers. */
  readonly isVisited: boolean;
  readonly source: 'pack' | 'manual';
}
