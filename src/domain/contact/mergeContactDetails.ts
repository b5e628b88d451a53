import { normalizeSearchText, normalizeWords } from '../search/normalizeText';
import type { ContactDetails } from '../visit/visitContact';
import { containsCjk } from './script';

/** Omits the country code and trunk prefix, which the two sides of a card print differently. */
const PHONE_KEY_LENGTH = 8;
const TITLE_SEPARATOR = ' / ';

type GetKey = (text: string) => string;

const getPhoneKey: GetKey = (phone) => phone.replace(/\D/g, '').slice(-PHONE_KEY_LENGTH);
const getAddressKey: GetKey = (address) =>
  address.toLowerCase().replace(/^(?:https?:\/\/)?(?:www\.)?|\/$/g, '');
const getNameKey: GetKey = (name) =>
  containsCjk(name) ? normalizeSearchText(name) : normalizeWords(name).split(' ').sort().join('');

function listDistinct(texts: readonly string[], getKey: GetKey = String): string[] {
  const keys = texts.map(getKey);
  return texts.filter((text, index) => text !== '' && keys.indexOf(getKey(text)) === index);
}

/** `conflict` means that each list has a value that the other lacks. */
function compareLists(first: readonly string[], second: readonly string[], getKey: GetKey) {
  const counts = [first, second].map((texts) => listDistinct(texts, getKey).length);
  if (counts.includes(0)) return 'unknown';
  const totalCount = listDistinct([...first, ...second], getKey).length;
  return totalCount === Math.max(...counts) ? 'match' : 'conflict';
}

/** Colleagues share an office phone or a sales address, so one common value is not sufficient. */
function isSamePerson(first: ContactDetails, second: ContactDetails): boolean {
  const getNames = ({ name, localName }: ContactDetails) => [name, localName];
  if (compareLists(getNames(first), getNames(second), getNameKey) === 'match') return true;
  const results = [
    compareLists(first.phones, second.phones, getPhoneKey),
    compareLists(first.emails, second.emails, getAddressKey),
  ];
  return results.includes('match') && !results.includes('conflict');
}

/** Returns the Latin text and then the CJK text, or null when one script has two distinct texts. */
function mergeScripts(texts: readonly string[]): string[] | null {
  const distinctTexts = listDistinct(texts, getNameKey);
  const latinTexts = distinctTexts.filter((text) => !containsCjk(text));
  const cjkTexts = distinctTexts.filter(containsCjk);
  return latinTexts.length > 1 || cjkTexts.length > 1 ? null : [...latinTexts, ...cjkTexts];
}

/** Returns null unless both describe one person and the result can hold every value of both. */
export function mergeContactDetails(
  first: ContactDetails,
  second: ContactDetails,
): ContactDetails | null {
  const names = mergeScripts([first.name, first.localName, second.name, second.localName]);
  const companies = mergeScripts([
    first.company,
    first.localCompany,
    second.company,
    second.localCompany,
  ]);
  const hasAccountConflict = (['website', 'wechatId', 'wechatNickname'] as const).some(
    (field) => compareLists([first[field]], [second[field]], getAddressKey) === 'conflict',
  );
  if (!names || !companies || hasAccountConflict || !isSamePerson(first, second)) return null;
  return {
    name: names[0] ?? '',
    localName: names[1] ?? '',
    title: listDistinct(
      [first.title, second.title].flatMap((title) => title.split(TITLE_SEPARATOR)),
      getNameKey,
    ).join(TITLE_SEPARATOR),
    company: companies[0] ?? '',
    localCompany: companies[1] ?? '',
    phones: listDistinct([...first.phones, ...second.phones], getPhoneKey),
    emails: listDistinct([...first.emails, ...second.emails], getAddressKey),
    website: first.website || second.website,
    wechatId: first.wechatId || second.wechatId,
    wechatNickname: first.wechatNickname || second.wechatNickname,
    note: listDistinct([first.note, second.note]).join('\n'),
  };
}
