import {routeTotals} from '@stridekin/core/track/totals';
import {addNoise} from '../../../bench/accuracy/noise';
import {afterPause, expectNear, journey, record} from './journeys';

const fiveK = journey([[1500, 10 / 3]]);
const over = heightAt =>
  fiveK.map((point, s) => ({...point, altM: heightAt(s)}));
const gainOver = heightAt => record(over(heightAt)).elevGainM;

const flicker = s => (s % 2 ? 101 : 99);
const hill = (s, climbS) => 50 * Math.max(0, 1 - Math.abs(s - 750) / climbS);

test('a flat run whose altitude flickers gains nothing', () => {
  expect(gainOver(flicker)).toBe(0);
});

test.each([150, 700])(
  'the same flicker over a 50 m hill of %i s gains about 50 m',
  climbS => {
    expectNear(
      gainOver(s => flicker(s) + hill(s, climbS)),
      50,
      3,
    );
  },
);

test("a barometer's small hills count", () => {
  expectNear(
    gainOver(s => 2 - 2 * Math.cos((2 * Math.PI * s) / 300)),
    20,
    1,
  );
});

test('a missing altitude reported as zero is no valley', () => {
  expect(gainOver(s => (s % 97 === 5 ? 0 : 600))).toBe(0);
});

test('drifting GPS heights add little, and a real climb still shows', () => {
  const noisyGain = heightAt =>
    record(addNoise([over(heightAt)], 2)[0]).elevGainM;
  expect(noisyGain(() => 100)).toBeLessThan(20);
  expectNear(
    noisyGain(s => 4 * hill(s, 700)),
    200,
    25,
  );
});

test('a lift ridden during a pause is not climbed', () => {
  const top = afterPause(fiveK, 600, [[100, 3]]).map(point => ({
    ...point,
    altM: 900,
  }));
  expect(routeTotals([fiveK, top]).elevGainM).toBe(0);
});
