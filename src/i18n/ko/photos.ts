import type { photos as english } from '../en/photos';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const photos: KoreanCatalogue<typeof english> = {};
