import {sum} from '../numbers';
import {METRES_PER_UNIT, type Units} from '../units';
import {barePoint, endsOf, positionOf} from './points';
import {sliceRoute, type Slice} from './slices';
import type {LatLon, Route} from './types';

/** A shorter remainder joins the split before it. */
const SHORTEST_SPLIT_M = 50;

export interface Split {
  /** From 1. */
  index: number;
  distanceM: number;
  /** Whole seconds of moving time, which add up to the workout's. */
  durationS: number;
  avgHr: number | null;
  /** Where the split ends, for a marker on the map. */
  end: LatLon | null;
}

function countSplits(distanceM: number, units: Units): number {
  if (distanceM <= 0) {
    return 0;
  }
  const beforeLast = (distanceM - SHORTEST_SPLIT_M) / METRES_PER_UNIT[units];
  return Math.max(0, Math.floor(beforeLast)) + 1;
}

export function toSplit({index, distanceM, movingS, avgHr, end}: Slice): Split {
  return {
    index,
    distanceM: Math.round(distanceM * 1000) / 1000,
    durationS: Math.round(movingS),
    avgHr,
    end: positionOf(end),
  };
}

/** Rounding gains or loses a few seconds; the last splits give one back each. */
function addingUp(slices: Slice[]): Split[] {
  const splits = slices.map(toSplit);
  const totalS = Math.round(sum(slices.map(slice => slice.movingS)));
  const missingS = totalS - sum(splits.map(split => split.durationS));
  const able = splits.filter(
    split => split.durationS + Math.sign(missingS) >= 0,
  );
  for (const split of able.slice(able.length - Math.abs(missingS))) {
    split.durationS += Math.sign(missingS);
  }
  return splits;
}

export function routeSplits(route: Route, units: Units): Split[] {
  const count = countSplits(endsOf(route)?.last.distanceM ?? 0, units);
  if (count === 0) {
    return [];
  }
  const length = METRES_PER_UNIT[units];
  return addingUp(sliceRoute(route, {along: 'distanceM', length, count}));
}

/** Splits at one pace, for a workout that has only its totals. */
export function evenSplits(
  {distanceM, movingS}: {distanceM: number; movingS: number},
  units: Units,
): Split[] {
  return routeSplits([[barePoint(0, distanceM, movingS)]], units);
}
