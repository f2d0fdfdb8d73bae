import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {daysBetween, type LocalDate} from './calendar';
import {DAY_MS, HOUR_MS, MINUTE_MS} from './clock';
import {plural} from './text';
import {wallTimeAt} from './timeZone';

const PATTERNS = {
  day: 'd',
  weekday: 'EEE',
  weekdayLong: 'EEEE',
  short: 'd MMM',
  medium: 'EEE d MMM',
  long: 'd MMMM',
  withYear: 'd MMM yyyy',
  full: 'EEEE d MMMM yyyy',
  monthShort: 'MMM',
  month: 'MMMM yyyy',
  time: 'HH:mm',
  dayAndTime: 'EEE d MMM, HH:mm',
} as const;

export type DateStyle = keyof typeof PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle): string {
  return format(parseISO(date), PATTERNS[style]);
}

export function formatMoment(
  timeMs: number,
  timeZone: string,
  style: DateStyle = 'dayAndTime',
): string {
  return formatDate(wallTimeAt(timeMs, timeZone), style);
}

/** "1–28 Feb", or "25 Jan – 7 Feb" across months. */
export function formatDateRange(first: LocalDate, last: LocalDate): string {
  const end = formatDate(last, 'short');
  if (first === last) {
    return end;
  }
  const sameMonth = first.slice(0, 7) === last.slice(0, 7);
  return sameMonth
    ? `${formatDate(first, 'day')}–${end}`
    : `${formatDate(first, 'short')} – ${end}`;
}

const NEAR_DAYS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  return NEAR_DAYS.get(daysBetween(today, date)) ?? formatDate(date, 'medium');
}

/** "just now", "5 min ago", "2 h ago" or "3 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  return `${plural(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
