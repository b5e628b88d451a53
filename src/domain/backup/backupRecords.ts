import type { Clip } from '../clip/clip';
import type { Exhibitor } from '../exhibitor/exhibitor';
import type { FollowUp } from '../followUp/followUp';
import type { InterpreterTurn } from '../interpreter/interpreterTurn';
import type { Photo } from '../photo/photo';
import type { Phrase } from '../phrase/phrase';
import type { Settings } from '../settings/settings';
import type { Hall } from '../show/hall';
import type { Show } from '../show/show';
import type { CustomTemplate } from '../template/template';
import type { Term } from '../terms/visitTerm';
import type { Visit } from '../visit/visit';
import type { Contact } from '../visit/visitContact';

/** Excludes the cloud summary's consent and address, so that no file can redirect transcripts. */
type BackupSettings = { readonly id: string } & Pick<
  Settings,
  'interfaceLanguage' | 'defaultCounterpartLanguage' | 'authorName' | 'department'
>;

interface BackupEntities {
  shows: Show;
  halls: Hall;
  exhibitors: Exhibitor;
  visits: Visit;
  clips: Clip;
  photos: Photo;
  contacts: Contact;
  followUps: FollowUp;
  terms: Term;
  turns: InterpreterTurn;
  templates: CustomTemplate;
  phrases: Phrase;
  settings: BackupSettings;
}

export type BackupRecords = {
  readonly [Key in keyof BackupEntities]: readonly BackupEntities[Key][];
};

export function countRecords(records: BackupRecords): number {
  return Object.values(records).reduce((count, entities) => count + entities.length, 0);
}

export function collectIds(entities: readonly { readonly id: string }[]): Set<string> {
  return new Set(entities.map(({ id }) => id));
}

/** Returns the `archived` entities whose id no `stored` entity has. */
export function selectAbsent<T extends { readonly id: string }>(
  stored: readonly T[],
  archived: readonly T[],
): T[] {
  const storedIds = collectIds(stored);
  return archived.filter(({ id }) => !storedIds.has(id));
}
