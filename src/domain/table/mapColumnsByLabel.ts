import { classifyLabel, type LabelMatch, PARTIAL_MATCH_PENALTY } from './classifyLabel';
import { COMPANY_STEMS } from './headerSynonyms';
import { type ColumnSample, matchesMostValues } from './sampleColumns';
import type { ColumnMapping } from './table';

type Candidate = ColumnSample & LabelMatch;

const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const IMAGE_URL = /\.(?:png|jpe?g|gif|svg|webp)(?:\?|$)/i;
const FLAG_OR_JSON_OBJECT = /^(?:true|false|yes|no|\[\])$|^\[?\{/i;

/** False for an empty column, flags, embedded JSON, and ids under a label such as `Exhibitor`. */
function hasUsableValues({ field, values }: Candidate): boolean {
  return values.some(
    (value) => !FLAG_OR_JSON_OBJECT.test(value) && (field !== 'name' || /\D/.test(value)),
  );
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(hasUsableValues(second)) - Number(hasUsableValues(first)) || first.rank - second.rank
  );
}

/** Without a language in either label, two company columns are a pair if their scripts differ. */
function pairNamesByScript(candidates: readonly Candidate[]): readonly Candidate[] {
  const companyColumns = candidates
    .filter(({ rank }) => rank < COMPANY_STEMS.length)
    .filter(hasUsableValues);
  const latinColumn = companyColumns.find((column) => !matchesMostValues(column, CJK_CHARACTER));
  const cjkColumn = companyColumns.find((column) => matchesMostValues(column, CJK_CHARACTER));
  return latinColumn && cjkColumn ? [latinColumn, cjkColumn] : candidates.slice(0, 1);
}

/** Returns the name column, then the local name column if there is one. */
function selectNameColumns(allCandidates: readonly Candidate[]): readonly Candidate[] {
  const fullMatches = allCandidates.filter(({ rank }) => rank < PARTIAL_MATCH_PENALTY);
  const candidates = fullMatches.length > 0 ? fullMatches : allCandidates;
  if (candidates.every(({ language }) => language === null)) return pairNamesByScript(candidates);
  const [englishColumn, unmarkedColumn, localColumn] = ['english', null, 'local'].map((language) =>
    candidates.find((candidate) => candidate.language === language),
  );
  if (englishColumn && localColumn) return [englishColumn, localColumn];
  return [englishColumn, unmarkedColumn, localColumn].filter((column) => column !== undefined);
}

export function mapColumnsByLabel(columns: readonly ColumnSample[]): ColumnMapping {
  const candidates = columns
    .flatMap((column) => {
      const match = classifyLabel(column.label);
      return match && !matchesMostValues(column, IMAGE_URL) ? [{ ...column, ...match }] : [];
    })
    .sort(compareCandidates);
  const mapping: ColumnMapping = {};
  for (const { field, index } of candidates) mapping[field] ??= index;
  const [nameColumn, localNameColumn] = selectNameColumns(
    candidates.filter(({ field }) => field === 'name'),
  );
  if (nameColumn) mapping.name = nameColumn.index;
  if (localNameColumn) mapping.localName = localNameColumn.index;
  return mapping;
}
