import {clamp} from '@stridekin/core/numbers';
import {secondsBetween} from '@stridekin/core/track/points';
import type {Route, RoutePoint} from '@stridekin/core/track/types';

function forEachStep(
  route: Route,
  visit: (point: RoutePoint, seconds: number, isStanding: boolean) => void,
) {
  for (const stretch of route) {
    stretch.forEach((point, index) => {
      const before = stretch[index - 1] ?? point;
      const isStanding = point.distanceM === before.distanceM;
      visit(point, secondsBetween(before, point), isStanding);
    });
  }
}

/**
 * Writes the device's timer onto the points, so that splits add up to it. What
 * the timer did not count is taken first from where the athlete stood still.
 */
export function spreadTimer(route: Route, timerS?: number): void {
  let sampledS = 0;
  let standingS = 0;
  forEachStep(route, (_, seconds, isStanding) => {
    sampledS += seconds;
    standingS += isStanding ? seconds : 0;
  });
  const totalS = timerS ?? sampledS;
  const unstoodS = clamp(sampledS - totalS, 0, standingS);
  const standingWeight = standingS > 0 ? 1 - unstoodS / standingS : 1;
  const scale = sampledS > 0 ? totalS / (sampledS - unstoodS) : 0;

  let movingS = 0;
  forEachStep(route, (point, seconds, isStanding) => {
    movingS += seconds * scale * (isStanding ? standingWeight : 1);
    point.movingS = movingS;
  });
}
