import {
  maxHeartRate,
  secondsInZones,
  zoneStarts,
} from '@stridekin/core/track/heartRateZones';
import {withHeartRateFrom} from '@stridekin/core/track/mergeHeartRate';
import {routeFromFixes} from '@stridekin/core/track/routeFromFixes';
import {routeTotals} from '@stridekin/core/track/totals';
import {afterPause, journey} from './journeys';

const withHr = (points, bpmAt) =>
  points.map((point, s) => ({...point, hr: bpmAt(s)}));
const run = journey([[100, 3]]);

test.each([
  [
    {maxHr: 201, age: 40},
    {bpm: 201, source: 'athlete'},
  ],
  [
    {maxHr: null, age: 40},
    {bpm: 180, source: 'age'},
  ],
  [{}, {bpm: 190, source: 'default'}],
])('the maximum for %j is %j', (athlete, maximum) => {
  expect(maxHeartRate(athlete)).toEqual(maximum);
});

test('zones start at 50, 60, 70, 80 and 90%', () => {
  expect(zoneStarts(200)).toEqual([100, 120, 140, 160, 180]);
  const route = [
    withHr(run, s => [99, 99, 119, 120, 180, 210][Math.ceil(s / 20)]),
  ];
  expect(secondsInZones(route, 200)).toEqual([20, 20, 0, 0, 40]);
});

test('zones cover sparse readings, and leave out pauses', () => {
  const sparse = s => (s % 5 === 0 ? 150 : null);
  const route = [run, afterPause(run, 30, [[100, 3]])].map(points =>
    withHr(points, sparse),
  );
  expect(secondsInZones(route, 200)).toEqual([0, 0, 200, 0, 0]);
  expect(secondsInZones([run], 200)).toBeNull();
});

test('the average weighs time, not points', () => {
  const points = withHr(run, s => (s <= 50 ? 120 : 160)).filter(
    (_, s) => s <= 50 || s % 10 === 0,
  );
  expect(routeTotals([points])).toMatchObject({avgHr: 140, maxHr: 160});
});

test("a file's heart rate reaches its route, without a strap's dropouts", () => {
  const fixes = withHr(run, s => ({40: 0, 41: 255})[s] ?? 150);
  expect(routeTotals(routeFromFixes([fixes], 'run'))).toMatchObject({
    avgHr: 150,
    maxHr: 150,
  });
});

test("a watch's heart rate fills in a phone's route where they overlap", () => {
  const watch = withHr(journey([[50, 3]], {startS: 50.2}), s => 100 + s);
  const [merged] = withHeartRateFrom([run], [watch]);
  expect([10, 60, 100].map(s => merged[s].hr)).toEqual([null, 110, 150]);
});
