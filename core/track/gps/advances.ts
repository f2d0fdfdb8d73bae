import {clamp, sum} from '../../numbers';
import {metresBetween, placeBetween} from '../geo';
import {secondsBetween} from '../points';
import type {Progress} from '../RouteWriter';
import type {Fix} from '../types';
import {withoutSway} from './sway';

/** A longer silence between two fixes adds no more sway. */
const SWAY_LASTS_S = 5;

/** A place on the route, and the progress since the one before. */
export interface Advance extends Progress {
  fix: Fix;
}

export function distanceOf(advances: Advance[]): number {
  return sum(advances.map(advance => advance.distanceM));
}

/**
 * Lays fixes on the straight line to the last of them: first standing still,
 * then moving evenly for `movingS`.
 */
export function straighten(
  from: Fix,
  fixes: Fix[],
  movingS: number,
): Advance[] {
  const to = fixes[fixes.length - 1] ?? from;
  const distanceM = metresBetween(from, to);
  let done = 0;
  return fixes.map(fix => {
    const share = movingS && clamp(1 - secondsBetween(fix, to) / movingS, 0, 1);
    const gained = share - done;
    done = share;
    return {
      fix: {...fix, ...placeBetween(from, to, share)},
      distanceM: distanceM * gained,
      movingS: movingS * gained,
    };
  });
}

/** Follows the fixes, moving all the time, less the length that sway added. */
export function retrace(start: Fix, fixes: Fix[], swayMps: number): Advance[] {
  const hops = fixes.map((fix, at) => {
    const from = fixes[at - 1] ?? start;
    const movingS = secondsBetween(from, fix);
    return {fix, distanceM: metresBetween(from, fix), movingS};
  });
  const seenM = distanceOf(hops);
  const swayingS = sum(hops.map(hop => Math.min(hop.movingS, SWAY_LASTS_S)));
  const share = seenM && withoutSway(seenM, swayMps * swayingS) / seenM;
  return hops.map(hop => ({...hop, distanceM: hop.distanceM * share}));
}
