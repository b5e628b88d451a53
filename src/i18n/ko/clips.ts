import type { clips as english } from '../en/clips';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const clips: KoreanCatalogue<typeof english> = {};
