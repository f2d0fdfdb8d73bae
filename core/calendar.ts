import {DAY_MS} from './clock';

/** A calendar date, `YYYY-MM-DD`. It has no time zone and sorts as text. */
export type LocalDate = string;

/** 1 is Monday and 7 is Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

// Counting in UTC days keeps the result free of the machine's own time zone.
const toDayNumber = (date: LocalDate) => Date.parse(date) / DAY_MS;

const dateOfUtc = (timeMs: number): LocalDate =>
  new Date(timeMs).toISOString().slice(0, 10);

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfUtc((toDayNumber(date) + days) * DAY_MS);
}

/** Positive when `to` is the later date. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function weekdayOf(date: LocalDate): Weekday {
  return (new Date(date).getUTCDay() || 7) as Weekday;
}

export function mondayOf(date: LocalDate): LocalDate {
  return addDays(date, 1 - weekdayOf(date));
}

/** The first day of the date's month, or of a month before or after it. */
export function firstOfMonth(date: LocalDate, monthsLater = 0): LocalDate {
  const day = new Date(date);
  return dateOfUtc(
    Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + monthsLater),
  );
}

export function datesFrom(first: LocalDate, count: number): LocalDate[] {
  return Array.from({length: count}, (_, offset) => addDays(first, offset));
}

export function datesOfMonth(date: LocalDate): LocalDate[] {
  const first = firstOfMonth(date);
  return datesFrom(first, daysBetween(first, firstOfMonth(date, 1)));
}
