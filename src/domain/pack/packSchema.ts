import { z } from 'zod';

import { PackError, type PackPath } from './PackError';

const CATEGORY_SEPARATORS = /[;|；、\n]/;
const COMMAS_OUTSIDE_PARENTHESES = /[,，](?![^(（]{0,100}[)）])/;
const LIST_LITERAL = /^\[(?:\s*["'](.*)["']\s*)?\]$/s;
const LIST_LITERAL_SEPARATOR = /["']\s*,\s*["']/;

const MISSING_VALUE = /^(?:[-–—/?]+|#?n\/a|null|#(?:ref|value|div\/0|num)!|#name\?)$/i;
const PLACEHOLDER_WORDS =
  'n\\.?a\\.?|nan|none|nil|tb[acd]|unknown|k\\.a\\.|미정|없음|待定|暂无|无|無|未定|なし';
const PLACEHOLDER_PHRASES =
  'to follow|to be (?:announced|assigned|confirmed|determined)|not (?:available|assigned|found)|(?:digital|online) only';
const PLACEHOLDER = new RegExp(`^(?:${PLACEHOLDER_WORDS})$|\\b(?:${PLACEHOLDER_PHRASES})\\b`, 'i');

type Cell = string | number | null | undefined;

/** Matches unless the text is printable ASCII with single spaces, which only needs trimming. */
const IRREGULAR_TEXT = /[^ -~]| {2}/;

function cleanText(cell: Cell): string | null {
  const text = String(cell ?? '');
  if (!IRREGULAR_TEXT.test(text)) return text.trim() || null;
  return (
    text
      .replace(/[\u200b\ufeff]/g, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .normalize('NFC') || null
  );
}

/** A comma separates categories only when `text` has no other separator. */
function splitCategories(text: string): string[] {
  const listLiteral = LIST_LITERAL.exec(text);
  if (listLiteral) return listLiteral[1]?.split(LIST_LITERAL_SEPARATOR) ?? [];
  return text.split(
    CATEGORY_SEPARATORS.test(text) ? CATEGORY_SEPARATORS : COMMAS_OUTSIDE_PARENTHESES,
  );
}

function discardMissingValue(text: string | null): string | null {
  return text === null || MISSING_VALUE.test(text) ? null : text;
}

/** Not applied to names, because `NA` or `TBC` can be a company. */
function discardPlaceholder(text: string | null): string | null {
  return text === null || PLACEHOLDER.test(text) ? null : discardMissingValue(text);
}

function cleanAttribute(cell: Cell): string | null {
  return discardPlaceholder(cleanText(cell));
}

/** A comma before one or two digits is a decimal separator; `1,234` is ambiguous and gives NaN. */
function parseCoordinate(cell: Cell): number | null {
  const text = cleanAttribute(cell);
  return text === null ? null : Number(text.normalize('NFKC').replace(/,(?=\d{1,2}$)/, '.'));
}

/** Accepts numbers, because JSON exporters write booth and hall codes such as 101 without quotes. */
const cellSchema = z.union([z.string(), z.number()]).nullish();

const textSchema = cellSchema.transform(cleanText);
const nameSchema = cellSchema.transform((cell) => discardMissingValue(cleanText(cell)));
const attributeSchema = cellSchema.transform(cleanAttribute);
const coordinateSchema = cellSchema
  .transform(parseCoordinate)
  .pipe(z.number().nullable())
  .default(null);

const categoriesSchema = z
  .union([
    z.string().transform((text) => splitCategories(text).map(cleanText)),
    z.array(textSchema),
  ])
  .nullish()
  .transform((categories) =>
    [...new Set(categories)].map(discardPlaceholder).filter((category) => category !== null),
  );

export const exhibitorRowSchema = z.object({
  name: nameSchema,
  localName: attributeSchema,
  booth: attributeSchema,
  hall: attributeSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  country: attributeSchema,
  categories: categoriesSchema,
  website: attributeSchema,
});

const hallRowSchema = z.object({
  id: textSchema,
  name: textSchema,
  isDefault: z.boolean().nullish(),
  planImageBase64: z.string().nullish(),
  planTiles: z
    .object({
      widthPx: z.int().positive(),
      heightPx: z.int().positive(),
      files: z.record(z.string(), z.string()),
    })
    .nullish(),
});

/** Exhibitor rows are validated one at a time, so that validation stops at the first failure. */
export const packDocumentSchema = z.object({
  version: textSchema,
  show: z
    .object({ name: textSchema, startDate: textSchema, endDate: textSchema, city: textSchema })
    .nullish(),
  halls: z.array(hallRowSchema).nullish(),
  exhibitors: z.array(z.unknown()).nullish(),
});

export type ExhibitorRow = z.output<typeof exhibitorRowSchema>;
export type HallRow = z.output<typeof hallRowSchema>;
export type PackDocument = z.output<typeof packDocumentSchema>;

/** Parses the `value` at `basePath`, or throws a PackError that names the first invalid field. */
export function parsePackValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  basePath: PackPath,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issuePath = result.error.issues[0]?.path ?? [];
  const path = [...basePath, ...issuePath.filter((key) => typeof key !== 'symbol')];
  const subject = path.filter((key) => typeof key === 'string').at(-1);
  throw new PackError(subject ? 'invalidValue' : 'notAPack', { path, subject });
}
