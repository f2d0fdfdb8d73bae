import {parseDecimal} from '@stridekin/core/numbers';
import {
  formatDistance,
  formatHeight,
  formatMinutes,
  formatPace,
  formatSpeed,
  formatStopwatch,
  NO_PACE,
  paceFigure,
  toMetres,
} from '@stridekin/core/units';
import fc from 'fast-check';

test('5 km in 25:00 is 3.11 mi at 8:03', () => {
  expect(formatDistance(5000, 'mi')).toBe('3.11 mi');
  expect(formatPace(5000 / 1500, 'mi')).toBe('8:03 /mi');
  expect(formatSpeed(5000 / 1500, 'km')).toBe('12.0 km/h');
  expect(formatHeight(120, 'mi')).toBe('394 ft');
});

test('a pace is rounded, and carries into the minutes', () => {
  expect(formatPace(toMetres(6.63, 'mi') / 2810, 'mi')).toBe('7:04 /mi');
  expect(formatPace(1000 / 359.6, 'km')).toBe('6:00 /km');
});

test('no pace or time ever shows 60 seconds', () => {
  const seconds = fc.double({min: 1, max: 5990, noNaN: true});
  fc.assert(
    fc.property(seconds, value => {
      expect(paceFigure(1000 / value, 'km')).toMatch(/^\d+:[0-5]\d$/);
      expect(formatStopwatch(value)).toMatch(/^\d+(:[0-5]\d)+$/);
    }),
    {seed: 1},
  );
});

test.each([0, null, NaN, Infinity, 0.01])(
  'a speed of %s has no pace',
  speed => {
    expect(paceFigure(speed, 'km')).toBe(NO_PACE);
  },
);

test('times of an hour or more show hours', () => {
  expect(formatStopwatch(3599.6)).toBe('1:00:00');
  expect([45, 120, 90].map(formatMinutes)).toEqual([
    '45 min',
    '2 h',
    '1 h 30 min',
  ]);
});

test.each([
  ['5', 5],
  ['5.0', 5],
  [' 5,25 ', 5.25],
  [',5', 0.5],
  ['5.', 5],
  ['', null],
  ['-1', null],
  ['1e3', null],
  ['1,000.5', null],
])('typing "%s" reads as %s', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});
