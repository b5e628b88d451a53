import { abbreviateBoothCode } from './abbreviateBoothCode';

test.each([
  ['4.1H-A12', '4.1H-A12'],
  ['A12, (3)', 'A12'],
  ['A12, A14; B2', 'A12 +2'],
  ['(TBA)', '(TBA)'],
  ['', ''],
])('abbreviates %j to %j', (boothCode, expected) => {
  expect(abbreviateBoothCode(boothCode)).toBe(expected);
});
