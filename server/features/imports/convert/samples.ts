import {DAY_MS} from '@stridekin/core/clock';
import {metresBetween} from '@stridekin/core/track/geo';
import {HEART_RATE_RANGE} from '@stridekin/core/track/HeartRateLog';
import {secondsBetween} from '@stridekin/core/track/points';
import {hasPosition, type Sample} from '../formats/recording';

const IMPOSSIBLE_MPS = 100;
const MOST_STRAYS_IN_A_ROW = 15;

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

/** As `flat`, which is slow on long arrays. */
export function joined<Item>(groups: Item[][]): Item[] {
  const items: Item[] = [];
  groups.forEach(group => group.forEach(item => items.push(item)));
  return items;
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
  return (overlap ? [joined(sorted).sort(byTime)] : sorted).map(
    oneForEachMoment,
  );
}

/** Puts samples in time order and drops what no sensor can have measured. */
export function tidySamples(stretches: Sample[][]): Sample[][] {
  stretches.forEach(stretch => stretch.forEach(forgetImpossibleValues));
  const ordered = inTimeOrder(stretches);
  const samples = joined(ordered);

  straysAmong(
    samples.filter(hasPosition),
    (a, b) => metresBetween(a, b) > IMPOSSIBLE_MPS * (secondsBetween(a, b) + 1),
  ).forEach(forgetPosition);

  // Samples taken before the device had set its clock.
  const mistimed = new Set(straysAmong(samples, (a, b) => b.t - a.t > DAY_MS));
  return mistimed.size > 0
    ? keepSamples(ordered, sample => !mistimed.has(sample))
    : ordered;
}
