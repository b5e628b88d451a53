import type { activeVisit as english } from '../en/activeVisit';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const activeVisit: KoreanCatalogue<typeof english> = {};
