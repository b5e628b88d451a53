import type { templates as english } from '../en/templates';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const templates: KoreanCatalogue<typeof english> = {};
