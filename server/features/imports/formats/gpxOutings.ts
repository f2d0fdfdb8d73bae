import {HOUR_MS, MINUTE_MS} from '@stridekin/core/clock';
import {
  endOf,
  MOST_STRAYS_IN_A_ROW,
  splitWhere,
  startOf,
} from '../convert/samples';
import type {Recording, Sample} from './recording';

const LONGEST_BREAK_MS = {betweenTracks: 30 * MINUTE_MS, inTrack: 12 * HOUR_MS};

/** Some apps begin a new track at each lap or pause. */
export function continues(earlier: Recording, later: Recording): boolean {
  const breakMs =
    startOf(later.stretches[0] ?? []) - endOf(earlier.stretches.at(-1) ?? []);
  const isShort = breakMs >= 0 && breakMs < LONGEST_BREAK_MS.betweenTracks;
  return isShort && earlier.sport === later.sport;
}

function isAnotherDay(before: Sample[], after: Sample[]): boolean {
  return (
    Math.min(before.length, after.length) > MOST_STRAYS_IN_A_ROW &&
    startOf(after) - endOf(before) > LONGEST_BREAK_MS.inTrack
  );
}

/** A handheld receiver keeps one track for weeks, with a segment for each day. */
export function outingsIn({stretches, isOwnExport}: Recording): Sample[][][] {
  return isOwnExport || stretches.length === 0
    ? [stretches]
    : splitWhere(stretches, isAnotherDay);
}
