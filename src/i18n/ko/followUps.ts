import type { followUps as english } from '../en/followUps';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const followUps: KoreanCatalogue<typeof english> = {};
