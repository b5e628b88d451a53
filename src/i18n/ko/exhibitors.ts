import type { exhibitors as english } from '../en/exhibitors';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const exhibitors: KoreanCatalogue<typeof english> = {};
