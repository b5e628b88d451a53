import type { visitCompany as english } from '../en/visitCompany';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const visitCompany: KoreanCatalogue<typeof english> = {};
