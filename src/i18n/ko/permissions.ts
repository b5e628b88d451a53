import type { permissions as english } from '../en/permissions';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const permissions: KoreanCatalogue<typeof english> = {};
