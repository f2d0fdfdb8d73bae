import {DAY_MS} from '@stridekin/core/clock';
import {metresBetween} from '@stridekin/core/track/geo';
import {HEART_RATE_RANGE} from '@stridekin/core/track/HeartRateLog';
import {pointsOf, secondsBetween} from '@stridekin/core/track/points';
import type {LatLon} from '@stridekin/core/track/types';
import {hasPosition, type Sample} from '../formats/recording';

const IMPOSSIBLE_MPS = 100;
/** Under 100 m anywhere on Earth, so most steps need no measuring. */
const NEARBY_DEGREES = 0.0008;
const LAND_M = {lowest: -450, nearSea: 20, highest: 9000};
export const MOST_STRAYS_IN_A_ROW = 15;

/** Sensors write 0 or 255 while they have no contact. */
export function realHeartRate(bpm = NaN): number | undefined {
  const isReal = bpm >= HEART_RATE_RANGE.min && bpm <= HEART_RATE_RANGE.max;
  return isReal ? Math.round(bpm) : undefined;
}

export function splitWhere<Item>(
  items: Item[],
  isBreak: (before: Item, after: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  let start = 0;
  items.forEach((item, index) => {
    const next = items[index + 1];
    if (next === undefined || isBreak(item, next)) {
      groups.push(items.slice(start, index + 1));
      start = index + 1;
    }
  });
  return groups;
}

/** The few items that a leap cuts off from the rest. */
function straysAmong<Item>(
  items: Item[],
  isLeap: (before: Item, after: Item) => boolean,
): Item[] {
  const isFew = ({length}: Item[]) =>
    length <= MOST_STRAYS_IN_A_ROW && length * 10 < items.length;
  return splitWhere(items, isLeap).filter(isFew).flat();
}

function isOutOfReach(from: Sample & LatLon, to: Sample & LatLon): boolean {
  const degrees = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon);
  return (
    degrees > NEARBY_DEGREES &&
    metresBetween(from, to) > IMPOSSIBLE_MPS * (secondsBetween(from, to) + 1)
  );
}

export const hasGps = (stretches: Sample[][]) =>
  stretches.some(stretch => stretch.some(hasPosition));

export function forgetPosition(sample: Sample) {
  sample.lat = undefined;
  sample.lon = undefined;
}

function forgetImpossibleValues(sample: Sample) {
  const {lat = NaN, lon = NaN} = sample;
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  // A receiver with no fix yet often reports (0, 0).
  if (!isOnEarth || (lat === 0 && lon === 0)) {
    forgetPosition(sample);
  }
  sample.hr = realHeartRate(sample.hr);
}

/** For a height that they do not know, devices write 0 or the likes of -32768. */
function forgetUnknownHeights(samples: Sample[]) {
  const nearsSeaLevel = samples.some(
    ({altM}) => altM && Math.abs(altM) < LAND_M.nearSea,
  );
  for (const sample of samples) {
    const {altM = NaN} = sample;
    const isOnLand = altM >= LAND_M.lowest && altM <= LAND_M.highest;
    if (!isOnLand || (altM === 0 && !nearsSeaLevel)) {
      sample.altM = undefined;
    }
  }
}

/** Some devices write one sample for each sensor, all with the same time. */
function oneForEachMoment(samples: Sample[]): Sample[] {
  let latest: Sample | undefined;
  return samples.filter(sample => {
    if (latest?.t === sample.t) {
      const values = Object.entries(sample);
      const known = values.filter(([, value]) => value !== undefined);
      Object.assign(latest, Object.fromEntries(known));
    } else {
      latest = sample;
    }
    return latest === sample;
  });
}

const byTime = (a: Sample, b: Sample) => a.t - b.t;
export const startOf = (stretch: Sample[]) => stretch[0]?.t ?? NaN;
export const endOf = (stretch: Sample[]) => stretch.at(-1)?.t ?? NaN;

export function keepSamples(
  stretches: Sample[][],
  isKept: (sample: Sample) => boolean,
): Sample[][] {
  return stretches
    .map(stretch => stretch.filter(isKept))
    .filter(stretch => stretch.length > 0);
}

/** Stretches that overlap are the logs of several sensors, not parted by pauses. */
function inTimeOrder(stretches: Sample[][]): Sample[][] {
  const sorted = keepSamples(stretches, sample => !Number.isNaN(sample.t))
    .map(stretch => stretch.sort(byTime))
    .sort((a, b) => startOf(a) - startOf(b));
  const overlap = sorted.some(
    (stretch, index) => startOf(stretch) < endOf(sorted[index - 1] ?? []),
  );
  return (overlap ? [pointsOf(sorted).sort(byTime)] : sorted).map(
    oneForEachMoment,
  );
}

/** Puts samples in time order and drops what no sensor can have measured. */
export function tidySamples(stretches: Sample[][]): Sample[][] {
  stretches.forEach(stretch => stretch.forEach(forgetImpossibleValues));
  const ordered = inTimeOrder(stretches);
  const samples = pointsOf(ordered);
  forgetUnknownHeights(samples);

  straysAmong(samples.filter(hasPosition), isOutOfReach).forEach(
    forgetPosition,
  );

  if (endOf(samples) - startOf(samples) <= DAY_MS) {
    return ordered;
  }
  // Samples taken before the device had set its clock.
  const mistimed = new Set(straysAmong(samples, (a, b) => b.t - a.t > DAY_MS));
  return keepSamples(ordered, sample => !mistimed.has(sample));
}
