import fc from 'fast-check';

import { addIsoDays, parseDeadline } from './parseDeadline';

const TUESDAY = '2027-03-16';

test.each([
  ['I will send it tonight.', '2027-03-16'],
  ['Call them the day after tomorrow', '2027-03-18'],
  ['I will quote by Friday.', '2027-03-19'],
  ['I will quote on Monday.', '2027-03-22'],
  ['I will quote by next Friday.', '2027-03-26'],
  ['I will quote by Wednesday next week.', '2027-03-24'],
  ['We will send samples within 2 weeks.', '2027-03-30'],
  ['내일 사양서를 보내 드리겠습니다.', '2027-03-17'],
  ['이번 주 안으로 연락드릴게요.', '2027-03-19'],
  ['다음 주 수요일까지 견적서를 보내 드리겠습니다.', '2027-03-24'],
  ['3일 이내에 회신하겠습니다.', '2027-03-19'],
])('resolves %j to %s', (text, expectedDate) => {
  expect(parseDeadline(text, TUESDAY).dueDate).toBe(expectedDate);
});

test.each([
  'I will send a quotation.',
  "I will send today's price list.",
  'Check the email from last Friday',
  'I will call tomorrow and quote on Friday.',
  '다다음 주 금요일까지 보내 드리겠습니다.',
])('returns null for %j', (text) => {
  expect(parseDeadline(text, TUESDAY)).toBeNull();
});

test('never returns a date before the reference date', () => {
  const phrases = fc.constantFrom(
    'this week',
    'this Monday',
    'next Monday',
    '다음 주',
    '일요일까지',
  );
  fc.assert(
    fc.property(phrases, fc.nat(400), (phrase, dayCount) => {
      const referenceDate = addIsoDays(TUESDAY, dayCount);
      expect(parseDeadline(phrase, referenceDate).dueDate >= referenceDate).toBe(true);
    }),
  );
});
