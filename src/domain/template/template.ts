import type { LocalizedText } from '../language/language';
import type { TermKind } from '../terms/term';

export const INDUSTRIES = [
  'robots',
  'motors',
  'connectors',
  'pcbs',
  'sensors',
  'batteries',
  'machining',
  'moulding',
  'semiconductors',
  'general',
] as const;
export type Industry = (typeof INDUSTRIES)[number];

export interface Question {
  /** A question shared by several built-in templates has the same id in each. */
  readonly id: string;
  readonly text: LocalizedText;
  /** The commercial terms that the question asks for. */
  readonly termKinds: readonly TermKind[];
}

export interface Checkpoint {
  readonly id: string;
  readonly label: LocalizedText;
}

export interface Template {
  readonly id: string;
  /** The industry for which the template is preselected. Null means never. */
  readonly industry: Industry | null;
  readonly title: LocalizedText;
  readonly questions: readonly Question[];
  readonly checkpoints: readonly Checkpoint[];
  /** Built-in templates are constants; only the user's templates are database rows. */
  readonly isBuiltIn: boolean;
}

export interface CustomTemplate extends Template {
  /** Ascending order in lists and in preselection. */
  readonly sortIndex: number;
}
