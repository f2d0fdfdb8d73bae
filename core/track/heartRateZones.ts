import {sum} from '../numbers';
import {secondsBetween} from './points';
import type {Route} from './types';

export const DEFAULT_MAX_HR = 190;
const ZONE_START_PERCENTS = [50, 60, 70, 80, 90];

/** Watches that save power record this seldom; a longer silence is a dropout. */
const LONGEST_READING_S = 60;

export interface MaxHeartRate {
  bpm: number;
  source: 'athlete' | 'age' | 'default';
}

/** The athlete's own figure, else 208 − 0.7 × age, else a default. */
export function maxHeartRate(athlete: {
  maxHr?: number | null;
  age?: number | null;
}): MaxHeartRate {
  if (athlete.maxHr) {
    return {bpm: athlete.maxHr, source: 'athlete'};
  }
  if (athlete.age) {
    return {bpm: Math.round(208 - 0.7 * athlete.age), source: 'age'};
  }
  return {bpm: DEFAULT_MAX_HR, source: 'default'};
}

/** The lowest heart rate of each of the five zones. */
export function zoneStarts(maxHr: number): number[] {
  return ZONE_START_PERCENTS.map(percent => Math.ceil((maxHr * percent) / 100));
}

/**
 * Whole seconds in each of the five zones, or null without heart rate.
 * Time under half of the maximum is in no zone.
 */
export function secondsInZones(route: Route, maxHr: number): number[] | null {
  const secondsAt = new Map<number, number>();
  for (const stretch of route) {
    let [since] = stretch;
    for (const point of stretch) {
      if (since && point.hr !== null) {
        const seconds = Math.min(
          secondsBetween(since, point),
          LONGEST_READING_S,
        );
        secondsAt.set(point.hr, (secondsAt.get(point.hr) ?? 0) + seconds);
        since = point;
      }
    }
  }
  if (secondsAt.size === 0) {
    return null;
  }
  return zoneStarts(maxHr).map((start, zone, starts) => {
    const end = starts[zone + 1] ?? Infinity;
    const inZone = [...secondsAt].filter(([hr]) => hr >= start && hr < end);
    return Math.round(sum(inZone.map(([, seconds]) => seconds)));
  });
}
