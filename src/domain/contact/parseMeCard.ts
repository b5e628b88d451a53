import { type ContactFields, EMPTY_CONTACT_FIELDS } from './contact';
import { splitEscapedText, unescapeText } from './escapedText';
import { joinNameParts } from './script';

/** Reads the properties that follow "MECARD:". */
export function parseMeCard(body: string): ContactFields {
  const properties = splitEscapedText(body, ';').map((property) => property.trim());
  const listRawValues = (key: string) =>
    properties
      .filter((property) => property.toUpperCase().startsWith(`${key}:`))
      .map((property) => property.slice(key.length + 1));
  const listValues = (...keys: string[]) =>
    [...new Set(keys.flatMap(listRawValues).map(unescapeText))].filter(Boolean);

  const [rawName = ''] = listRawValues('N');
  const [familyName = '', givenName = ''] = splitEscapedText(rawName, ',').map(unescapeText);
  return {
    ...EMPTY_CONTACT_FIELDS,
    name: joinNameParts(familyName, givenName),
    title: listValues('TITLE', 'TIL')[0] ?? '',
    company: listValues('ORG')[0] ?? '',
    phones: listValues('TEL', 'TEL-AV'),
    emails: listValues('EMAIL'),
    website: listValues('URL')[0] ?? '',
  };
}
