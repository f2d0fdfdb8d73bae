import {
  addDays,
  daysBetween,
  firstOfMonth,
  mondayOf,
  type LocalDate,
} from '@stridekin/core/calendar';
import {formatDate} from '@stridekin/core/dateText';
import {between} from '@stridekin/core/plan/sessions';
import {periodOf} from '@stridekin/core/workout/periods';
import {addUp, type Tally} from '@stridekin/core/workout/totals';

interface BarSpan {
  name: string;
  startAfter(date: LocalDate): LocalDate;
  label(date: LocalDate): string;
}

const DAY: BarSpan = {
  name: 'day',
  startAfter: date => addDays(date, 1),
  label: date => formatDate(date, 'short'),
};
const WEEK: BarSpan = {
  name: 'week',
  startAfter: date => addDays(mondayOf(date), 7),
  label: DAY.label,
};
const MONTH: BarSpan = {
  name: 'month',
  startAfter: date => firstOfMonth(date, 1),
  label: date => `${formatDate(date, 'monthShort')} ${date.slice(0, 4)}`,
};
const YEAR: BarSpan = {
  name: 'year',
  startAfter: date => periodOf('year', date, 1).from,
  label: date => date.slice(0, 4),
};

function spanFor(days: number): BarSpan {
  if (days <= 31) {
    return DAY;
  }
  if (days <= 26 * 7) {
    return WEEK;
  }
  return days <= 5 * 366 ? MONTH : YEAR;
}

/** Totals by day, week, month or year, whichever suits the period's length. */
export function reportBars(tallies: Tally[], from: LocalDate, to: LocalDate) {
  const span = spanFor(daysBetween(from, to) + 1);
  const bars = [];
  for (let first = from; first <= to; first = span.startAfter(first)) {
    const last = addDays(span.startAfter(first), -1);
    const totals = addUp(between(tallies, first, last));
    bars.push({label: span.label(first), ...totals});
  }
  return {spanName: span.name, bars};
}
