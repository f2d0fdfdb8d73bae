import {sum} from '@stridekin/core/numbers';
import {Pedometer} from '@stridekin/core/steps/Pedometer';
import {seededRandom} from '../../../dev/seededRandom';
import {expectNear} from '../track/journeys';

const wave = (perMinute, s) => Math.sin((2 * Math.PI * perMinute * s) / 60);

// Each gives the acceleration upwards and forwards at a moment.
const still = () => [0, 0];
const inHand =
  (cadence, bounce = 2) =>
  s => [bounce * wave(cadence, s), 0];
const inPocket = cadence => s => [
  2 * wave(cadence / 2, s) +
    3 * wave(cadence, s + 0.1) +
    2.5 * wave(cadence * 2, s),
  4 * wave(cadence / 2, s + 0.3),
];
const onSwingingArm = cadence => s => [
  0.6 * wave(cadence, s) + wave(cadence / 2, s),
  2 * wave(cadence / 2, s),
];

/** A tilted phone with a noisy sensor, through phases of `[seconds, motion]`. */
function sense(phases, hertz = 50) {
  const {between, normal} = seededRandom(1);
  const samples = [];
  for (const [seconds, motion] of phases) {
    for (let count = 0; count < seconds * hertz; count++) {
      const s = (samples.length + between(0, 0.4)) / hertz;
      const [up, forwards] = motion(s);
      samples.push({
        t: Math.round(s * 1000),
        x: forwards + 0.05 * normal(),
        y: 0.6 * (9.81 + up) + 0.05 * normal(),
        z: -0.8 * (9.81 + up) + 0.05 * normal(),
      });
    }
  }
  return samples;
}

function reportsOf(samples) {
  const pedometer = new Pedometer();
  return samples.flatMap(sample => pedometer.add(sample) ?? []);
}

const count = samples => sum(reportsOf(samples).map(report => report.steps));

test.each([
  ['a stroll with the phone in hand', inHand(72, 0.8), 72, 'walk'],
  ['a brisk walk', inHand(132, 3), 132, 'walk'],
  ['a walk with the phone in a pocket', inPocket(108), 108, 'walk'],
  ['a walk with a swinging arm', onSwingingArm(104), 104, 'walk'],
  ['a slow jog', inHand(146, 8), 146, 'run'],
  ['a sprint', inHand(205, 9), 205, 'run'],
])('a minute of %s is counted', (_, motion, cadence, gait) => {
  const samples = sense([[60, motion]]);
  const last = reportsOf(samples).at(-1);
  expectNear(count(samples), cadence, 1);
  expectNear(last.cadence, cadence, 2);
  expect(last.gait).toBe(gait);
});

test.each([20, 25, 33, 200])('the count is the same at %i Hz', hertz => {
  expectNear(count(sense([[30, inPocket(170)]], hertz)), 85, 1);
});

test('run and walk intervals with rests are within 5%', () => {
  const round = [
    [30, inHand(170, 8)],
    [30, inHand(86)],
    [20, still],
  ];
  expectNear(count(sense([...round, ...round])), 256, 12);
});

test('handling the phone before setting off adds no steps', () => {
  const handling = s => [Math.sin(s * s * 9), Math.sin(s * s * 7)];
  const samples = sense([
    [5, handling],
    [10, inHand(168, 8)],
  ]);
  expectNear(count(samples), 28, 1);
});

test('wiping the brow loses no steps', () => {
  const wiping = s => [inHand(110, 1)(s)[0] + 5 * wave(15, s), 8 * wave(15, s)];
  expectNear(
    count(
      sense([
        [28, inHand(110, 1)],
        [4, wiping],
        [28, inHand(110, 1)],
      ]),
    ),
    110,
    2,
  );
});

test.each([
  ['stillness', still],
  ['a knock every few seconds', s => [s % 7 < 0.2 ? 6 : 0, 0]],
  ['a lift', s => [s % 20 < 3 ? 1 : 0, 0]],
  ['a humming motor', s => [0.5 * wave(1320, s), 0]],
  ['a bumpy road', s => [2 * Math.sin(s * s * 9000), Math.sin(s * s * 7000)]],
])('%s is no steps', (_, motion) => {
  expect(count(sense([[120, motion]]))).toBe(0);
});

test('a silent sensor adds no steps, and bad samples do no harm', () => {
  const samples = sense([[90, inHand(120)]])
    .filter(({t}) => t < 30_000 || t >= 60_000)
    .flatMap(sample => [
      sample,
      sample,
      {...sample, t: sample.t - 50},
      {...sample, t: sample.t + 1, x: NaN},
    ]);
  expectNear(count(samples), 120, 2);
});
