import fc from 'fast-check';

import { EMPTY_CONTACT_FIELDS } from './contact';
import { formatVcards } from './formatVcards';
import { parseVcards } from './parseVcards';

const CONTACT = {
  name: 'Amy Li',
  localName: '李晓梅',
  title: 'Manager; Export',
  company: 'Ruida Co., Ltd.',
  localCompany: '宁波瑞达传动有限公司',
  phones: ['+86 139 5820 1147', '0574-8812 3456'],
  emails: ['amy@ruida.example'],
  website: 'https://ruida.example/en',
  wechatId: 'amy_li88',
};

test('round-trips every field of several contacts', () => {
  const contacts = [CONTACT, { ...EMPTY_CONTACT_FIELDS, name: '김민수' }];
  expect(parseVcards(formatVcards(contacts))).toEqual(contacts);
});

test('round-trips long text with delimiters and surrogate pairs through UTF-8', () => {
  const unit = fc.constantFrom('a', 'n', '\\', ';', ',', ':', '=', '王', '𠮷', 'b c');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 200, size: 'max' }), (text) => {
      const contact = { ...CONTACT, name: text, company: text };
      expect(parseVcards(Buffer.from(formatVcards([contact])).toString())).toEqual([contact]);
    }),
  );
});

test('escapes a line break, so that a value cannot add a property', () => {
  const text = formatVcards([{ ...CONTACT, note: 'Booth A1\r\nTEL:5550100' }]);
  expect(parseVcards(text)[0].phones).toEqual(CONTACT.phones);
});

test('repeats the WeChat ID in the note', () => {
  const text = formatVcards([{ ...EMPTY_CONTACT_FIELDS, wechatId: 'amy_li88' }]);
  expect(text).toContain('NOTE:WeChat: amy_li88\r\n');
});

test('uses the company as the display name of a contact without a name', () => {
  expect(formatVcards([{ ...EMPTY_CONTACT_FIELDS, company: 'Ruida' }])).toContain('FN:Ruida\r\n');
});
