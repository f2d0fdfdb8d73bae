import {metresBetween} from '@stridekin/core/track/geo';
import {secondsBetween} from '@stridekin/core/track/points';
import {hasPosition, type Recording, type Sample} from '../formats/recording';
import type {Timing} from './timing';

/** Over this long, the wandering of GPS adds little. */
const STRIDE_S = 15;
const SLOWEST_MOVING_MPS = 0.5;

function speedOverGround(stretches: Sample[][]): number {
  let totalM = 0;
  let movingS = 0;
  for (const stretch of stretches) {
    const fixes = stretch.filter(hasPosition);
    let from = fixes[0];
    for (const to of fixes) {
      const seconds = secondsBetween(from ?? to, to);
      if (from && (seconds >= STRIDE_S || to === fixes.at(-1))) {
        const metres = metresBetween(from, to);
        if (metres > SLOWEST_MOVING_MPS * seconds) {
          totalM += metres;
          movingS += seconds;
        }
        from = to;
      }
    }
  }
  return totalM / movingS;
}

/** The speed while moving, good enough to tell one sport from another. */
export function roughSpeedOf({totals}: Recording, timing: Timing): number {
  const {stretches, timerS, durationS} = timing;
  const lastCounted = stretches.at(-1)?.findLast(sample => sample.distanceM);
  const countedM = totals.distanceM || lastCounted?.distanceM || 0;
  return speedOverGround(stretches) || countedM / (timerS ?? durationS);
}
