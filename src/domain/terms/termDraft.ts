import { z } from 'zod';

import { TERM_KINDS, type TermValue } from './term';
import { TERM_DIMENSIONS } from './termUnits';
import type { TermContent } from './visitTerm';

export const TERM_DRAFT_ERRORS = [
  'invalidNumber',
  'invalidRange',
  'invalidPercent',
  'missingCode',
] as const;
type TermDraftError = (typeof TERM_DRAFT_ERRORS)[number];

const MAX_PERCENT = 100;
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/;
const DECIMAL_PATTERN = /^(?:\d{1,12}(?:\.\d{0,6})?|\.\d{1,6})$/;

const fieldsSchema = z.object({
  kind: z.enum(TERM_KINDS),
  min: z.string().trim(),
  max: z.string().trim(),
  unit: z.string().nullable(),
  code: z.string().trim(),
  quantityBreak: z.string().trim(),
  taxBasis: z.enum(['included', 'excluded']).nullable(),
  product: z.string().trim(),
});

/** The term form's fields as typed. Fields that do not apply to `kind` are ignored. */
export type TermDraft = z.input<typeof fieldsSchema>;

/** Returns NaN for invalid text. A comma that does not group thousands is a decimal separator. */
function parseAmount(text: string): number {
  const normalizedText = text.normalize('NFKC');
  const decimalText = GROUPED_NUMBER_PATTERN.test(normalizedText)
    ? normalizedText.replace(/,/g, '')
    : normalizedText.replace(',', '.');
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : NaN;
}

function parseValue({ kind, min, max, unit, code, quantityBreak, taxBasis }: TermDraft): TermValue {
  const dimension = TERM_DIMENSIONS[kind];
  if (dimension === 'code') {
    const normalizedCode = kind === 'incoterm' ? code.toUpperCase() : code;
    return { kind, min: null, max: null, unit: null, code: normalizedCode };
  }
  return {
    kind,
    min: parseAmount(min),
    max: parseAmount(max || min),
    unit,
    code: null,
    ...(kind === 'unitPrice' &&
      quantityBreak !== '' && { quantityBreak: parseAmount(quantityBreak) }),
    ...(dimension === 'money' && taxBasis !== null && { taxBasis }),
  };
}

function findError({
  min,
  max,
  unit,
  code,
  quantityBreak,
}: TermValue): [field: keyof TermDraft, error: TermDraftError] | null {
  if (min === null || max === null) return code === '' ? ['code', 'missingCode'] : null;
  if (Number.isNaN(min)) return ['min', 'invalidNumber'];
  if (Number.isNaN(max)) return ['max', 'invalidNumber'];
  if (max < min) return ['max', 'invalidRange'];
  if (unit === 'percent' && max > MAX_PERCENT) {
    return [min > MAX_PERCENT ? 'min' : 'max', 'invalidPercent'];
  }
  return Number.isNaN(quantityBreak) ? ['quantityBreak', 'invalidNumber'] : null;
}

export const termDraftSchema = fieldsSchema.transform((draft, context): TermContent => {
  const value = parseValue(draft);
  const error = findError(value);
  if (error) context.addIssue({ code: 'custom', path: [error[0]], message: error[1] });
  return { value, product: draft.product };
});

export function buildTermDraft({ value, product }: TermContent): TermDraft {
  return {
    kind: value.kind,
    min: String(value.min ?? ''),
    max: value.max === value.min ? '' : String(value.max ?? ''),
    unit: value.unit,
    code: value.code ?? '',
    quantityBreak: String(value.quantityBreak ?? ''),
    taxBasis: value.taxBasis ?? null,
    product,
  };
}
