import {clamp} from '../numbers';
import {endsOf} from './points';
import {sliceRoute} from './slices';
import type {Route} from './types';

/** Pace over less time than this is mostly noise. */
const SHORTEST_SLICE_S = 15;

/** The averages over one slice of a workout, and the totals at its end. */
export interface ChartPoint {
  distanceM: number;
  movingS: number;
  speedMps: number | null;
  altM: number | null;
  hr: number | null;
}

export interface ChartSeries {
  /** What the points are evenly spaced in: time when no ground was covered. */
  along: 'distanceM' | 'movingS';
  points: ChartPoint[];
}

export function chartSeries(route: Route, maxPoints = 120): ChartSeries {
  const last = endsOf(route)?.last;
  const along = last?.distanceM ? 'distanceM' : 'movingS';
  if (!last?.[along]) {
    return {along, points: []};
  }
  const count = clamp(
    Math.floor(last.movingS / SHORTEST_SLICE_S),
    2,
    maxPoints,
  );
  const slices = sliceRoute(route, {along, length: last[along] / count, count});
  const points = slices.map(({distanceM, movingS, avgAltM, avgHr, end}) => ({
    distanceM: end.distanceM,
    movingS: end.movingS,
    speedMps: distanceM > 0 && movingS > 0 ? distanceM / movingS : null,
    altM: avgAltM,
    hr: avgHr,
  }));
  return {along, points};
}
