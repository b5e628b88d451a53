import { decode as decodeQuotedPrintable } from 'quoted-printable';
import type Vcard from 'vcf';

import type { ContactFields } from './contact';
import { splitEscapedText, unescapeText } from './escapedText';
import { loadVcardClass } from './loadVcardClass';
import { joinNameParts } from './script';

const QUOTED_PRINTABLE = /quoted-printable/i;

/** vcf requires CRLF and does not join the soft line breaks of quoted-printable values. */
function normalizeLineBreaks(text: string): string {
  let isQuotedPrintable = false;
  return text
    .trim()
    .split(/\r*\n|\r/)
    .map((line) => {
      const [header = ''] = line.split(':', 1);
      isQuotedPrintable =
        (isQuotedPrintable || QUOTED_PRINTABLE.test(header)) && line.endsWith('=');
      return isQuotedPrintable ? line.slice(0, -1) : `${line}\r\n`;
    })
    .join('');
}

function decodeProperty(property: Vcard.Property): string {
  const [, { encoding, type, charset = 'utf-8' }] = property.toJSON();
  // vCard 2.1 allows a parameter without its name, which vcf reads as a type.
  if (!QUOTED_PRINTABLE.test(String(encoding ?? type))) return property.valueOf();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Defers the encoding tables until first use; callers are synchronous.
  const codecs: typeof import('@exodus/bytes/encoding.js') = require('@exodus/bytes/encoding.js');
  const binaryText = decodeQuotedPrintable(property.valueOf());
  const bytes = Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
  return new codecs.TextDecoder(String(charset)).decode(bytes);
}

function listProperties(card: Vcard, key: string): Vcard.Property[] {
  return [card.data[key] ?? []].flat().filter((property) => Boolean(property.valueOf()));
}

function readValues(properties: readonly Vcard.Property[]): string[] {
  const values = properties.map((property) =>
    unescapeText(decodeProperty(property)).replace(/^(?:tel|mailto):/i, ''),
  );
  return [...new Set(values)].filter(Boolean);
}

function readText(card: Vcard, key: string): string {
  const [property] = listProperties(card, key);
  return property ? unescapeText(decodeProperty(property)) : '';
}

function readComponents(card: Vcard, key: string): string[] {
  const [property] = listProperties(card, key);
  return property ? splitEscapedText(decodeProperty(property), ';').map(unescapeText) : [];
}

function readContactFields(card: Vcard): ContactFields {
  const [familyName = '', givenName = ''] = readComponents(card, 'n');
  const phones = listProperties(card, 'tel').filter((tel) => !tel.is('fax') || tel.is('voice'));
  return {
    name: readText(card, 'fn') || joinNameParts(familyName, givenName),
    localName: readText(card, 'xLocalName'),
    title: readText(card, 'title'),
    company: readComponents(card, 'org')[0] ?? '',
    localCompany: readText(card, 'xLocalCompany'),
    phones: readValues(phones),
    emails: readValues(listProperties(card, 'email')).filter((email) => email.includes('@')),
    website: readText(card, 'url'),
    wechatId: readText(card, 'xWechat'),
  };
}

/** Reads vCard 2.1, 3.0 and 4.0. Returns an empty array if `text` is malformed. */
export function parseVcards(text: string): ContactFields[] {
  try {
    return loadVcardClass().parse(normalizeLineBreaks(text)).map(readContactFields);
  } catch {
    // vcf throws on a missing delimiter or version, and TextDecoder on an unknown charset.
    return [];
  }
}
