import type { showHome as english } from '../en/showHome';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const showHome: KoreanCatalogue<typeof english> = {};
