import type { settings as english } from '../en/settings';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const settings: KoreanCatalogue<typeof english> = {};
