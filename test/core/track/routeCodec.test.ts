import {deflateSync} from 'node:zlib';
import {packIntegers} from '@stridekin/core/track/packedIntegers';
import {barePoint} from '@stridekin/core/track/points';
import {
  decodeRoute,
  encodedRouteSchema,
  encodeRoute,
  MalformedRouteError,
  MAX_ROUTE_POINTS,
} from '@stridekin/core/track/routeCodec';
import fc from 'fast-check';
import {addNoise} from '../../../bench/accuracy/noise';
import {at, journey} from './journeys';

const overTheWire = route =>
  decodeRoute(
    encodedRouteSchema.parse(JSON.parse(JSON.stringify(encodeRoute(route)))),
  );

const scaled = (min, max, scale) =>
  fc.integer({min: min * scale, max: max * scale}).map(value => value / scale);

test('any route survives the wire', () => {
  const step = fc.record({
    ms: fc.nat(100_000),
    tenths: fc.nat(5000),
    place: fc.option(
      fc.record({lat: scaled(-90, 90, 1e6), lon: scaled(-180, 180, 1e6)}),
    ),
    altM: fc.option(scaled(-400, 8848, 10)),
    accuracyM: fc.option(fc.nat(30)),
    hr: fc.option(scaled(30, 230, 1)),
  });
  fc.assert(
    fc.property(fc.array(fc.array(step, {minLength: 1})), stretches => {
      let t = at(0);
      let total = 0;
      const route = stretches.map(steps =>
        steps.map(({ms, tenths, place, ...readings}) => {
          t += ms;
          total += tenths;
          return {
            ...barePoint(t, total / 10, total / 10),
            ...place,
            ...readings,
          };
        }),
      );
      expect(overTheWire(route)).toEqual(route);
    }),
    {seed: 1},
  );
});

test('a noisy hour with heart rate is under 40 kB, and 20 kB deflated', () => {
  const [noisy] = addNoise([journey([[3600, 3]])], 1);
  const hour = noisy.map((fix, s) => ({
    ...fix,
    t: fix.t + ((s * 7) % 40),
    hr: 140 + ((s * s) % 9),
    distanceM: s * 3 + Math.sin(s),
    movingS: s,
  }));
  const json = JSON.stringify(encodeRoute([hour]));
  expect(json.length).toBeLessThan(40_000);
  expect(deflateSync(json).length).toBeLessThan(20_000);
});

test("a faulty sensor's readings do not cost the route", () => {
  const [first, second] = journey([[1, 3]], {distanceM: 10});
  const faulty = {
    ...second,
    hr: 255,
    altM: NaN,
    lat: 180,
    distanceM: 4,
    t: at(-5),
  };
  expect(overTheWire([[first, faulty], []])).toEqual([
    [first, {...barePoint(first.t, 10, 1), accuracyM: 5}],
  ]);
});

test('a route past the limits is thinned, and keeps its totals', () => {
  const count = MAX_ROUTE_POINTS + 1;
  const points = Array.from({length: count}, (_, s) => barePoint(at(s), s, s));
  const stretches = points.slice(0, 12_000).map(point => [point]);
  const route = overTheWire([...stretches, points.slice(12_000)]);
  expect(route.at(-1).at(-1)).toEqual(points.at(-1));
});

describe('the decoder', () => {
  const encoded = encodeRoute([journey([[2, 3]])]);

  test.each([
    ['a column that is too short', {altM: 'B'}],
    ['a column that is too long', {altM: 'BBBB'}],
    ['foreign characters', {altM: 'B€B'}],
    ['an endless number', {altM: `BB${'_'.repeat(400)}B`}],
    ['an unknown time', {t: packIntegers([5, null, 1])}],
    ['time that runs backwards', {t: packIntegers([5000, -6000, 0])}],
    ['a latitude beyond the pole', {lat: packIntegers([91e6, -91e6, 0])}],
    ['latitudes without longitudes', {lon: undefined}],
    ['too many points', {stretches: [MAX_ROUTE_POINTS, 1]}],
  ])('refuses %s', (_, fault) => {
    expect(() => decodeRoute({...encoded, ...fault})).toThrow(
      MalformedRouteError,
    );
  });

  test('is not given another version', () => {
    expect(encodedRouteSchema.safeParse({...encoded, version: 2}).success).toBe(
      false,
    );
  });
});
