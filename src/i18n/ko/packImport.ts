import type { packImport as english } from '../en/packImport';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const packImport: KoreanCatalogue<typeof english> = {};
