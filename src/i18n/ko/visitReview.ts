import type { visitReview as english } from '../en/visitReview';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const visitReview: KoreanCatalogue<typeof english> = {};
