import { isBackupDue } from './backupReminder';

const SHANGHAI_OFFSET_MINUTES = 480;
const firstPendingAt = Date.parse('2027-03-16T07:30+08:00');

test.each([
  ['2027-03-16T16:59+08:00', false],
  ['2027-03-16T17:00+08:00', true],
  ['2027-03-17T00:00+08:00', true],
])('at %s, isBackupDue for a record of March 16 is %s', (now, expected) => {
  expect(isBackupDue({ firstPendingAt }, Date.parse(now), SHANGHAI_OFFSET_MINUTES)).toBe(expected);
});

test('no backup is due without pending records', () => {
  const now = Date.parse('2027-03-16T20:00+08:00');

  expect(isBackupDue({ firstPendingAt: null }, now, SHANGHAI_OFFSET_MINUTES)).toBe(false);
});
