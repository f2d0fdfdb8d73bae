import {moveBy} from '@stridekin/core/track/geo';
import {GpsEngine} from '@stridekin/core/track/GpsEngine';
import {appendTo} from '@stridekin/core/track/points';

export const BERLIN = {lat: 52.52, lon: 13.405};
export const START = Date.UTC(2024, 2, 3, 7);

export const at = second => START + second * 1000;

/**
 * Perfect points, one a second, heading north through phases of
 * `[seconds, metres a second]`. They serve as fixes too.
 */
export function journey(
  phases,
  {from = BERLIN, startS = 0, distanceM = 0, movingS = 0} = {},
) {
  const speeds = phases.flatMap(([seconds, mps]) => Array(seconds).fill(mps));
  let north = 0;
  let moving = 0;
  return [0, ...speeds].map((mps, second) => {
    north += mps;
    moving += Math.sign(Math.abs(mps));
    distanceM += Math.abs(mps);
    return {
      t: at(startS + second),
      ...moveBy(from, {east: 0, north}),
      altM: 40,
      accuracyM: 5,
      hr: null,
      distanceM,
      movingS: movingS + moving,
    };
  });
}

/** Goes on from a stretch after a pause, `eastM` away. */
export function afterPause(stretch, pauseS, phases, eastM = 0) {
  const {t, distanceM, movingS, ...place} = stretch.at(-1);
  return journey(phases, {
    from: moveBy(place, {east: eastM, north: 0}),
    startS: (t - START) / 1000 + pauseS,
    distanceM,
    movingS,
  });
}

export function laps(seconds, mps, radiusM) {
  return journey([[seconds, mps]]).map(point => {
    const angle = point.distanceM / radiusM;
    const offset = {
      east: radiusM * Math.cos(angle),
      north: radiusM * Math.sin(angle),
    };
    return {...point, ...moveBy(BERLIN, offset)};
  });
}

export const shifted = (fix, east) => ({
  ...fix,
  ...moveBy(fix, {east, north: 0}),
});

export function startEngine(options = {}) {
  const route = [];
  const engine = new GpsEngine({
    activity: 'run',
    autoPause: true,
    startT: START,
    onPoint: appendTo(route),
    ...options,
  });
  const feed = fixes => fixes.forEach(fix => engine.addFix(fix));
  return {engine, route, feed};
}

export function record(fixes, options = {}) {
  const {engine, route, feed} = startEngine(options);
  feed(fixes);
  return {...engine.finish(fixes.at(-1).t), route};
}

/** The engine's status after each fix. */
export function watchLive(fixes, options = {}) {
  const {engine} = startEngine(options);
  return fixes.map(fix => {
    engine.addFix(fix);
    return engine.status(fix.t);
  });
}

export function expectNear(value, expected, tolerance) {
  expect(value).toBeGreaterThanOrEqual(expected - tolerance);
  expect(value).toBeLessThanOrEqual(expected + tolerance);
}
