import { rewriteAsTask } from './rewriteAsTask';

test.each([
  ['I will send you a quotation.', 'Receive a quotation'],
  ["We'll email the CAD files to you.", 'Receive the CAD files'],
  ['Could you send us your drawing?', 'Send drawing'],
  ['견적서와 사양서를 보내 드리겠습니다.', '견적서와 사양서 받기'],
  ['도면을 보내 주세요.', '도면 보내기'],
])('rewrites %j as %j', (sentence, expectedTask) => {
  expect(rewriteAsTask(sentence)).toBe(expectedTask);
});

test.each([
  'I will send samples if you pay the freight.',
  'I will send it.',
  'I will check with the factory.',
  '도면을 주시면 견적서를 보내 드리겠습니다.',
])('returns null for %j', (sentence) => {
  expect(rewriteAsTask(sentence)).toBeNull();
});
