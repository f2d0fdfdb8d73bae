import type {Position} from '../api/circle';
import type {FixReport} from '../api/socket';
import {isoAt} from '../clock';
import {clamp} from '../numbers';
import type {Fix, LatLon} from '../track/types';
import {STALE_AFTER_MS} from './limits';

/** A vague fix still helps a search, but (0, 0) means "no position". */
export const isRealFix = ({lat, lon, accuracyM}: Fix) =>
  (lat !== 0 || lon !== 0) && (accuracyM ?? 0) >= 0;

/** A fix as a frame carries it. */
export function reportFix(fix: Fix) {
  return {lat: fix.lat, lon: fix.lon, at: fix.t, accuracyM: fix.accuracyM};
}

/**
 * A past moment, moved from the sender's clock to ours. It is kept out of the
 * future, where it would outrank every later fix.
 */
export function pastMoment(
  timeMs: number | null | undefined,
  sentAt: number | undefined,
  now: number,
): string {
  const senderNow = sentAt ?? now;
  const ageMs = senderNow - (timeMs ?? senderNow);
  return isoAt(now - clamp(ageMs, 0, now));
}

export function positionIn(report: FixReport, now: number): Position | null {
  const {lat, lon, at, accuracyM, sentAt} = report;
  if (typeof lat !== 'number' || typeof lon !== 'number') {
    return null;
  }
  return {
    lat,
    lon,
    at: pastMoment(at, sentAt, now),
    accuracyM: accuracyM ?? null,
  };
}

/** The later of two by fix time, whichever arrived first. */
export function newerPosition(known: Position | null, arrived: Position) {
  return known && known.at > arrived.at ? known : arrived;
}

export const ageOf = (position: Position, now: number) =>
  Math.max(0, now - Date.parse(position.at));

export const isStale = (position: Position, now: number) =>
  ageOf(position, now) > STALE_AFTER_MS;

/** "52.52001, 13.40495", to read out on a call. */
export const formatCoordinates = ({lat, lon}: LatLon) =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

export const mapLink = ({lat, lon}: LatLon) =>
  `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}&zoom=17`;
