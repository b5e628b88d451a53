import { formatDate, formatDateRange, formatDuration, joinDetails } from './formatters';

test.each([
  ['2027-03-16', '2027-03-18', 'en', 'Mar 16–18, 2027'],
  ['2027-03-16', '2027-03-18', 'ko', '2027년 3월 16~18일'],
  ['2027-03-30', '2027-04-02', 'en', 'Mar 30 – Apr 2, 2027'],
  ['2026-12-30', '2027-01-02', 'ko', '2026년 12월 30일~2027년 1월 2일'],
  ['2027-03-16', '2027-03-16', 'en', 'Mar 16, 2027'],
])('formats the range from %s to %s in %s', (startDate, endDate, language, expected) => {
  expect(formatDateRange(startDate, endDate, language)).toBe(expected);
});

test('formats a Korean report date with its weekday', () => {
  expect(formatDate('2027-01-09', 'ko', 'report')).toBe('2027. 1. 9.(토)');
});

test.each([
  [9_900, 1, '0:09'],
  [372_000, 2, '06:12'],
  [3_723_000, 1, '1:02:03'],
  [-5_000, 1, '0:00'],
])(
  'formats a duration of %d ms with %d minute digits',
  (durationMs, minuteDigitCount, expected) => {
    expect(formatDuration(durationMs, minuteDigitCount)).toBe(expected);
  },
);

test('omits empty parts from a metadata line', () => {
  expect(joinDetails(['China', null, '', false, 'Motors'])).toBe('China · Motors');
});
