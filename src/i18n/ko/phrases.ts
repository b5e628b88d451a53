import type { phrases as english } from '../en/phrases';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const phrases: KoreanCatalogue<typeof english> = {};
