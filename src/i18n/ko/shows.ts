import type { shows as english } from '../en/shows';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const shows: KoreanCatalogue<typeof english> = {};
