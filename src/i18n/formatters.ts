import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';

import type { InterfaceLanguage } from '../domain/language/language';
import { type IsoDate, MS_PER_SECOND } from '../domain/time/time';

const DATE_LOCALES = { en: enUS, ko };

const DATE_PATTERNS = {
  full: { en: 'MMM d, yyyy', ko: 'yyyy년 M월 d일' },
  compact: { en: 'MMM d, yyyy', ko: 'yyyy. M. d.' },
  monthDay: { en: 'MMM d', ko: 'M월 d일' },
  monthDayWeekday: { en: 'EEE, MMM d', ko: 'M월 d일 (EEE)' },
  month: { en: 'MMM', ko: 'M월' },
  dayNumber: { en: 'd', ko: 'd' },
  report: { en: 'EEE, MMM d, yyyy', ko: 'yyyy. M. d.(EEE)' },
};

/** The patterns of a range's start and end, which omit the parts that both dates share. */
const RANGE_PATTERNS = {
  full: {
    sameMonth: { en: ['MMM d–', 'd, yyyy'], ko: ['yyyy년 M월 d~', 'd일'] },
    sameYear: { en: ['MMM d – ', 'MMM d, yyyy'], ko: ['yyyy년 M월 d일~', 'M월 d일'] },
    differentYears: {
      en: ['MMM d, yyyy – ', 'MMM d, yyyy'],
      ko: ['yyyy년 M월 d일~', 'yyyy년 M월 d일'],
    },
  },
  monthDay: {
    sameMonth: { en: ['MMM d–', 'd'], ko: ['M월 d~', 'd일'] },
    sameYear: { en: ['MMM d – ', 'MMM d'], ko: ['M월 d일~', 'M월 d일'] },
    differentYears: { en: ['MMM d – ', 'MMM d, yyyy'], ko: ['M월 d일~', 'yyyy년 M월 d일'] },
  },
} as const;

// English and Korean group digits identically.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

function applyDatePattern(date: IsoDate, pattern: string, language: InterfaceLanguage): string {
  return format(parseISO(date), pattern, { locale: DATE_LOCALES[language] });
}

function classifyRange(startDate: IsoDate, endDate: IsoDate) {
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return 'sameMonth';
  return startDate.slice(0, 4) === endDate.slice(0, 4) ? 'sameYear' : 'differentYears';
}

export function formatDate(
  date: IsoDate,
  language: InterfaceLanguage,
  style: keyof typeof DATE_PATTERNS = 'full',
): string {
  return applyDatePattern(date, DATE_PATTERNS[style][language], language);
}

export function formatDateRange(
  startDate: IsoDate,
  endDate: IsoDate,
  language: InterfaceLanguage,
  style: keyof typeof RANGE_PATTERNS = 'full',
): string {
  if (startDate === endDate) return formatDate(startDate, language, style);
  const [startPattern, endPattern] =
    RANGE_PATTERNS[style][classifyRange(startDate, endDate)][language];
  return (
    applyDatePattern(startDate, startPattern, language) +
    applyDatePattern(endDate, endPattern, language)
  );
}

/** Formats as `m:ss`, or `h:mm:ss` from one hour. `minuteDigitCount` of 2 gives `06:12`. */
export function formatDuration(durationMs: number, minuteDigitCount: 1 | 2 = 1): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / MS_PER_SECOND));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes.padStart(minuteDigitCount, '0')}:${seconds}`;
}

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Joins the non-empty parts of a metadata line with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
