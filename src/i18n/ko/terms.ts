import type { terms as english } from '../en/terms';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const terms: KoreanCatalogue<typeof english> = {};
