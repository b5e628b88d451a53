import { z } from 'zod';

import { PackError, type PackPath } from './PackError';

const CATEGORY_SEPARATORS = /[;|；、\n]/;
const COMMAS = /[,，]/;

function cleanText(value: string | number | null | undefined): string | null {
  return (
    String(value ?? '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .normalize('NFC') || null
  );
}

/** A comma separates categories only when `text` has no other separator. */
function splitCategories(text: string): string[] {
  return text.split(CATEGORY_SEPARATORS.test(text) ? CATEGORY_SEPARATORS : COMMAS);
}

/** Accepts numbers, because JSON exporters write booth and hall codes such as 101 without quotes. */
const textSchema = z.union([z.string(), z.number()]).nullish().transform(cleanText);

const coordinateSchema = textSchema
  .transform((text) => (text === null ? null : Number(text)))
  .pipe(z.number().nullable());

const categoriesSchema = z
  .union([
    z.array(textSchema),
    z.string().transform((text) => splitCategories(text).map(cleanText)),
  ])
  .nullish()
  .transform((categories) => [...new Set(categories)].filter((category) => category !== null));

export const exhibitorRowSchema = z.object({
  name: textSchema,
  localName: textSchema,
  booth: textSchema,
  hall: textSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  country: textSchema,
  categories: categoriesSchema,
  website: textSchema,
});

const hallRowSchema = z.object({
  id: textSchema,
  name: textSchema,
  planImageBase64: z.string().nullish(),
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
