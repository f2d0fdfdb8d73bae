import {addDays, mondayOf} from '@stridekin/core/calendar';
import {describeWorkout} from '@stridekin/core/workout/figures';
import {
  barsOf,
  nameOfPeriod,
  periodOf,
  SPANS,
} from '@stridekin/core/workout/periods';
import {streakWeeks} from '@stridekin/core/workout/records';
import {addUp} from '@stridekin/core/workout/totals';
import {groupByWeek} from '@stridekin/core/workout/weeks';
import fc from 'fast-check';

const WEDNESDAY = '2027-03-03';
const anyDate = fc.nat(2000).map(days => addDays('2023-01-01', days));

it('puts every date in one bar of its period, and in none of the next', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SPANS), anyDate, (span, date) => {
      const run = {date, type: 'run', count: 1, distanceM: 5000, movingS: 1500};
      const [period, next] = [0, 1].map(later => periodOf(span, date, later));

      expect(addUp(barsOf(period, [run])).count).toBe(1);
      expect(addUp(barsOf(next, [run])).count).toBe(0);
      expect(addDays(period.to, 1)).toBe(next.from);
    }),
    {seed: 3},
  );
});

it.each([
  ['week', '2027-03-07', 'This week'],
  ['week', '2027-02-28', 'Last week'],
  ['week', '2027-02-03', '1–7 Feb'],
  ['week', '2026-02-03', '2–8 Feb 2026'],
  ['month', '2027-02-03', 'February 2027'],
])('calls the %s of %s "%s"', (span, date, name) => {
  expect(nameOfPeriod(periodOf(span, date), WEDNESDAY)).toBe(name);
});

it('totals each week, counting a locked workout without its figures', () => {
  const run = {type: 'run', locked: false, distanceM: 5000, movingS: 1500};
  const weeks = groupByWeek([
    {...run, date: '2027-03-01'},
    {...run, date: '2027-02-28'},
    {type: 'run', locked: true, date: '2027-02-22'},
  ]);
  expect(weeks).toMatchObject([
    {monday: '2027-03-01', totals: {count: 1, distanceM: 5000}},
    {monday: '2027-02-22', totals: {count: 2, distanceM: 5000}},
  ]);
});

describe('the streak', () => {
  const weeksAgo = weeks => mondayOf(addDays(WEDNESDAY, -7 * weeks));
  const known = (first, last) => ({
    firstWeek: weeksAgo(first),
    lastWeek: weeksAgo(last),
  });

  it.each([
    ['lives while this week is still open', known(3, 1), [], 3],
    ['ends after a whole week off', known(5, 2), [], 0],
    ['grows with an unsynced workout', known(3, 1), [WEDNESDAY], 4],
    ['counts a week once', known(3, 0), [WEDNESDAY], 4],
    ['ignores weeks that lie ahead', known(1, -2), [], 2],
    ['starts with the first workout', null, [WEDNESDAY], 1],
  ])('%s', (_, streak, unsynced, weeks) => {
    expect(streakWeeks(streak, unsynced, WEDNESDAY)).toBe(weeks);
  });
});

it.each([
  ['run', 6.63 * 1609.344, 2810, 'mi', '6.63 mi · 46:50 · 7:04 /mi'],
  ['run', 5000, 1798, 'km', '5.00 km · 29:58 · 6:00 /km'],
  ['cycle', 30_000, 3600, 'km', '30.00 km · 1:00:00 · 30.0 km/h'],
  ['yoga', null, 1200, 'km', '20 min'],
])('describes a %s of %d m', (type, distanceM, movingS, units, text) => {
  expect(describeWorkout({type, distanceM, movingS}, units)).toBe(text);
});
