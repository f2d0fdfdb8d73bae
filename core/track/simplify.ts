import {clamp, sum} from '../numbers';
import {lengthOf, offsetBetween, type Offset} from './geo';
import {thin} from './points';
import type {LatLon} from './types';

/** A smaller bend is thinner than the line that draws it. */
const SMALLEST_BEND_M = 0.5;

/** Ranking is quadratic on laps of a track, so long lines are thinned first. */
const RANKED_PER_KEPT = 8;

function distanceToChord(point: Offset, from: Offset, to: Offset): number {
  const chordEast = to.east - from.east;
  const chordNorth = to.north - from.north;
  const east = point.east - from.east;
  const north = point.north - from.north;
  const squared = chordEast * chordEast + chordNorth * chordNorth;
  const along = squared && (east * chordEast + north * chordNorth) / squared;
  const share = clamp(along, 0, 1);
  return lengthOf({
    east: east - chordEast * share,
    north: north - chordNorth * share,
  });
}

/** For each place, the tolerance up to which Douglas–Peucker would keep it. */
function rankBends(line: LatLon[]): number[] {
  const points = line.map(place => offsetBetween(line[0] ?? place, place));
  const last = line.length - 1;
  const bends = line.map((_, at) => (at === 0 || at === last ? Infinity : 0));
  const spans = [{start: 0, end: last, limit: Number.MAX_VALUE}];
  for (let span = spans.pop(); span; span = spans.pop()) {
    const {start, end} = span;
    const from = points[start];
    const to = points[end];
    let farthest = start;
    let farthestM = SMALLEST_BEND_M;
    for (let at = start + 1; at < end; at++) {
      const point = points[at];
      const offM = point && from && to ? distanceToChord(point, from, to) : 0;
      if (offM > farthestM) {
        farthest = at;
        farthestM = offM;
      }
    }
    if (farthest > start) {
      const limit = Math.min(farthestM, span.limit);
      bends[farthest] = limit;
      spans.push({start, end: farthest, limit}, {start: farthest, end, limit});
    }
  }
  return bends;
}

/** Keeps each line's ends, and the sharpest bends that fit in `maxPoints`. */
export function simplifyLines(
  lines: LatLon[][],
  maxPoints: number,
): LatLon[][] {
  const count = sum(lines.map(line => line.length));
  const every = Math.ceil(count / (maxPoints * RANKED_PER_KEPT));
  const thinned = lines.map(line => thin(line, every));
  const bends = thinned.map(rankBends);
  const firstDropped = bends.flat().sort((a, b) => b - a || 0)[maxPoints] ?? 0;
  const toleranceM = Math.min(firstDropped, Number.MAX_VALUE);
  return thinned.map((line, index) =>
    line.filter((_, at) => (bends[index]?.[at] ?? 0) > toleranceM),
  );
}
