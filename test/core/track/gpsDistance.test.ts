import {boundsOf} from '@stridekin/core/track/geo';
import {routeLines} from '@stridekin/core/track/lines';
import {decodeRoute, encodeRoute} from '@stridekin/core/track/routeCodec';
import {routeFromFixes} from '@stridekin/core/track/routeFromFixes';
import {routeSplits} from '@stridekin/core/track/splits';
import {routeTotals} from '@stridekin/core/track/totals';
import {formatPace} from '@stridekin/core/units';
import fc from 'fast-check';
import {addNoise} from '../../../bench/accuracy/noise';
import {
  afterPause,
  at,
  BERLIN,
  expectNear,
  journey,
  laps,
  record,
  shifted,
  startEngine,
} from './journeys';

const fiveK = () => journey([[1250, 4]]);
const widthOf = route => boundsOf(routeLines(route).flat()).lonSpan;

describe('on a perfect track', () => {
  test('a 2 km walk is 2 km and two splits', () => {
    const {distanceM, movingS, route} = record(journey([[1600, 1.25]]), {
      activity: 'walk',
    });
    expectNear(distanceM, 2000, 0.5);
    expect(movingS).toBeCloseTo(1600);
    expect(routeSplits(route, 'km').map(split => split.durationS)).toEqual([
      800, 800,
    ]);
  });

  test('3 km in 18:00 is 6:00 a kilometre', () => {
    const {distanceM, movingS} = record(journey([[1080, 3000 / 1080]]));
    expect(formatPace(distanceM / movingS, 'km')).toBe('6:00 /km');
  });

  test('bends and U-turns are not cut', () => {
    const shuttles = Array.from({length: 20}, (_, leg) => [
      25,
      leg % 2 ? -4 : 4,
    ]);
    expectNear(record(laps(500, 4, 20)).distanceM, 2000, 8);
    expectNear(record(journey(shuttles)).distanceM, 2000, 8);
  });

  test.each([5, 30, 120])('fixes %i s apart measure the same', spacing => {
    const fixes = journey([[1200, 3]]).filter((_, s) => s % spacing === 0);
    const {distanceM, movingS} = record(fixes);
    expectNear(distanceM, 3600, 1);
    expect(movingS).toBeCloseTo(1200);
  });

  test('the date line is crossed like any other', () => {
    const start = {...fiveK()[0], lat: -16.8, lon: 179.999};
    const fixes = Array.from({length: 101}, (_, s) => ({
      ...shifted(start, 3 * s),
      t: at(s),
    }));
    const {distanceM, route} = record(fixes);
    expectNear(distanceM, 300, 1);
    expect(widthOf(route)).toBeLessThan(0.003);
  });

  test('a ride recorded as a walk keeps its distance', () => {
    expectNear(
      record(journey([[300, 14]]), {activity: 'walk'}).distanceM,
      4200,
      2,
    );
  });
});

describe('bad fixes', () => {
  const spoil = (seconds, change) =>
    fiveK().map((fix, s) =>
      s >= seconds[0] && s < seconds[1] ? {...fix, ...change(fix)} : fix,
    );

  test.each([
    ['(0, 0) midway', [600, 601], () => ({lat: 0, lon: 0}), 1],
    ['a minute of (0, 0)', [600, 660], () => ({lat: 0, lon: 0}), 1],
    ['a position that is no number', [600, 601], () => ({lat: NaN}), 1],
    ['a 50 m jump', [600, 601], fix => shifted(fix, 50), 1],
    ['eight seconds 80 m off', [600, 608], fix => shifted(fix, 80), 1],
    [
      'accuracy worse than 30 m',
      [600, 640],
      fix => ({...shifted(fix, 9), accuracyM: 31}),
      1,
    ],
    ['a bad first fix', [0, 1], fix => shifted(fix, 40), 5],
    ['a bad second fix', [1, 2], fix => shifted(fix, 42), 9],
    ['a bad last fix', [1250, 1251], fix => shifted(fix, 900), 5],
    ['a stale position at the start', [0, 6], () => shifted(BERLIN, 5000), 25],
  ])('%s is left out of a 5 km run', (_, seconds, change, tolerance) => {
    const {distanceM, route} = record(spoil(seconds, change));
    expectNear(distanceM, 5000, tolerance);
    expect(routeSplits(route, 'km')).toHaveLength(5);
    expect(routeLines(route)).toHaveLength(1);
    expect(widthOf(route)).toBeLessThan(1e-5);
  });

  test('an accuracy of exactly 30 m is used', () => {
    expectNear(
      record(spoil([0, 1251], () => ({accuracyM: 30}))).distanceM,
      5000,
      1,
    );
  });

  test('a lasting jump is followed, without its length or a line across it', () => {
    const {distanceM, movingS, route} = record(
      spoil([600, 1251], fix => shifted(fix, 2000)),
    );
    expectNear(distanceM, 5000, 1);
    expect(movingS).toBeCloseTo(1250);
    expect(routeLines(route)).toHaveLength(2);
  });

  test('a receiver that freezes and catches up loses no ground and no time', () => {
    const {lat, lon} = fiveK()[600];
    const {distanceM, movingS} = record(spoil([600, 630], () => ({lat, lon})));
    expectNear(distanceM, 5000, 2);
    expect(movingS).toBeCloseTo(1250);
  });

  test('two fixes a country apart are no distance', () => {
    const [first, second] = fiveK();
    expect(record([shifted(first, 500_000), second]).distanceM).toBe(0);
  });

  test('repeated, late and misdated fixes change nothing', () => {
    const fixes = fiveK();
    const muddled = fixes.flatMap((fix, s) => [fixes[s - 3] ?? fix, fix, fix]);
    muddled.splice(900, 0, {...fixes[300], t: at(86_400)});
    muddled.unshift({...shifted(fixes[0], 300), t: at(-600)});
    expect(record(muddled)).toEqual(record(fixes));
  });
});

describe('in noise', () => {
  test.each([
    [0.25, 0.5],
    [1, 2],
    [2, 4],
  ])('at level %d a run is within %d per cent', (level, percent) => {
    const [noisy] = addNoise([laps(1500, 10 / 3, 150)], 7, level);
    expectNear(record(noisy).distanceM, 5000, 50 * percent);
  });

  test.each([
    ['drift alone', {driftM: 4, whiteM: 0}],
    ['white noise', {driftM: 1, whiteM: 3}],
  ])('%s leaves a jog within 2.5 per cent', (_, error) => {
    const [noisy] = addNoise([laps(2500, 2, 30)], 9, 1, error);
    expectNear(record(noisy).distanceM, 5000, 125);
  });

  test.each([2, 5])(
    'a walk with fixes %i s apart is within 4 per cent',
    spacing => {
      const [noisy] = addNoise([journey([[3000, 1.4]])], 10);
      const sparse = noisy.filter((_, s) => s % spacing === 0);
      expectNear(record(sparse).distanceM, 4200, 168);
    },
  );

  test('the filter follows a signal that worsens and recovers', () => {
    const clean = fiveK();
    const [noisy] = addNoise([clean], 8);
    const downtown = clean.map((fix, s) => (s % 500 < 250 ? fix : noisy[s]));
    expectNear(record(downtown).distanceM, 5000, 75);
  });
});

test('ground covered in a manual pause is left out, and breaks the line', () => {
  const first = journey([[250, 4]]);
  const second = afterPause(first, 3600, [[250, 4]], 3000);
  const {engine, route, feed} = startEngine();
  feed(first);
  engine.pause(at(250));
  feed(afterPause(first, 1, [[300, 10]]));
  engine.resume(at(3850));
  feed(second);
  const totals = engine.finish(at(4100));

  expectNear(totals.distanceM, 2000, 1);
  expect(totals).toMatchObject({
    movingS: expect.closeTo(500),
    timerS: 500,
    elapsedS: 4100,
  });
  expect(routeLines(decodeRoute(encodeRoute(route)))).toHaveLength(2);
  expect(routeFromFixes([first, [], second], 'run')).toEqual(route);
});

test('any samples give an orderly route, the same whether or not it is watched', () => {
  const sample = fc.record({
    kind: fc.constantFrom(
      ...Array(30).fill('fix'),
      'heartRate',
      'pause',
      'resume',
      'resume',
    ),
    seconds: fc.constantFrom(1, 1, 1, 1, 1, 0.2, 0, -2, 4, 60),
    metres: fc.constantFrom(0, 0, 0.3, 3, 3, 3, -2, 80, 5000),
    altM: fc.constantFrom(null, NaN, 10, 40),
  });
  const play = (samples, isWatched) => {
    const {engine, route} = startEngine();
    let fix = {...BERLIN, t: at(0), accuracyM: 5};
    for (const {kind, seconds, metres, altM} of samples) {
      fix = {...shifted(fix, metres), t: fix.t + seconds * 1000, altM};
      if (kind === 'fix') {
        engine.addFix(fix);
      } else if (kind === 'heartRate') {
        engine.addHeartRate({t: fix.t, bpm: 150});
      } else {
        engine[kind](fix.t);
      }
      if (isWatched) {
        expect(engine.status(fix.t).distanceM).toBeGreaterThanOrEqual(0);
      }
    }
    return {totals: engine.finish(fix.t), route};
  };
  fc.assert(
    fc.property(fc.array(sample, {maxLength: 150, size: 'max'}), samples => {
      const {totals, route} = play(samples, false);
      expect(play(samples, true)).toEqual({totals, route});
      expect(routeTotals(route)).toEqual(totals);
      expect(totals.movingS).toBeLessThanOrEqual(totals.timerS + 1e-6);
      expect(route.flat().flatMap(Object.values)).not.toContainEqual(NaN);
      for (const total of ['t', 'distanceM', 'movingS']) {
        const values = route.flat().map(point => point[total]);
        expect(values).toEqual([...values].sort((a, b) => a - b));
      }
    }),
    {seed: 3, numRuns: 150},
  );
});
