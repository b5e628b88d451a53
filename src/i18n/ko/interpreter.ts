import type { interpreter as english } from '../en/interpreter';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const interpreter: KoreanCatalogue<typeof english> = {};
