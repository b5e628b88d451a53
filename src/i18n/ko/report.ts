import type { report as english } from '../en/report';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const report: KoreanCatalogue<typeof english> = {};
