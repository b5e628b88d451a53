import type { summary as english } from '../en/summary';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const summary: KoreanCatalogue<typeof english> = {};
