import type { visit as english } from '../en/visit';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const visit: KoreanCatalogue<typeof english> = {};
