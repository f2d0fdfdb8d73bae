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
  items.forEach((item, index) => {
    const before = items[index - 1];
    if (before === undefined || isBreak(before, item)) {
      groups.push([]);
    }
    groups.at(-1)?.push(item);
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
  const merged: Sample[] = [];
  for (const sample of samples) {
    const twin = merged.at(-1);
    if (twin?.t === sample.t) {
      const values = Object.entries(sample);
      const known = values.filter(([, value]) => value !== undefined);
      Object.assign(twin, Object.fromEntries(known));
    } else {
      merged.push(sample);
    }
  }
  return merged;
}

/** Puts samples in time order and drops what no sensor can have measured. */
export function tidySamples(stretches: Sample[][]): Sample[][] {
  const stretchOf = new Map<Sample, Sample[]>();
  for (const stretch of stretches) {
    for (const sample of stretch) {
      if (!Number.isNaN(sample.t)) {
        forgetImpossibleValues(sample);
        stretchOf.set(sample, stretch);
      }
    }
  }
  const inOrder = oneForEachMoment(
    [...stretchOf.keys()].sort((a, b) => a.t - b.t),
  );

  // Samples taken before the device had set its clock.
  const mistimed = new Set(straysAmong(inOrder, (a, b) => b.t - a.t > DAY_MS));
  const samples = inOrder.filter(sample => !mistimed.has(sample));

  straysAmong(
    samples.filter(hasPosition),
    (a, b) => metresBetween(a, b) > IMPOSSIBLE_MPS * (secondsBetween(a, b) + 1),
  ).forEach(forgetPosition);

  return splitWhere(samples, (a, b) => stretchOf.get(a) !== stretchOf.get(b));
}
