import type { recovery as english } from '../en/recovery';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const recovery: KoreanCatalogue<typeof english> = {};
