import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { PackError } from './PackError';

const YEAR_FIRST = /^(\d{4}) ?[-./년年] ?(\d{1,2}) ?[-./월月] ?(\d{1,2}) ?[.일日]?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-./] ?(\d{1,2})[-./] ?(\d{4}|\d{2})$/;
const TIME_OR_WEEKDAY_SUFFIX = /[T ]\d{1,2}:\d{2}.*$| ?\(\p{L}+\)$/u;
const MONTH_NAME_FORMATS = ['MMMM d yyyy', 'd MMMM yyyy'];

function formatIsoDate(year: string, month: string, day: string): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function parseMonthNameDate(text: string): string | null {
  if (!/\d{4}$/.test(text)) return null;
  const words = text.replace(/[-,. ]+/g, ' ');
  const date = MONTH_NAME_FORMATS.map((pattern) => parse(words, pattern, 0)).find(isValid);
  return date ? formatISO(date, { representation: 'date' }) : null;
}

/**
 * Returns `value` as `yyyy-MM-dd` without validating its ranges, or null for an unknown notation.
 * Throws a PackError that names `field` when the order of day, month and year is ambiguous.
 */
export function normalizeShowDate(
  value: string | null | undefined,
  field: 'startDate' | 'endDate',
): string | null {
  const text = (value ?? '').normalize('NFKC').replace(TIME_OR_WEEKDAY_SUFFIX, '');
  const [, year, month, day] = YEAR_FIRST.exec(text) ?? COMPACT.exec(text) ?? [];
  if (year && month && day) return formatIsoDate(year, month, day);

  const [, first, second, last] = YEAR_LAST.exec(text) ?? [];
  if (!first || !second || !last) return parseMonthNameDate(text);
  const isDayFirst = Number(first) > 12 || Number(first) === Number(second);
  if (last.length < 4 || !(isDayFirst || Number(second) > 12)) {
    throw new PackError('ambiguousDate', { path: ['show', field], subject: field });
  }
  return isDayFirst ? formatIsoDate(last, second, first) : formatIsoDate(last, first, second);
}
