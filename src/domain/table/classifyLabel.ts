import {
  ENGLISH_MARKERS,
  GRAMMATICAL_AFFIXES,
  HEADER_SYNONYMS,
  type LabelField,
  LOCAL_MARKERS,
} from './headerSynonyms';
import { COLUMN_FIELDS } from './table';

export interface LabelMatch {
  readonly field: LabelField;
  /** Lower is better. */
  readonly rank: number;
  readonly language: 'english' | 'local' | null;
}

/** Added to the rank of a label that has an unrecognized part, such as `Booth (sqm)`. */
export const PARTIAL_MATCH_PENALTY = 1000;

const MAX_LABEL_LENGTH = 80;
const SEGMENT_SEPARATOR = /[/\n()[\]【】&・]/;
const SINGLE_SCRIPT_RUN = /[a-z0-9]+|[^a-z0-9]+/g;
const JSON_KEY_PATH = /^\w+\.(\w[\w.]*)$/;
const LANGUAGE_MARKERS = [...ENGLISH_MARKERS, ...LOCAL_MARKERS];

/** Each pattern captures the leading affixes, the stem and the trailing affixes. */
const FIELD_PATTERNS = COLUMN_FIELDS.filter((field) => field !== 'localName').map((field) => {
  const { stems, affixes } = HEADER_SYNONYMS[field];
  const affix = [...affixes, ...GRAMMATICAL_AFFIXES, ...LANGUAGE_MARKERS].join('|');
  const affixGroup = `((?:${affix}){0,4}?)`;
  return { field, stems, pattern: new RegExp(`^${affixGroup}(${stems.join('|')})${affixGroup}$`) };
});

/** `公司名称 Company Name (EN)` gives `公司名称`, `companyname` and `en`. */
function splitLabel(label: string): string[] {
  return label
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .split(SEGMENT_SEPARATOR)
    .flatMap((part) => part.replace(/[^\p{L}\p{N}]/gu, '').match(SINGLE_SCRIPT_RUN) ?? []);
}

function matchSegment(segment: string) {
  for (const { field, stems, pattern } of FIELD_PATTERNS) {
    const [, prefix = '', stem, suffix = ''] = pattern.exec(segment) ?? [];
    if (stem) return { field, rank: stems.indexOf(stem), affixes: [prefix, suffix] };
  }
  return null;
}

function findLanguage(qualifiers: readonly string[]): LabelMatch['language'] {
  const hasMarker = (marker: string) =>
    qualifiers.some((text) => text.startsWith(marker) || text.endsWith(marker));
  if (ENGLISH_MARKERS.some(hasMarker)) return 'english';
  return LOCAL_MARKERS.some(hasMarker) ? 'local' : null;
}

function classifySegments(segments: readonly string[]): LabelMatch | null {
  const markers = segments.filter((segment) => LANGUAGE_MARKERS.includes(segment));
  const matches = segments.map(matchSegment).filter((match) => match !== null);
  // A `Hall / Stand` column is a booth column, whose cells also give the hall.
  const match =
    matches.find(({ field }) => field === 'booth' && matches[0]?.field === 'hall') ?? matches[0];
  if (!match) return null;
  const isPartial = matches.length + markers.length < segments.length;
  return {
    field: match.field,
    rank: match.rank + (isPartial ? PARTIAL_MATCH_PENALTY : 0),
    language: findLanguage([...markers, ...matches.flatMap(({ affixes }) => affixes)]),
  };
}

/** Returns the field that a column label or a dotted JSON key path names, or null. */
export function classifyLabel(label: string): LabelMatch | null {
  if (label.length > MAX_LABEL_LENGTH) return null;
  const match = classifySegments(splitLabel(label));
  const childPath = JSON_KEY_PATH.exec(label)?.[1];
  const childMatch = childPath ? classifyLabel(childPath) : null;
  // `stands.hall` is a hall, whereas `hall.name` is not a company's name.
  if (!childMatch || (match && ['name', match.field].includes(childMatch.field))) return match;
  return { ...childMatch, rank: childMatch.rank + PARTIAL_MATCH_PENALTY };
}

/** True for a label such as `English` or `中文`, which qualifies the label above it. */
export function isLanguageLabel(label: string): boolean {
  const segments = splitLabel(label);
  return segments.length > 0 && segments.every((segment) => LANGUAGE_MARKERS.includes(segment));
}
