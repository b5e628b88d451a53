import type { languageModels as english } from '../en/languageModels';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const languageModels: KoreanCatalogue<typeof english> = {};
