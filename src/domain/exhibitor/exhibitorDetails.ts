import { z } from 'zod';

import type { Exhibitor } from './exhibitor';

const CATEGORY_SEPARATOR = /[,;，；、]/;

const optionalTextSchema = z
  .string()
  .trim()
  .transform((text) => text || null);

/** Splits typed text into distinct, non-empty categories. */
export function splitCategories(text: string): string[] {
  const categories = text.split(CATEGORY_SEPARATOR).map((category) => category.trim());
  return [...new Set(categories.filter(Boolean))];
}

/** Returns `text` without `category` when it lists it, and with `category` appended otherwise. */
export function toggleCategory(text: string, category: string): string {
  const categories = new Set(splitCategories(text));
  if (!categories.delete(category)) categories.add(category);
  return [...categories].join(', ');
}

/** Converts the text of the exhibitor form to the fields of a manual exhibitor. */
export const exhibitorDetailsSchema = z.object({
  name: z.string().trim().min(1),
  localName: optionalTextSchema,
  boothCode: z.string().trim(),
  hallName: optionalTextSchema,
  categories: z.string().transform(splitCategories),
  country: optionalTextSchema,
  website: optionalTextSchema,
});

export type ExhibitorFormValues = z.input<typeof exhibitorDetailsSchema>;
export type ExhibitorDetails = z.output<typeof exhibitorDetailsSchema>;

export function buildFormValues(exhibitor: Partial<Exhibitor>): ExhibitorFormValues {
  return {
    name: exhibitor.name ?? '',
    localName: exhibitor.localName ?? '',
    boothCode: exhibitor.boothCode ?? '',
    hallName: exhibitor.hallName ?? '',
    categories: exhibitor.categories?.join(', ') ?? '',
    country: exhibitor.country ?? '',
    website: exhibitor.website ?? '',
  };
}
