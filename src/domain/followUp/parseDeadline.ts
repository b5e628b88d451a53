import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from '../time/time';

const DAYS_PER_WEEK = 7;
const FRIDAY = 5;
const ENGLISH_WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];
const KOREAN_WEEKDAYS = ['월요일', '화요일', '수요일', '목요일', '금요일', '토요일', '일요일'];
const WEEKDAYS = [...ENGLISH_WEEKDAYS, ...KOREAN_WEEKDAYS];
const DAY_OFFSETS: Readonly<Record<string, number>> = {
  'the day after tomorrow': 2,
  '내일 모레': 2,
  내일모레: 2,
  모레: 2,
  tomorrow: 1,
  내일: 1,
  today: 0,
  tonight: 0,
  오늘: 0,
};

const NAMED_DAY = Object.keys(DAY_OFFSETS).join('|');
const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const WEEK = '(?:(?:this|next) week|(?:이번|다음) ?주)';
const DAY_OF_WEEK = `${WEEK}(?: ${WEEKDAY})?|(?:this |next )?${WEEKDAY}(?: ${WEEK})?`;
const DURATION = '(?:within|in) \\d{1,2} (?:day|week)s?|\\d{1,2} ?(?:주일?|일) ?(?:이내|안|내)';
const PREPOSITION = '(?:(?:by|on|before) )?';
const POSTPOSITION = '(?: ?(?:중|안|내))?(?:까지는?|으?로|에)?';
const DEADLINE_PATTERN = new RegExp(
  `(?:^| )${PREPOSITION}(${NAMED_DAY}|${DAY_OF_WEEK}|${DURATION})${POSTPOSITION}(?=[ .,!?]|$)`,
  'gi',
);
/** These words make a weekday refer to the past, or to a week that the pattern does not resolve. */
const AMBIGUITY_PATTERN = /\b(?:last|every|after next|month)\b|지난|매주|다다음|다음 ?달/i;

export interface Deadline {
  readonly dueDate: IsoDate;
  /** The words of the text that state the deadline. */
  readonly phrase: string;
}

export function addIsoDays(date: IsoDate, dayCount: number): IsoDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Weeks start on Monday. A week with no weekday means its Friday. */
function calculateDayOffset(expression: string, currentWeekday: number): number {
  const namedOffset = DAY_OFFSETS[expression];
  if (namedOffset !== undefined) return namedOffset;

  const count = /\d+/.exec(expression);
  if (count) return Number(count[0]) * (/week|주/.test(expression) ? DAYS_PER_WEEK : 1);

  const weekdayIndex = WEEKDAYS.findIndex((name) => expression.includes(name));
  const weekday = weekdayIndex === -1 ? FRIDAY : (weekdayIndex % DAYS_PER_WEEK) + 1;
  const offset = weekday - currentWeekday;
  if (/next|다음/.test(expression)) return offset + DAYS_PER_WEEK;
  return weekdayIndex === -1 ? Math.max(0, offset) : (offset + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Resolves a relative deadline in English or Korean. Returns null unless `text` has exactly one. */
export function parseDeadline(text: string, referenceDate: IsoDate): Deadline | null {
  const [match, secondMatch] = text.matchAll(DEADLINE_PATTERN);
  if (!match || secondMatch || AMBIGUITY_PATTERN.test(text)) return null;
  const [phrase, expression = ''] = match;
  const offset = calculateDayOffset(expression.toLowerCase(), getISODay(parseISO(referenceDate)));
  return { dueDate: addIsoDays(referenceDate, offset), phrase };
}
