import {clamp} from '@stridekin/core/numbers';
import type {Route} from '@stridekin/core/track/types';

/** Writes a running time onto the points, and returns its total. */
function countTime(route: Route, weight: {moving: number; standing: number}) {
  let totalS = 0;
  for (const stretch of route) {
    let before = stretch[0];
    for (const point of stretch) {
      const seconds = (point.t - (before ?? point).t) / 1000;
      const isStanding = point.distanceM === before?.distanceM;
      totalS += seconds * (isStanding ? weight.standing : weight.moving);
      point.movingS = totalS;
      before = point;
    }
  }
  return totalS;
}

/**
 * Writes the device's timer onto the points, so that splits add up to it. What
 * the timer did not count is taken first from where the athlete stood still.
 */
export function spreadTimer(route: Route, timerS?: number): void {
  const sampledS = countTime(route, {moving: 1, standing: 1});
  if (!timerS || sampledS === 0) {
    return;
  }
  const standingS = countTime(route, {moving: 0, standing: 1});
  const uncountedS = clamp(sampledS - timerS, 0, standingS);
  const moving = timerS / (sampledS - uncountedS);
  const countedShare = standingS > 0 ? 1 - uncountedS / standingS : 1;
  countTime(route, {moving, standing: moving * countedShare});
}
