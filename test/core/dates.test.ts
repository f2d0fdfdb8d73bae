import {
  addDays,
  datesOfMonth,
  daysBetween,
  mondayOf,
  weekdayOf,
} from '@stridekin/core/calendar';
import {
  formatAge,
  formatDateRange,
  formatMoment,
} from '@stridekin/core/dateText';
import {
  localDateAt,
  momentOfWallTime,
  wallTimeAt,
} from '@stridekin/core/timeZone';
import fc from 'fast-check';

test('a Sydney morning is still the day before in UTC', () => {
  const start = Date.parse('2024-03-02T23:30:00Z');
  expect(localDateAt(start, 'Australia/Sydney')).toBe('2024-03-03');
  expect(formatMoment(start, 'Australia/Sydney')).toBe('Sun 3 Mar, 10:30');
});

test('a wall time leads back to a moment that shows it, across clock changes', () => {
  const zones = ['Europe/Berlin', 'America/St_Johns', 'Pacific/Auckland'];
  const halfHours = fc.nat(365 * 48);
  fc.assert(
    fc.property(fc.constantFrom(...zones), halfHours, (zone, count) => {
      const wallTime = wallTimeAt(Date.UTC(2027, 0, 1, 0, count * 30), zone);
      expect(wallTimeAt(momentOfWallTime(wallTime, zone), zone)).toBe(wallTime);
    }),
    {seed: 2, examples: [['Europe/Berlin', 86 * 48 + 1]]},
  );
});

test('adding days and counting them agree, and weeks start on Monday', () => {
  fc.assert(
    fc.property(fc.integer({min: -4000, max: 4000}), days => {
      const date = addDays('2027-03-28', days);
      expect(daysBetween('2027-03-28', date)).toBe(days);
      expect(daysBetween(mondayOf(date), date)).toBe(weekdayOf(date) - 1);
    }),
    {seed: 3},
  );
  expect(weekdayOf('2027-03-28')).toBe(7);
  expect(datesOfMonth('2028-02-10')).toHaveLength(29);
});

test('ranges and ages read as people say them', () => {
  expect(formatDateRange('2027-02-01', '2027-02-28')).toBe('1–28 Feb');
  expect(formatDateRange('2027-01-25', '2027-02-07')).toBe('25 Jan – 7 Feb');
  expect([-5, 60_000, 7_200_000, 86_400_000].map(formatAge)).toEqual([
    'just now',
    '1 min ago',
    '2 h ago',
    '1 day ago',
  ]);
});
