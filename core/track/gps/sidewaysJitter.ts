import {offsetBetween} from '../geo';
import {JitterMeter} from '../JitterMeter';
import type {Fix} from '../types';

/** A poor signal is assumed until the fixes show otherwise. */
const FIRST_GUESS_M = 1.2;

function metresSideways(fixes: Fix[]): number[] {
  const offsets = fixes.map(fix => offsetBetween(fixes[0] ?? fix, fix));
  const travel = offsets[offsets.length - 1];
  const heading = travel ? Math.atan2(travel.east, travel.north) : 0;
  // Between sparse fixes, most of the zigzag is real.
  const times = fixes.map(fix => fix.t);
  const spacingS =
    (Math.max(...times) - Math.min(...times)) / (fixes.length - 1) / 1000;
  return offsets.map(
    ({east, north}) =>
      (east * Math.cos(heading) - north * Math.sin(heading)) /
      Math.max(1, spacingS),
  );
}

/**
 * Measures noise across the direction of travel. Along it, late and repeated
 * fixes look like noise, yet add no distance.
 */
export function sidewaysJitterMeter(): JitterMeter<Fix> {
  return new JitterMeter(FIRST_GUESS_M, metresSideways);
}
