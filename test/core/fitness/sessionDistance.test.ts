import {describeExpectedDistance} from '@stridekin/core/fitness/sessionDistance';

const paces = {
  easy: {slowMps: 2.8, fastMps: 3.2},
  threshold: {slowMps: 3.9, fastMps: 4.1},
};
const long = {type: 'run', kind: 'long', targetMin: 120};
const repeats = {count: 1, workS: 1200, restS: 0};
const tempo = {type: 'run', kind: 'tempo', targetMin: 40, repeats};
const strength = {type: 'strength', kind: 'strength', targetMin: 20};

test.each([
  [[long], 'km', 'about 22 km'],
  [[long], 'mi', 'about 13 mi'],
  [[tempo], 'km', 'about 8.5 km'],
  [[long, tempo, strength], 'km', 'about 30 km'],
  [[strength], 'km', undefined],
  [[{...tempo, kind: 'run_walk'}], 'km', undefined],
])(
  'runs are measured step by step, and rounded coarsely (%#)',
  (sessions, units, words) => {
    expect(describeExpectedDistance(sessions, paces, units)).toBe(words);
  },
);

test('without paces, no distance is promised', () => {
  expect(describeExpectedDistance([long], null, 'km')).toBeUndefined();
});
