import { parseVcards } from './parseVcards';

const wrapProperty = (property, version = '2.1') =>
  `BEGIN:VCARD\nVERSION:${version}\n${property}\nEND:VCARD`;

test.each([
  ['2.1', 'TEL;CELL;VOICE:(202) 555-0143', '(202) 555-0143'],
  ['3.0', 'item1.TEL;TYPE=WORK:202-555-0178', '202-555-0178'],
  ['4.0', 'TEL;TYPE="cell,voice";VALUE=uri:tel:+12025550199', '+12025550199'],
])('reads a version %s phone', (version, property, expected) => {
  expect(parseVcards(wrapProperty(property, version))[0].phones).toEqual([expected]);
});

test('reads an email with bare type parameters', () => {
  const [contact] = parseVcards(wrapProperty('EMAIL;PREF;INTERNET:sales@example.com'));

  expect(contact.emails).toEqual(['sales@example.com']);
});

test('reads a card whose version line follows other properties', () => {
  const [contact] = parseVcards('BEGIN:VCARD\r\nFN:Mina Seo\r\nVERSION:2.1\r\nEND:VCARD');

  expect(contact.name).toBe('Mina Seo');
});

test('joins a quoted-printable value across a soft line break', () => {
  const property = 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=EC=84=9C=\n=EB=AF=B8=EB=82=98';

  expect(parseVcards(wrapProperty(property))[0].name).toBe('서미나');
});

test('reads every card of a file', () => {
  const contacts = parseVcards(`${wrapProperty('FN:Mina Seo')}\n${wrapProperty('FN:Ren Aoki')}`);

  expect(contacts.map(({ name }) => name)).toEqual(['Mina Seo', 'Ren Aoki']);
});

test.each([
  ['N:Doe;Jane', 'Jane Doe'],
  ['N:王;小明', '王小明'],
  ['N;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=8E=52=93=63', '山田'],
])('builds the name from %s', (property, expected) => {
  expect(parseVcards(wrapProperty(property))[0].name).toBe(expected);
});

test('omits a fax number', () => {
  expect(parseVcards(wrapProperty('TEL;WORK;FAX:5550100'))[0].phones).toEqual([]);
});
