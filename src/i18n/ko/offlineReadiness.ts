import type { offlineReadiness as english } from '../en/offlineReadiness';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const offlineReadiness: KoreanCatalogue<typeof english> = {};
