import { z } from 'zod';

import { LANGUAGES } from '../language/language';
import { buildIdentityKey } from './identityKey';
import type { Show } from './show';

/** The fields of a show that a pack or the show form supplies. */
export const showDetailsSchema = z
  .object({
    name: z.string().trim().min(1),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    city: z
      .string()
      .trim()
      .nullable()
      .transform((city) => city || null),
    counterpartLanguage: z.enum(LANGUAGES).nullable(),
    localCurrency: z.string().nullish(),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, { path: ['endDate'] });

export type ShowDetails = z.output<typeof showDetailsSchema>;

type ShowIdentity = Pick<Show, 'name' | 'startDate' | 'endDate'>;

/** A re-imported pack merges into the show with the same name and dates. */
export function isSameShow(first: ShowIdentity, second: ShowIdentity): boolean {
  return (
    first.startDate === second.startDate &&
    first.endDate === second.endDate &&
    buildIdentityKey(first.name) === buildIdentityKey(second.name)
  );
}

export function buildNewShow(
  details: ShowDetails,
  importedAt: Show['importedAt'],
): Omit<Show, 'id'> {
  return {
    ...details,
    importedAt,
    packVersion: null,
    localCurrency: details.localCurrency ?? null,
    reportPurpose: '',
    reportConclusion: null,
  };
}
