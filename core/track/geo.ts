import type {LatLon} from './types';

// The WGS 84 ellipsoid. A sphere would be up to 0.5% off: 200 m in a marathon.
const EQUATOR_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Metres on a flat map around some origin. */
export interface Offset {
  east: number;
  north: number;
}

function metresPerDegree(lat: number): Offset {
  const cosine = Math.cos(lat * RADIANS_PER_DEGREE);
  const squash = 1 - ECCENTRICITY_SQUARED * (1 - cosine * cosine);
  const across = (EQUATOR_RADIUS_M * RADIANS_PER_DEGREE) / Math.sqrt(squash);
  return {
    east: across * cosine,
    north: (across * (1 - ECCENTRICITY_SQUARED)) / squash,
  };
}

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** For places up to some tens of kilometres apart, across the date line too. */
export function offsetBetween(from: LatLon, to: LatLon): Offset {
  const scale = metresPerDegree((from.lat + to.lat) / 2);
  return {
    east: wrapLongitude(to.lon - from.lon) * scale.east,
    north: (to.lat - from.lat) * scale.north,
  };
}

export function lengthOf({east, north}: Offset): number {
  return Math.sqrt(east * east + north * north);
}

export function metresBetween(from: LatLon, to: LatLon): number {
  return lengthOf(offsetBetween(from, to));
}

export function moveBy(from: LatLon, {east, north}: Offset): LatLon {
  const roughLat = from.lat + north / metresPerDegree(from.lat).north;
  const scale = metresPerDegree((from.lat + roughLat) / 2);
  return {
    lat: from.lat + north / scale.north,
    lon: wrapLongitude(from.lon + east / scale.east),
  };
}

/** The place `share` (0 to 1) of the way from one place to another. */
export function placeBetween(from: LatLon, to: LatLon, share: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * share),
  };
}

export interface Bounds {
  centre: LatLon;
  /** Degrees from the southern to the northern edge. */
  latSpan: number;
  lonSpan: number;
}

/** The smallest box around the places, across the date line too. */
export function boundsOf(places: readonly LatLon[]): Bounds | null {
  const [first] = places;
  if (!first) {
    return null;
  }
  let [south, north, west, east] = [first.lat, first.lat, 0, 0];
  for (const {lat, lon} of places) {
    const eastOfFirst = wrapLongitude(lon - first.lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, eastOfFirst);
    east = Math.max(east, eastOfFirst);
  }
  return {
    centre: {
      lat: (south + north) / 2,
      lon: wrapLongitude(first.lon + (west + east) / 2),
    },
    latSpan: north - south,
    lonSpan: east - west,
  };
}
