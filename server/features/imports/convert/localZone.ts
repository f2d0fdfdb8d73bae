import {DAY_MS, MINUTE_MS} from '@stridekin/core/clock';
import {isTimeZone, wallTimeAt} from '@stridekin/core/timeZone';
import type {Recording} from '../formats/recording';

const NAMED_ZONES = Intl.supportedValuesOf('timeZone');

/** By offset in minutes. Searching is slow, and an earlier find mostly holds. */
const earlierFinds = new Map<number, string>();

/**
 * The athlete's own zone, unless the file's local time says otherwise. A file
 * gives only an offset, so any zone whose clocks then agreed with it will do.
 */
export function localZoneOf(
  {timeZone, utcOffsetMs}: Recording,
  startAt: number,
  homeZone: string,
): string {
  if (timeZone && isTimeZone(timeZone)) {
    return timeZone;
  }
  if (utcOffsetMs === undefined) {
    return homeZone;
  }
  const agrees = (zone: string) => {
    const offsetMs = Date.parse(`${wallTimeAt(startAt, zone)}Z`) - startAt;
    return Math.abs(offsetMs - utcOffsetMs) < 5 * MINUTE_MS;
  };
  if (agrees(homeZone) || Math.abs(utcOffsetMs) > DAY_MS) {
    return homeZone;
  }
  const offsetMin = Math.round(utcOffsetMs / MINUTE_MS);
  const likeliest = earlierFinds.get(offsetMin) ?? 'UTC';
  const found = [likeliest, ...NAMED_ZONES].find(agrees);
  earlierFinds.set(offsetMin, found ?? likeliest);
  return found ?? homeZone;
}
