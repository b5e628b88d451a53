import type { comparison as english } from '../en/comparison';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const comparison: KoreanCatalogue<typeof english> = {};
