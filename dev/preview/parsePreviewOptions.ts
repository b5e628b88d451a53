import { z } from 'zod';

import { INTERFACE_LANGUAGES } from '../../src/domain/language/language';
import type { RouteParameters } from '../../src/routes';

const previewOptionsSchema = z.object({
  language: z.enum(INTERFACE_LANGUAGES).optional(),
  /** The value that layouts read from useWindowDimensions. It does not enlarge text by itself. */
  fontScale: z.coerce.number().optional(),
  scenario: z
    .enum([
      'emptyShow',
      'imported',
      'newVisit',
      'trip',
      'activeVisit',
      'longNames',
      'sharedBooth',
      'databaseError',
    ])
    .optional(),
  /** The route to open, with the scenario's ids as its parameters. An unknown name opens Shows. */
  screen: z.custom<keyof RouteParameters>().optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
