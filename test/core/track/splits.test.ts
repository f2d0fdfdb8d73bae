import {sum} from '@stridekin/core/numbers';
import {bestEfforts} from '@stridekin/core/track/bestEfforts';
import {chartSeries} from '@stridekin/core/track/chartSeries';
import {metresBetween} from '@stridekin/core/track/geo';
import {barePoint} from '@stridekin/core/track/points';
import {evenSplits, routeSplits} from '@stridekin/core/track/splits';
import fc from 'fast-check';
import {afterPause, at, BERLIN, journey} from './journeys';

const lengthsAndTimes = splits =>
  splits.map(split => [Math.round(split.distanceM), split.durationS]);

describe('splits', () => {
  test('5 km in 25:00 is recut into miles of 8:03', () => {
    const route = [journey([[1500, 10 / 3]])];
    expect(lengthsAndTimes(routeSplits(route, 'km'))).toEqual(
      Array(5).fill([1000, 300]),
    );
    expect(lengthsAndTimes(routeSplits(route, 'mi'))).toEqual([
      ...Array(3).fill([1609, 483]),
      [172, 51],
    ]);
  });

  test.each([
    [0, []],
    [30, [30]],
    [1998, [1000, 998]],
    [2004, [1000, 1004]],
    [2050, [1000, 1000, 50]],
  ])('%i m is cut into %j', (distanceM, lengths) => {
    const splits = evenSplits({distanceM, movingS: distanceM}, 'km');
    expect(lengthsAndTimes(splits)).toEqual(
      lengths.map(length => [length, length]),
    );
  });

  test('end between sparse points, with their own heart rate', () => {
    const points = journey([[700, 3]])
      .filter((_, s) => s % 70 === 0)
      .map(point => ({...point, hr: point.movingS <= 350 ? 140 : 170}));
    const [first, second] = routeSplits([points], 'km');
    expect(first).toMatchObject({index: 1, durationS: 333, avgHr: 140});
    expect(metresBetween(BERLIN, first.end)).toBeCloseTo(1000, 1);
    expect(second.avgHr).toBeGreaterThan(167);
  });

  test('leave out stops and pauses', () => {
    const first = journey([
      [100, 4],
      [60, 0],
      [50, 4],
    ]);
    const route = [first, afterPause(first, 600, [[100, 4]])];
    expect(lengthsAndTimes(routeSplits(route, 'km'))).toEqual([[1000, 250]]);
  });

  test('add up to the workout', () => {
    const totals = fc.record({
      distanceM: fc.integer({min: 1, max: 100_000}),
      movingS: fc.integer({min: 1, max: 40_000}),
    });
    fc.assert(
      fc.property(totals, fc.constantFrom('km', 'mi'), (workout, units) => {
        const splits = evenSplits(workout, units);
        const times = splits.map(split => split.durationS);
        expect(sum(splits.map(split => split.distanceM))).toBeCloseTo(
          workout.distanceM,
        );
        expect(sum(times)).toBe(workout.movingS);
        expect(Math.min(...times)).toBeGreaterThanOrEqual(0);
      }),
      {seed: 1},
    );
  });
});

describe('best efforts', () => {
  const timesOf = route =>
    Object.fromEntries(
      bestEfforts(route).map(best => [best.effort, best.elapsedS]),
    );

  test('are found anywhere in the run', () => {
    const route = [
      journey([
        [170, 2],
        [200, 5],
        [400, 2],
      ]),
    ];
    expect(timesOf(route)).toEqual({'1k': 200, '1mi': 505});
  });

  test('can start on a point and end between two', () => {
    const points = [
      barePoint(at(0), 0),
      barePoint(at(160), 800),
      barePoint(at(560), 1600),
    ];
    expect(timesOf([points])).toEqual({'1k': 260});
  });

  test('count the time of a pause, but not a wait before the start', () => {
    const first = journey([
      [90, 0],
      [125, 4],
    ]);
    expect(timesOf([first, afterPause(first, 60, [[125, 4]])])).toEqual({
      '1k': 310,
    });
  });

  test('a run shown as 5.00 km holds a 5K, and one of 4.99 km does not', () => {
    expect(timesOf([journey([[1249, 4]])])['5k']).toBe(1250);
    expect(timesOf([journey([[1248, 4]])])['5k']).toBeUndefined();
  });

  test('reach the marathon', () => {
    expect(timesOf([journey([[8500, 5]])])).toMatchObject({
      '10k': 2000,
      marathon: 8439,
    });
  });
});

describe('chart series', () => {
  test('show the changes of pace in a bounded number of points', () => {
    const {along, points} = chartSeries(
      [
        journey([
          [3000, 2],
          [90, 0],
          [1500, 4],
        ]),
      ],
      50,
    );
    expect(along).toBe('distanceM');
    expect(points.map(point => point.speedMps)).toEqual([
      ...Array(25).fill(2),
      ...Array(25).fill(4),
    ]);
    expect(points.at(-1)).toMatchObject({
      distanceM: 12_000,
      altM: 40,
      hr: null,
    });
  });

  test('run along time when no ground was covered', () => {
    const indoors = Array.from({length: 61}, (_, s) => ({
      ...barePoint(at(s), 0, s),
      hr: 120,
    }));
    const {along, points} = chartSeries([indoors]);
    expect(along).toBe('movingS');
    expect(points.at(-1)).toEqual({
      distanceM: 0,
      movingS: 60,
      speedMps: null,
      altM: null,
      hr: 120,
    });
    expect(chartSeries([]).points).toEqual([]);
  });
});
