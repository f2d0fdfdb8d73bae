import {
  addDays,
  datesFrom,
  daysBetween,
  firstOfMonth,
  mondayOf,
  type LocalDate,
} from '../calendar';
import {formatDate, formatDateRange} from '../dateText';
import {addUp, type Tally, type Totals} from './totals';

export const SPANS = ['week', 'month', 'year'] as const;
export type Span = (typeof SPANS)[number];

export interface Period {
  span: Span;
  from: LocalDate;
  to: LocalDate;
}

const MONTHS_IN_YEAR = 12;

function startOf(span: Span, date: LocalDate, later: number): LocalDate {
  switch (span) {
    case 'week':
      return addDays(mondayOf(date), 7 * later);
    case 'month':
      return firstOfMonth(date, later);
    case 'year':
      return firstOfMonth(`${date.slice(0, 4)}-01-01`, MONTHS_IN_YEAR * later);
  }
}

/** The week, month or year around a date, or one that many later. */
export function periodOf(span: Span, date: LocalDate, later = 0): Period {
  const from = startOf(span, date, later);
  return {span, from, to: addDays(startOf(span, date, later + 1), -1)};
}

export type Bar = Totals & {date: LocalDate};

/** Totals for each day of a week or a month, or for each month of a year. */
export function barsOf({span, from, to}: Period, tallies: Tally[]): Bar[] {
  const barOf = (date: LocalDate) =>
    span === 'year' ? firstOfMonth(date) : date;
  const dates =
    span === 'year'
      ? Array.from({length: MONTHS_IN_YEAR}, (_, at) => firstOfMonth(from, at))
      : datesFrom(from, daysBetween(from, to) + 1);
  return dates.map(date => ({
    date,
    ...addUp(tallies.filter(tally => barOf(tally.date) === date)),
  }));
}

const NEAR_WEEKS = new Map([
  [0, 'This week'],
  [7, 'Last week'],
]);

/** "This week", "1–7 Feb", "February 2027" or "2027". */
export function nameOfPeriod({span, from, to}: Period, today: LocalDate) {
  const year = to.slice(0, 4);
  if (span !== 'week') {
    return span === 'year' ? year : formatDate(from, 'month');
  }
  const days = formatDateRange(from, to);
  return (
    NEAR_WEEKS.get(daysBetween(from, mondayOf(today))) ??
    (today.startsWith(year) ? days : `${days} ${year}`)
  );
}
