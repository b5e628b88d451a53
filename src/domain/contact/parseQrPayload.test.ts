import fc from 'fast-check';

import { parseQrPayload } from './parseQrPayload';

test('reads a vCard with LF line breaks', () => {
  expect(
    parseQrPayload('BEGIN:VCARD\nVERSION:3.0\nFN:张伟\nTEL:13823456789\nEND:VCARD\n'),
  ).toMatchObject({ kind: 'contact', fields: { name: '张伟', phones: ['13823456789'] } });
});

test('reads a MeCard with escaped delimiters', () => {
  const payload = String.raw`MECARD:N:Doe,Jane;ORG:A\;B;TEL:5550100;TEL:5550101;URL:https\://ab.example;;`;
  expect(parseQrPayload(payload).fields).toMatchObject({
    name: 'Jane Doe',
    company: 'A;B',
    phones: ['5550100', '5550101'],
    website: 'https://ab.example',
  });
});

test.each([
  'https://u.wechat.com/EAbc123',
  'http://weixin.qq.com/r/AbC-123',
  'https://work.weixin.qq.com/u/vc123',
])('recognizes %s as a WeChat code', (url) => {
  expect(parseQrPayload(url)).toEqual({ kind: 'wechat', url });
});

test.each([
  'https://supplier.example/catalogue',
  'https://u.wechat.com.supplier.example/a',
  'BEGIN:VCARD\nVERSION:3.0\nFN:Truncated',
  'MECARD:;;',
  '',
])('keeps %j as text', (text) => {
  expect(parseQrPayload(text)).toEqual({ kind: 'text', text });
});

test('returns a contact or the unchanged text for arbitrary content', () => {
  const prefixes = fc.constantFrom('MECARD:N', 'BEGIN:VCARD\nVERSION:3.0\nN');
  fc.assert(
    fc.property(prefixes, fc.string(), (prefix, body) => {
      const text = `${prefix}${body}\nEND:VCARD`;
      const payload = parseQrPayload(text);
      expect(payload.kind === 'contact' || payload.text === text).toBe(true);
    }),
  );
});
