import type { backup as english } from '../en/backup';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const backup: KoreanCatalogue<typeof english> = {};
