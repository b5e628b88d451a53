import type { visits as english } from '../en/visits';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const visits: KoreanCatalogue<typeof english> = {};
