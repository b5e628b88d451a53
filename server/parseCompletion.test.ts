import fc from 'fast-check';

import { buildCompletion, MODEL_SUMMARY } from '../test/startFakeModelServer';
import { HttpError } from './HttpError';
import { parseCompletion } from './parseCompletion';

function buildContent(overrides = {}) {
  return JSON.stringify({ ...MODEL_SUMMARY, ...overrides });
}

test('reads JSON inside a code fence', () => {
  const content = ['```json', buildContent(), '```', ''].join('\n');

  expect(parseCompletion(buildCompletion(content))).toEqual(MODEL_SUMMARY);
});

test('removes fields that are not in the contract', () => {
  expect(parseCompletion(buildCompletion(buildContent({ poem: 'text' })))).toEqual(MODEL_SUMMARY);
});

test('keeps the first five distinct, non-blank key points', () => {
  const content = buildContent({ keyPoints: ['a', ' ', 'a ', 'b', 'c', 'd', 'e', 'f'] });

  expect(parseCompletion(buildCompletion(content)).keyPoints).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test.each([
  ['no choice', { choices: [] }, 'not a chat completion'],
  ['null content', buildCompletion(null), 'not JSON'],
  ['truncated output', buildCompletion('{"summary":', 'length'), 'token limit'],
  ['a blank summary', buildCompletion(buildContent({ summary: ' ' })), 'schema'],
  ['a missing list', buildCompletion(buildContent({ followUps: undefined })), 'schema'],
  ['an oversized item', buildCompletion(buildContent({ keyPoints: ['a'.repeat(301)] })), 'schema'],
])('rejects a completion with %s', (_name, completion, expectedMessage) => {
  expect(() => parseCompletion(completion)).toThrow(expectedMessage);
});

test('rejects arbitrary bodies and content with an HttpError', () => {
  const completions = fc.oneof(fc.json(), fc.string()).map((content) => buildCompletion(content));

  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), completions), (completion) => {
      expect(() => parseCompletion(completion)).toThrow(HttpError);
    }),
  );
});
