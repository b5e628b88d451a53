import fc from 'fast-check';

import { parseBackendUrl } from './parseBackendUrl';

test.each([
  [' https://Example.com/api/ ', 'https://example.com/api'],
  ['example.com:8443', 'https://example.com:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1:3000/', 'http://127.0.0.1:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('normalizes %j', (text, baseUrl) => {
  expect(parseBackendUrl(text)).toMatchObject({ errorCode: null, baseUrl });
});

test.each([
  [' ', 'empty'],
  ['http://example.com', 'insecure'],
  ['http://localhost.example.com', 'insecure'],
  ['http://localhost@example.com', 'invalid'],
  ['https://example.com?key=1', 'invalid'],
  ['ftp://example.com', 'invalid'],
  ['not a url', 'invalid'],
])('rejects %j as %s', (text, errorCode) => {
  expect(parseBackendUrl(text)).toEqual({ errorCode });
});

test('never throws or accepts HTTP for a public host', () => {
  fc.assert(
    fc.property(fc.oneof(fc.webUrl(), fc.string()), (text) => {
      expect(parseBackendUrl(text).baseUrl ?? '').not.toMatch(/^http:/);
    }),
  );
});
