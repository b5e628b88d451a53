import type { ContactFields } from './contact';
import { escapeText } from './escapedText';
import { loadVcardClass } from './loadVcardClass';
import { containsCjk } from './script';

export type VcardContact = ContactFields & { readonly note?: string };

/** vcf folds lines by UTF-16 code unit, which can separate the halves of a surrogate pair. */
const FOLD_INSIDE_SURROGATE_PAIR = /([\ud800-\udbff])\r\n /g;

/** A CJK name stays whole, so that an address book in any locale shows it in the printed order. */
function formatStructuredName(name: string): string {
  const spaceIndex = containsCjk(name) ? -1 : name.lastIndexOf(' ');
  const familyName = name.slice(spaceIndex + 1);
  const givenName = name.slice(0, Math.max(spaceIndex, 0));
  return `${escapeText(familyName)};${escapeText(givenName)};;;`;
}

/** Address books ignore unknown X- properties, so the note repeats their values. */
function formatNote({ localName, localCompany, wechatId, note }: VcardContact): string {
  return [localName, localCompany, wechatId && `WeChat: ${wechatId}`, note]
    .filter(Boolean)
    .join('\n');
}

function formatVcard(contact: VcardContact): string {
  const Vcard = loadVcardClass();
  const card = new Vcard();
  const addText = (key: string, value: string | undefined, type?: string) => {
    if (value) card.add(key, escapeText(value), type ? { type } : {});
  };
  const name = contact.name || contact.localName;
  const company = contact.company || contact.localCompany;

  card.add('n', formatStructuredName(name));
  const displayNames = [name, company, contact.wechatId, ...contact.emails, ...contact.phones];
  card.add('fn', escapeText(displayNames.find(Boolean) ?? ''));
  addText('org', company);
  addText('title', contact.title);
  for (const phone of contact.phones) addText('tel', phone, 'work,voice');
  for (const email of contact.emails) addText('email', email, 'internet,work');
  if (contact.website) card.add('url', contact.website);
  addText('xLocalName', contact.localName);
  addText('xLocalCompany', contact.localCompany);
  addText('xWechat', contact.wechatId);
  addText('note', formatNote(contact));
  return card.toString('3.0').replace(FOLD_INSIDE_SURROGATE_PAIR, '\r\n $1') + Vcard.EOL;
}

/** Returns the content of a .vcf file with one vCard 3.0 for each contact. */
export function formatVcards(contacts: readonly VcardContact[]): string {
  return contacts.map(formatVcard).join('');
}
