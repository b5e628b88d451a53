import type { cloudSummary as english } from '../en/cloudSummary';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const cloudSummary: KoreanCatalogue<typeof english> = {};
