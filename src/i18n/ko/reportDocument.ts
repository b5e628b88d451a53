import type { reportDocument as english } from '../en/reportDocument';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const reportDocument: KoreanCatalogue<typeof english> = {};
