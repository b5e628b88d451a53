import type { contacts as english } from '../en/contacts';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const contacts: KoreanCatalogue<typeof english> = {};
