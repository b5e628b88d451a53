import type { Clip } from '../clip/clip';
import type { Exhibitor } from '../exhibitor/exhibitor';
import type { FollowUp } from '../followUp/followUp';
import type { InterpreterTurn } from '../interpreter/interpreterTurn';
import type { Photo } from '../photo/photo';
import type { Term } from '../terms/visitTerm';
import type { Visit } from './visit';
import type { Contact } from './visitContact';

/** A visit with everything recorded during it. Each list is in chronological order. */
export interface VisitRecord {
  readonly visit: Visit;
  /** Null when Visit.exhibitorId is null. */
  readonly exhibitor: Exhibitor | null;
  readonly clips: readonly Clip[];
  readonly turns: readonly InterpreterTurn[];
  readonly photos: readonly Photo[];
  readonly followUps: readonly FollowUp[];
  readonly terms: readonly Term[];
  readonly contacts: readonly Contact[];
}
