import {clamp} from '../../numbers';
import {metresBetween, placeBetween} from '../geo';
import {secondsBetween} from '../points';
import type {Progress} from '../RouteWriter';
import type {Fix} from '../types';

/** A place on the route, and the progress since the one before. */
export interface Advance extends Progress {
  fix: Fix;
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

/** Lays fixes on about so many straight lines, moving all the time. */
export function inHops(start: Fix, fixes: Fix[], hops: number): Advance[] {
  const advances: Advance[] = [];
  const size = Math.ceil(fixes.length / Math.max(1, Math.round(hops)));
  for (let at = 0; at < fixes.length; at += size) {
    const from = fixes[at - 1] ?? start;
    const hop = fixes.slice(at, at + size);
    const to = hop[hop.length - 1] ?? from;
    advances.push(...straighten(from, hop, secondsBetween(from, to)));
  }
  return advances;
}
